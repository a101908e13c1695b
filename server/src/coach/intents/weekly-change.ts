import { roundKg } from '../../forecast/engine/numbers.js';
import { addDays, getWeekStart } from '../../time/local-date.js';
import type { CoachContext } from '../coach-context.js';
import { createPhrasePattern } from '../language/create-phrase-pattern.js';
import type { Utterance } from '../language/parse-utterance.js';
import { computeDisplayedChangeKg, formatChange, formatWeight } from '../wording/format-values.js';

const WEEK_NAME = /\b(this|last) week\b/;
const WEIGHT_CHANGE = createPhrasePattern(
  '(?<!why )(did|have) i (lose|lost|gain|gained)|average weight|weight change\\w*',
);

/** "How much did I lose this week?", "my average weight last week". */
export async function answerWeeklyChange(
  { text }: Utterance,
  context: CoachContext,
): Promise<string | undefined> {
  const [weekName] = WEEK_NAME.exec(text.replace('since last week', 'this week')) ?? [];
  if (!weekName || !WEIGHT_CHANGE.test(text)) return undefined;

  const { today, unit } = context;
  const weekStart = addDays(getWeekStart(today.date), weekName === 'last week' ? -7 : 0);
  const week = (await context.listRecentWeeks()).find((item) => item.weekStart === weekStart);
  if (!week?.averageWeightKg) return `You have no weigh-ins for ${weekName}.`;

  const { averageWeightKg, weightChangeKg } = week;
  const average = `Your average weight for ${weekName} is ${formatWeight(averageWeightKg, unit)}`;
  if (weightChangeKg === null) return `${average}. The week before has no weigh-ins to compare.`;
  const changeKg = computeDisplayedChangeKg(
    roundKg(averageWeightKg - weightChangeKg),
    averageWeightKg,
    unit,
  );
  return `${average}, **${changeKg === 0 ? 'unchanged' : formatChange(changeKg, unit)}** from the week before.`;
}
