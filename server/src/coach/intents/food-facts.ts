import type { ParsedMealItem } from '../../foods/foods.dto.js';
import type { CoachContext } from '../coach-context.js';
import { createPhrasePattern } from '../language/create-phrase-pattern.js';
import { ALL_NUTRIENTS, type Nutrient } from '../language/nutrient-mentions.js';
import type { Utterance } from '../language/parse-utterance.js';
import { describeFood, describeNutrients, quotePhrases } from '../wording/describe-foods.js';
import { formatBullets, joinParagraphs } from '../wording/format-values.js';
import { lookUpFoods } from './look-up-foods.js';

const CONTENT_QUESTION = createPhrasePattern(
  'what is in|contains?|nutrition\\w*|nutrients|tell me about|(what|how) about|breakdown|energy|fattening|look up',
);
/** Wordings in which the remaining words must be a food, even if the catalog lacks it. */
const NAMES_A_FOOD =
  /^(?!.*\b(i|my|day)\b).*\b((kcal|protein|carbs|fat|macros) (is |are )?(there )?(in|does)|what is in)\b/;

/** States the totals of foods, with askedNutrients first. */
export function describeContents(foods: ParsedMealItem[], askedNutrients: Nutrient[]): string {
  const isSpecific = askedNutrients.length > 0 && askedNutrients.length < ALL_NUTRIENTS.length;
  const mainNutrients: Nutrient[] = isSpecific ? askedNutrients : ['kcal'];
  const otherNutrients = ALL_NUTRIENTS.filter((nutrient) => !mainNutrients.includes(nutrient));
  const totals = `about **${describeNutrients(foods, mainNutrients)}**, with ${describeNutrients(foods, otherNutrients)}.`;
  const [firstFood] = foods;
  if (firstFood && foods.length === 1) return `${describeFood(firstFood)} has ${totals}`;

  const lines = foods.map(
    (food) => `${describeFood(food)}: ${describeNutrients([food], mainNutrients)}`,
  );
  return joinParagraphs(`Together that's ${totals}`, formatBullets(lines));
}

/** "How much protein is in two eggs?", "banana calories". */
export async function answerFoodFacts(
  { text, nutrients, foodPhrases }: Utterance,
  context: CoachContext,
): Promise<string | undefined> {
  const isFoodAlone = foodPhrases[0] === text;
  if (nutrients.length === 0 && !CONTENT_QUESTION.test(text) && !isFoodAlone) return undefined;
  const { foods, unknownFoods } = await lookUpFoods(foodPhrases, context);
  const answer = joinParagraphs(
    foods.length > 0 && describeContents(foods, nutrients),
    unknownFoods.length > 0 &&
      NAMES_A_FOOD.test(text) &&
      `I couldn't find ${quotePhrases(unknownFoods)} in my food list. Try a simpler name, or the main ingredients.`,
  );
  return answer || undefined;
}
