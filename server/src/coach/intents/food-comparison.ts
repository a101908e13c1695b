import type { ParsedMealItem } from '../../foods/foods.dto.js';
import type { CoachContext } from '../coach-context.js';
import { createPhrasePattern } from '../language/create-phrase-pattern.js';
import type { Nutrient } from '../language/nutrient-mentions.js';
import type { Utterance } from '../language/parse-utterance.js';
import {
  describeFood,
  describeNutrients,
  formatFoodName,
  quotePhrases,
  sumNutrient,
} from '../wording/describe-foods.js';
import {
  formatBullets,
  formatList,
  formatQuantity,
  joinParagraphs,
  NUTRIENT_NAMES,
} from '../wording/format-values.js';
import { describeContents } from './food-facts.js';
import { lookUpFoods } from './look-up-foods.js';

/** One side of a comparison, such as "a burger and fries". */
type Option = ParsedMealItem[];

const MAX_OPTION_COUNT = 6;
const COMPARISON = createPhrasePattern(
  'or|vs|versus|than|compared?|comparison|difference|between|instead of|swap|switch|replace|against',
);
const PREFERENCE = /\b(which|better|healthier|worse)\b/;
const VARIETY =
  /^(white|brown|red|green|black|dark|whole|skim|plain|fresh|frozen|raw|\w{2,}[^e]ed)$/;
const ASKS_FOR_LESS = /\b(less|least|fewer|fewest|lower|lowest|lighter|leaner)\b/;
const ASKS_FOR_MORE = /\b(more|most|higher|highest|richer|fattier|heavier|worse)\b/;

/** In "white or brown rice", the first option takes its noun from the last. */
function completePhrase(phrase: string, phrases: string[]): string {
  return VARIETY.test(phrase) ? `${phrase} ${phrases.at(-1)?.split(' ').at(-1)}` : phrase;
}

function describeVerdict(options: Option[], nutrient: Nutrient, text: string): string {
  const prefersMore =
    !ASKS_FOR_LESS.test(text) && (ASKS_FOR_MORE.test(text) || nutrient === 'proteinG');
  const totals = options.map((option) => Math.round(sumNutrient(option, nutrient) ?? NaN));
  const name = NUTRIENT_NAMES[nutrient];
  const selected = options[totals.indexOf(prefersMore ? Math.max(...totals) : Math.min(...totals))];
  if (!selected) return `I don't know the ${name} in each of those.`;
  if (new Set(totals).size === 1) return `These portions have about the same ${name}.`;

  const lowerWord = nutrient === 'kcal' || nutrient === 'carbsG' ? 'fewer' : 'less';
  return `In these portions, you get ${prefersMore ? 'more' : lowerWord} ${name} from **${selected.map(formatFoodName).join(' with ')}**:`;
}

/** Portions of different weights can reverse the order, so equal weights are stated too. */
function describeEqualWeights(options: Option[], nutrient: Nutrient): string | undefined {
  const foods = options.flat();
  const parts = foods.flatMap((food) => {
    const value = food[nutrient];
    if (value === null || !food.grams) return [];
    return formatQuantity(nutrient, (value / food.grams) * 100);
  });
  const hasEqualWeights = new Set(foods.map(({ grams }) => grams)).size === 1;
  if (hasEqualWeights || foods.length !== options.length || parts.length !== foods.length)
    return undefined;
  return `Per 100 g, it's ${parts.join(' against ')}.`;
}

/** "Rice or pasta?", "does chicken have more protein than tofu". */
export async function answerFoodComparison(
  { text, nutrients, foodPhrases }: Utterance,
  context: CoachContext,
): Promise<string | undefined> {
  if (!COMPARISON.test(text) && !PREFERENCE.test(text)) return undefined;
  const lookups = await Promise.all(
    foodPhrases
      .slice(0, MAX_OPTION_COUNT)
      .map((phrase) => lookUpFoods([completePhrase(phrase, foodPhrases)], context)),
  );
  const groups = lookups.map(({ foods }) => foods).filter((foods) => foods.length > 0);
  // In "compare rice and pasta", one phrase holds both options.
  const options = groups.length === 1 ? groups.flat().map((food) => [food]) : groups;
  const unknownFoods = lookups.flatMap((lookup) => lookup.unknownFoods);
  if (options.length === 1 && unknownFoods.length > 0 && COMPARISON.test(text)) {
    return `I couldn't find ${quotePhrases(unknownFoods)} to compare. ${describeContents(options.flat(), nutrients)}`;
  }
  if (options.length < 2) return undefined;

  const [nutrient = 'kcal'] = nutrients;
  const shownNutrients = [...new Set<Nutrient>([...nutrients, 'kcal', 'proteinG'])];
  const lines = options.map(
    (option) =>
      `${formatList(option.map(describeFood))}: ${describeNutrients(option, shownNutrients)}`,
  );
  return joinParagraphs(
    describeVerdict(options, nutrient, text),
    formatBullets(lines),
    describeEqualWeights(options, nutrient),
  );
}
