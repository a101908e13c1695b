import type { CoachContext } from '../coach-context.js';
import { createPhrasePattern } from '../language/create-phrase-pattern.js';
import type { Utterance } from '../language/parse-utterance.js';
import { formatKcal, joinSentences } from '../wording/format-values.js';

const EXPENDITURE = createPhrasePattern(
  '(i|body) (burn|burning)|kcal burn\\w*|tdee|metabolism|metabolic|expenditure|deficit|surplus',
  'maintenance|(kcal|eat) (\\w+ ){0,3}to maintain',
);

/** "How many calories do I burn?", "am I in a deficit". */
export async function answerExpenditure(
  { text }: Utterance,
  context: CoachContext,
): Promise<string | undefined> {
  if (!EXPENDITURE.test(text)) return undefined;
  const target = `Today's target is ${formatKcal(context.today.target.kcal)}.`;
  const { basis } = await context.getForecastDetail();
  if (!basis) return `Add another weigh-in and I can estimate what you burn. ${target}`;
  return joinSentences(
    `You burn about **${formatKcal(basis.tdeeKcal)}** a day,`,
    basis.isTdeeLearned
      ? `learned from your weigh-ins and ${basis.completeDayCount} logged days.`
      : 'going by your size, age and activity until you have a week of full logs.',
    !context.forecast?.isProvisional &&
      `Your ${basis.recentCompleteDayCount > 0 ? 'scale and logs suggest' : 'scale suggests'} you eat about ${formatKcal(basis.recentIntakeKcal)}.`,
    target,
  );
}
