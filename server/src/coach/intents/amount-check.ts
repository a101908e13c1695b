import type { Nutrients } from '../../forecast/engine/intake-target.js';
import type { CoachContext } from '../coach-context.js';
import type { NutrientAmount } from '../language/nutrient-mentions.js';
import type { Utterance } from '../language/parse-utterance.js';
import {
  formatAmount,
  formatQuantity,
  formatRange,
  joinParagraphs,
  joinSentences,
} from '../wording/format-values.js';
import { lookUpFoods } from './look-up-foods.js';
import { getSuitableRange, MIN_DAY_SHARE, type Scope, SCOPE_LABELS } from './meal-shares.js';

type Level = 'low' | 'suitable' | 'high';

const MAX_AMOUNT_COUNT = 4;
const STATED_REMAINDER = /\b\d+ kcal (left|remaining)\b/;
const JUDGMENT = /\b(enough|too|a lot|ok|fine|good|bad|fits?)\b/;

/** For each kind of question, the levels at which its answer is yes. */
const AFFIRMED_LEVELS: [RegExp, Level[]][] = [
  [/\b(too (little|few|low|light|small)|not enough)\b/, ['low']],
  [/\b(too (much|many|high|heavy|big)|a lot|excessive|overkill)\b/, ['high']],
  [/\b(enough|sufficient|adequate)\b/, ['suitable', 'high']],
];

function getScope({ mealName, period }: Utterance, share: number): Scope {
  return mealName ?? (period || share > MIN_DAY_SHARE ? 'day' : 'meal');
}

function getLevel(value: number, [minValue, maxValue]: [number, number]): Level {
  if (value < minValue) return 'low';
  return value > maxValue ? 'high' : 'suitable';
}

function describeLevel(level: Level, { nutrient }: NutrientAmount): string {
  if (level === 'suitable') return 'a good amount';
  if (level === 'low') return 'on the low side';
  return nutrient === 'proteinG' ? 'more than you need' : 'on the high side';
}

export function assessAmount(
  amount: NutrientAmount,
  utterance: Utterance,
  target: Nutrients,
): string {
  const { nutrient, value } = amount;
  const share = value / target[nutrient];
  const scope = getScope(utterance, share);
  const range = getSuitableRange(nutrient, scope, target);
  const level = getLevel(value, range);
  const affirmedLevels = AFFIRMED_LEVELS.find(([pattern]) => pattern.test(utterance.text))?.[1];
  const isMeal = scope !== 'day';
  return joinSentences(
    affirmedLevels && (affirmedLevels.includes(level) ? 'Yes.' : 'No.'),
    `**${formatAmount(nutrient, value)}** is ${describeLevel(level, amount)} for ${SCOPE_LABELS[scope]}.`,
    `It's ${Math.round(share * 100)}% of your ${formatQuantity(nutrient, target[nutrient])} daily target, and about ${formatRange(nutrient, ...range)} suits ${SCOPE_LABELS[scope]}.`,
    isMeal && level !== 'suitable' && share < MIN_DAY_SHARE && 'Your other meals can even it out.',
  );
}

/** "Is 30 g protein at breakfast enough?", "is 2,500 calories a day too much". */
export async function answerAmountCheck(
  utterance: Utterance,
  context: CoachContext,
): Promise<string | undefined> {
  const { text, amounts, mealName, period, foodPhrases } = utterance;
  if (amounts.length === 0 || STATED_REMAINDER.test(text)) return undefined;
  // "Are 2 eggs 200 calories?" asks about the food, not about the amount.
  const asksForJudgment = mealName ?? period ?? JUDGMENT.test(text);
  if (!asksForJudgment && (await lookUpFoods(foodPhrases, context)).foods.length > 0)
    return undefined;

  const assessments = amounts
    .slice(0, MAX_AMOUNT_COUNT)
    .map((amount) => assessAmount(amount, utterance, context.today.target));
  return joinParagraphs(...assessments);
}
