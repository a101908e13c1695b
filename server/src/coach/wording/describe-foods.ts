import pluralize from 'pluralize';
import type { ParsedMealItem } from '../../foods/foods.dto.js';
import type { Nutrient } from '../language/nutrient-mentions.js';
import { escapeMarkdown, formatAmount, formatList, NUTRIENT_NAMES } from './format-values.js';

/** One word that is neither an abbreviation nor a size. */
const COUNTABLE_PORTION = /^(?!(k?g|m?l|oz|lb|tb?sp|small|medium|large|regular|whole)$)[a-z]+$/;

export function formatFoodName({ name }: ParsedMealItem): string {
  return escapeMarkdown(name);
}

/** Returns the name with its portion, such as "Banana (1 medium, 118 g)". */
export function describeFood(food: ParsedMealItem): string {
  const { quantity, portion, grams } = food;
  const weight = grams === null || ['g', 'ml'].includes(portion) ? '' : `, ${Math.round(grams)} g`;
  const measure = quantity > 1 && COUNTABLE_PORTION.test(portion) ? pluralize(portion) : portion;
  return `${formatFoodName(food)} (${quantity} ${escapeMarkdown(measure)}${weight})`;
}

/** Returns null when the value is unknown for any of foods. */
export function sumNutrient(foods: ParsedMealItem[], nutrient: Nutrient): number | null {
  if (foods.some((food) => food[nutrient] === null)) return null;
  return foods.reduce((sum, food) => sum + (food[nutrient] ?? 0), 0);
}

export function describeNutrients(foods: ParsedMealItem[], nutrients: Nutrient[]): string {
  return formatList(
    nutrients.map((nutrient) => {
      const total = sumNutrient(foods, nutrient);
      return total === null ? `unknown ${NUTRIENT_NAMES[nutrient]}` : formatAmount(nutrient, total);
    }),
  );
}

export function quotePhrases(foods: ParsedMealItem[]): string {
  return formatList(foods.map(({ phrase }) => `"${escapeMarkdown(phrase)}"`));
}
