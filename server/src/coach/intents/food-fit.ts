import type { CoachContext } from '../coach-context.js';
import { createPhrasePattern } from '../language/create-phrase-pattern.js';
import type { Utterance } from '../language/parse-utterance.js';
import { sumNutrient } from '../wording/describe-foods.js';
import { formatKcal, joinParagraphs, joinSentences } from '../wording/format-values.js';
import { assessAmount } from './amount-check.js';
import { describeContents } from './food-facts.js';
import { lookUpFoods } from './look-up-foods.js';
import { getRemaining } from './remaining-budget.js';

const FIT_QUESTION = createPhrasePattern(
  '(can|could|should|may|if) i (still |also )?(have|had|eat|ate|drink|get|order|grab|add|go for)',
  'fits?|room|afford|allowed|left|budget|(me|go|be) over|blow|ruin|squeeze',
  'ok|fine|good(?! source)|bad|healthy|unhealthy|enough|too (much|many)',
  'craving|want|fancy|feel like|thinking|planning|going to|gonna|might have',
);
const AMOUNT_QUESTION = /\b(enough|too (much|many|little|few))\b/;

export function describeBudgetAfter(kcal: number, { today }: CoachContext): string {
  const remainingKcal = getRemaining('kcal', today) - Math.round(kcal);
  return remainingKcal >= 0
    ? `You'd have ${formatKcal(remainingKcal)} left today.`
    : `It would put you ${formatKcal(-remainingKcal)} over today's target.`;
}

/** "Can I have a slice of pizza?", "are two eggs enough protein for breakfast". */
export async function answerFoodFit(
  utterance: Utterance,
  context: CoachContext,
): Promise<string | undefined> {
  const { text, nutrients, mealName, foodPhrases } = utterance;
  if (!FIT_QUESTION.test(text)) return undefined;
  const { foods } = await lookUpFoods(foodPhrases, context);
  if (foods.length === 0) return undefined;

  const contents = describeContents(foods, nutrients);
  const [nutrient = 'kcal'] = nutrients;
  const value = sumNutrient(foods, nutrient);
  const isAmountQuestion = AMOUNT_QUESTION.test(text) && (nutrients.length > 0 || mealName);
  if (value !== null && isAmountQuestion) {
    const mealUtterance = { ...utterance, mealName: mealName ?? 'meal' };
    return joinParagraphs(
      assessAmount({ nutrient, value }, mealUtterance, context.today.target),
      contents,
    );
  }
  const kcal = sumNutrient(foods, 'kcal') ?? 0;
  const isWithinBudget = Math.round(kcal) <= getRemaining('kcal', context.today);
  return joinParagraphs(
    contents,
    joinSentences(
      isWithinBudget && '**That fits.**',
      describeBudgetAfter(kcal, context),
      !isWithinBudget && 'A smaller portion would help, and your week counts more than one day.',
    ),
  );
}
