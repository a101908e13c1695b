import { mean } from 'simple-statistics';
import type { DaySummary } from '../../days/days.dto.js';
import { type CoachContext, RECENT_DAY_COUNT } from '../coach-context.js';
import { createPhrasePattern } from '../language/create-phrase-pattern.js';
import type { Nutrient } from '../language/nutrient-mentions.js';
import type { Utterance } from '../language/parse-utterance.js';
import { formatAmount, formatList, formatQuantity } from '../wording/format-values.js';

const INTAKE = createPhrasePattern(
  '(over)?(eat|ate|eaten|eating)|intake|budget|target|go over|how (did i do|was)',
);
const EATING_HABIT =
  /\b(am i (over|under)?(eating|getting (enough|too))|do i (eat|get) (enough|too))\b/;
const ADHERENCE = createPhrasePattern(
  'adherence|consisten\\w+|sticking|streak|days (have|did) i log\\w*',
);

function describeAverages(days: DaySummary[], nutrients: Nutrient[]): string {
  return formatList(
    nutrients.map((nutrient) => {
      const eaten = mean(days.map((day) => day.eaten[nutrient]));
      const target = mean(days.map((day) => day.target[nutrient]));
      return `**${formatAmount(nutrient, eaten)}** against a target of ${formatQuantity(nutrient, target)}`;
    }),
  );
}

export async function describeRecentIntake(
  nutrients: Nutrient[],
  context: CoachContext,
): Promise<string> {
  const completeDays = (await context.listRecentDays()).filter(({ isComplete }) => isComplete);
  const targets = nutrients.map((nutrient) =>
    formatAmount(nutrient, context.today.target[nutrient]),
  );
  return completeDays.length === 0
    ? `None of the last ${RECENT_DAY_COUNT} days is fully logged. A few full days would show how your eating compares with your target of ${formatList(targets)}.`
    : `You fully logged ${completeDays.length} of the last ${RECENT_DAY_COUNT} days, and averaged ${describeAverages(completeDays, nutrients)}.`;
}

/** "How many calories did I eat yesterday?", "my average protein this week". */
export async function answerPastIntake(
  utterance: Utterance,
  context: CoachContext,
): Promise<string | undefined> {
  const { text, nutrients } = utterance;
  const period = utterance.period ?? (EATING_HABIT.test(text) ? 'week' : undefined);
  if (ADHERENCE.test(text)) {
    const { score, loggedDayCount, onTargetDayCount } = context.adherence;
    return `Your adherence is **${Math.round(score * 100)}%**. You logged meals on ${loggedDayCount} of the last 7 days, and were close to your target on ${onTargetDayCount}.`;
  }
  const isAboutIntake = (nutrients.length > 0 || INTAKE.test(text)) && !/\bshould\b/.test(text);
  if (!isAboutIntake || (period !== 'yesterday' && period !== 'week')) return undefined;

  const shownNutrients: Nutrient[] = nutrients.length > 0 ? nutrients : ['kcal'];
  if (period === 'week') return describeRecentIntake(shownNutrients, context);
  const yesterday = (await context.listRecentDays()).at(-1);
  return yesterday?.mealCount
    ? `Yesterday you logged ${describeAverages([yesterday], shownNutrients)}.`
    : 'No meals are logged for yesterday.';
}
