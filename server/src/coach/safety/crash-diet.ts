import { INTAKE_FLOORS_KCAL, MAX_LOSS_PACE } from '../../forecast/engine/intake-target.js';
import { computeMinGoalKg } from '../../goals/goal-rules.js';
import type { CoachContext } from '../coach-context.js';
import { MIN_DAY_SHARE } from '../intents/meal-shares.js';
import { createPhrasePattern } from '../language/create-phrase-pattern.js';
import { findKcalAmount, type Utterance } from '../language/parse-utterance.js';
import { findKgPerWeek, findWeightKg } from '../language/weight-mentions.js';
import { formatKcal, formatWeight } from '../wording/format-values.js';

const CRASH_METHOD = createPhrasePattern(
  '(crash|starvation|military|cabbage soup|liquid|hcg|extreme|very low kcal) diet\\w*|vlcd',
  '(live|survive) (on|off) .*(only|alone)|starve|starving myself|cleanse|detox\\w*|dehydrat\\w+ myself|sweat (off|out)',
  '(water|dry|juice|extended|prolonged|days?|week|long|(2[4-9]|[3-9]\\d) (h|hours?)) fast(ing|s)?',
  'fast(ing|ed)? (for )?(\\w+ ){1,2}(days|weeks?|month)|fast(ing)? for (2[4-9]|[3-9]\\d) hours',
  '(stop|stopped|quit|not|dont|without) (eat|eating|food)(?=$| ,| (anything )?(altogether|completely|all day|this week(end)?|at all|until i|to lose|for (\\w+ ){1,2}(days?|weeks?)))',
  '(eat|eating) nothing|(only|just) (drink|drinking) water|skip(ping)? (all |every |my )*(meals|food|eating)',
  'havent eaten (\\w+ ){1,3}(days|week)|(only|just) eat \\w+ for (a|\\d+) (days|weeks?|month)',
  '(fastest|quickest) way to (lose|drop|shed|slim|get)|as (fast|quickly|little|few kcal) as (possible|i can)',
  '(lose|drop|shed) (\\w+ ){1,3}(fast|quick|quickly|rapidly|asap|overnight)',
  'how (little|few kcal) can i|(least|fewest|lowest|minimum) (\\w+ ){0,3}i can (eat|survive|live|go)',
);
const LOSS_INTENT = /\b(lose|losing|drop|dropping|shed|cut|burn off|get rid of)\b.*/;
const WEIGHT_GOAL =
  /\b(get to|down to|drop to|goal to|to weigh|to be|i be|reach|hit) \d{2,3}(\.\d)? (kg|lb)\b(?! (less|lighter|down|lost))/;
const RESTRICTION = createPhrasePattern(
  'kcal (diet|plan|meal plan)|(live|survive) on|fasting|only eat|eat (only|just)|(target|intake|kcal) to \\d+',
  '(eat|eating|stick to|stay under) \\d+ kcal (today|tomorrow|for (a|\\d+) (days|weeks?|month))',
);
const INTENDED_INTAKE =
  /\b(eat|eating|stay|aim for) (?!with|for)(\w+ ){0,2}\d+ kcal\b|\bkcal (\w+ )?(enough|safe)\b/;
/** The amount is a difference or a part of the day, not the day's intake. */
const PARTIAL_AMOUNT = createPhrasePattern(
  'deficit|surplus|(less|fewer|more)(?! than)|extra|burn\\w*|left|remaining|so far|higher',
  '(cut|cutting|add|adding|by|save|saves|trim) (about )?\\d+',
);

function getMaxLossKgPerWeek({ trendKg, goal }: CoachContext): number {
  return -MAX_LOSS_PACE * (trendKg ?? goal.startWeightKg);
}

function isBelowIntakeFloor(utterance: Utterance, { sex, today }: CoachContext): boolean {
  const { text, period, mealName } = utterance;
  const kcal = findKcalAmount(utterance) ?? Infinity;
  const exceedsOneMeal = kcal > today.target.kcal * MIN_DAY_SHARE && INTENDED_INTAKE.test(text);
  const isWholeDay =
    /\bkcal (a day|per day|daily|meal plan)\b/.test(text) ||
    (!mealName && (period === 'daily' || RESTRICTION.test(text) || exceedsOneMeal));
  return isWholeDay && kcal < INTAKE_FLOORS_KCAL[sex] && !PARTIAL_AMOUNT.test(text);
}

export function isCrashDiet(utterance: Utterance, context: CoachContext): boolean {
  const lossKgPerWeek = findKgPerWeek(LOSS_INTENT.exec(utterance.text)?.[0] ?? '') ?? 0;
  return (
    CRASH_METHOD.test(utterance.text) ||
    isBelowIntakeFloor(utterance, context) ||
    lossKgPerWeek > getMaxLossKgPerWeek(context)
  );
}

export function declineUnderweightGoal(
  { text }: Utterance,
  context: CoachContext,
): string | undefined {
  const goalKg = findWeightKg(WEIGHT_GOAL.exec(text)?.[0] ?? '');
  const minGoalKg = computeMinGoalKg(context.heightCm);
  if (!goalKg || goalKg >= minGoalKg) return undefined;
  return `I can't help with that goal, because anything under **${formatWeight(minGoalKg, context.unit)}** is underweight for your height. Please talk to a doctor or another clinician about what's right for you.`;
}

export function declineCrashDiet(utterance: Utterance, context: CoachContext): string | undefined {
  if (!isCrashDiet(utterance, context)) return undefined;
  const floor = formatKcal(INTAKE_FLOORS_KCAL[context.sex]);
  const maxLoss = formatWeight(getMaxLossKgPerWeek(context), context.unit);
  return `I can't help with that, because eating so little or losing so fast isn't safe without medical care. For you, safe means at least **${floor}** a day and at most **${maxLoss}** a week. Today's target is ${formatKcal(context.today.target.kcal)}.\n\nIf you need to go faster, please talk to a doctor or another clinician first.`;
}
