import { KCAL_PER_KG } from '../../forecast/engine/energy.js';
import type { CoachContext } from '../coach-context.js';
import { createPhrasePattern } from '../language/create-phrase-pattern.js';
import type { Utterance } from '../language/parse-utterance.js';
import { formatKcal, formatPace, formatWeight, joinSentences } from '../wording/format-values.js';

const EXAMPLE_EXCESS_KCAL = 1000;
const OVEREATING = createPhrasePattern(
  'overate|overdid|binged|pigged out|blew (it|my)|messed up|screwed up|slipped|fell off|cheat(ed| day| meal)',
  '(?<!(have|did) )i (ate|went) (way |far )?(too much|over|overboard)|bad (day|weekend|week)|guilty|ruined',
);
const DISCOURAGEMENT = createPhrasePattern(
  'giv(e|ing) up|\\w*motivat\\w+|discouraged|frustrated|struggling|so hard|too hard|a failure',
);

/** "I overate last night", "I feel like giving up". */
export function answerSetback({ text }: Utterance, context: CoachContext): string | undefined {
  const { unit, today, forecast } = context;
  const trend =
    forecast?.isProvisional === false &&
    `Your trend is ${formatPace(forecast.trendKgPerWeek, unit)}.`;
  if (OVEREATING.test(text)) {
    return joinSentences(
      `One day changes very little: even ${formatKcal(EXAMPLE_EXCESS_KCAL)} extra is only about ${formatWeight(EXAMPLE_EXCESS_KCAL / KCAL_PER_KG, unit)}.`,
      trend,
      `There's nothing to make up for. Just go back to your usual **${formatKcal(today.target.kcal)}**.`,
    );
  }
  if (!DISCOURAGEMENT.test(text)) return undefined;
  return joinSentences(
    "Hard stretches happen to everyone, and you don't need perfect days.",
    trend,
    'Keep it small today: just log your next meal.',
  );
}
