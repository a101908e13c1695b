import { roundToDecimals, roundToMultiple } from '../../forecast/engine/numbers.js';
import type { CoachContext } from '../coach-context.js';
import type { Utterance } from '../language/parse-utterance.js';
import { formatAmount, formatKcal, joinSentences } from '../wording/format-values.js';
import { describeFood } from '../wording/describe-foods.js';
import { lookUpFoods } from './look-up-foods.js';
import { getRemaining } from './remaining-budget.js';

const PORTION_QUESTION =
  /\bhow (much|many) (?!(g |of |more |less |fewer )*(kcal|protein|carbs|fat)\b)/;
const REMAINING_BUDGET = /\b(can i|fits?)\b/;

/** "How many eggs for 30 g protein?", "how much pasta can I have". */
export async function answerPortionSize(
  { text, amounts, foodPhrases }: Utterance,
  context: CoachContext,
): Promise<string | undefined> {
  const [statedAmount] = amounts;
  if (!PORTION_QUESTION.test(text) || !(statedAmount || REMAINING_BUDGET.test(text)))
    return undefined;
  const { nutrient = 'kcal', value = getRemaining('kcal', context.today) } = statedAmount ?? {};
  const [food] = (await lookUpFoods(foodPhrases, context)).foods;
  const portionValue = food?.[nutrient];
  if (!food?.grams || !portionValue || value <= 0) return undefined;

  const factor = value / portionValue;
  const amount = statedAmount
    ? formatAmount(nutrient, value)
    : `all ${formatKcal(value)} left today`;
  return joinSentences(
    `${describeFood(food)} has ${formatAmount(nutrient, portionValue)}.`,
    `For ${amount}, that's about **${roundToMultiple(food.grams * factor, 10)} g**, or ${roundToDecimals(factor, 1)} times that portion.`,
  );
}
