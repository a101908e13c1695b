import { findFoodPhrases } from './food-phrases.js';
import { normalizeText } from './normalize-text.js';
import {
  findAmounts,
  findNutrients,
  type Nutrient,
  type NutrientAmount,
} from './nutrient-mentions.js';
import { isQuestion } from './sentence-type.js';

export type MealName = 'breakfast' | 'lunch' | 'dinner' | 'snack' | 'meal';
type Period = 'yesterday' | 'week' | 'daily' | 'today';

export interface Utterance {
  originalText: string;
  /** See normalizeText. */
  text: string;
  isQuestion: boolean;
  nutrients: Nutrient[];
  amounts: NutrientAmount[];
  mealName?: MealName;
  period?: Period;
  foodPhrases: string[];
}

const MEAL_PATTERNS: [MealName, RegExp][] = [
  ['snack', /\b(snacks?|dessert|treat)\b/],
  ['breakfast', /\b(breakfasts?|brekkie|in the morning|morning meal)\b/],
  ['lunch', /\b(lunch(es|time)?|brunch|midday)\b/],
  ['dinner', /\b(dinners?|supper|tonight|evening)\b/],
  [
    'meal',
    /\b(meals?|sitting|at once|in one go|(after|post|before|pre) (a |my |the )?(workout|gym|training|run))\b/,
  ],
];
const PERIOD_PATTERNS: [Period, RegExp][] = [
  ['yesterday', /\b(yesterdays?|last night)\b/],
  [
    'week',
    /\b((this|last|past|my|the) week|weekly|lately|recently|on average|my average|averaging|usually|(7|few) days|been eating)\b/,
  ],
  ['daily', /\b((a|per|each|every|the|one|whole|entire|full|all) day|daily|everyday)\b/],
  ['today', /\b(todays?|so far)\b/],
];
/** Matches a number that can only be calories, as in "is 1500 a day enough". */
const IMPLIED_KCAL = /\b\d{3,4} (a day|per day|daily|less|more|enough|too)\b/;

export function parseUtterance(originalText: string): Utterance {
  const text = normalizeText(originalText);
  const nutrients = findNutrients(text);
  return {
    originalText,
    text,
    isQuestion: isQuestion(originalText, text),
    nutrients,
    amounts: findAmounts(text, nutrients[0] ?? (IMPLIED_KCAL.test(text) ? 'kcal' : undefined)),
    mealName: MEAL_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0],
    period: PERIOD_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0],
    foodPhrases: findFoodPhrases(text),
  };
}

export function findKcalAmount({ amounts }: Utterance): number | undefined {
  return amounts.find(({ nutrient }) => nutrient === 'kcal')?.value;
}
