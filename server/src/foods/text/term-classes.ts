import { extractTerms, NEGATION_PREFIX } from './tokenize.js';
import { AMOUNTS, DISHES, USDA_DESCRIPTIONS, WORDS } from './vocabulary.js';

function createTermSet(phrases: string[]): ReadonlySet<string> {
  return new Set(phrases.flatMap(extractTerms));
}

/** Modifiers that a member leaves unsaid, such as "raw" for a banana. */
export const IMPLIED_MODIFIERS = createTermSet(WORDS.impliedModifiers);
/** Modifiers that change the nutrients considerably, such as "fried". */
export const STRONG_MODIFIERS = createTermSet(WORDS.strongModifiers);
/** Dishes that are named after their contents, such as "sandwich". */
export const FILLED_DISHES = createTermSet(WORDS.filledDishes);
export const FILLINGS = createTermSet(WORDS.fillings);
/** Foods for which a preceding food is a flavor, such as "cake". */
export const FLAVORED_FOODS = createTermSet(WORDS.flavoredFoods);
/** Words that make a food an attribute of another, as in "with vanilla filling". */
export const ATTRIBUTES = createTermSet(WORDS.attributes);
export const SANDWICH_BREADS = createTermSet(WORDS.sandwichBreads);
/** Modifiers that can stand for an unnamed food, as in "a burger and a drink". */
export const PLACEHOLDERS = createTermSet(WORDS.placeholders);
export const FLAVORS = createTermSet(WORDS.flavors);
export const SEASONINGS = createTermSet(WORDS.seasonings);
export const HOT_DRINKS = createTermSet(WORDS.hotDrinks);

/** Heads that USDA follows with a variety, as in "Cheese, tilsit". */
export const GENERIC_HEADS = createTermSet(USDA_DESCRIPTIONS.genericHeads);

const DISH_CLASSES = DISHES.map(({ names, bases, includes }) => ({
  names: createTermSet(names),
  bases: bases.flatMap(extractTerms),
  includes: includes.flatMap(extractTerms),
}));

const MODIFIERS = createTermSet([
  ...WORDS.modifiers,
  ...WORDS.impliedModifiers,
  ...WORDS.strongModifiers,
  ...WORDS.brands,
  ...Object.keys(AMOUNTS.sizes),
]);

/** Lists what the dishes among terms are built on (bases) or already contain (includes). */
export function listDishTerms(terms: string[], relation: 'bases' | 'includes'): string[] {
  const dishClasses = DISH_CLASSES.filter(({ names }) => terms.some((term) => names.has(term)));
  return dishClasses.flatMap((dishClass) => dishClass[relation]);
}

/** A modifier refines a food, such as "grilled" or "no-butter", but does not name one. */
export function isModifier(term: string): boolean {
  return MODIFIERS.has(term) || term.startsWith(NEGATION_PREFIX) || /^[\d.,/]+%?$/.test(term);
}
