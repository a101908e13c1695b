import { replaceNumberWords } from '../../text/replace-number-words.js';

/** Food names that contain a word which otherwise has a meaning in questions. */
const COMPOUND_FOOD_NAMES = [
  /\bprotein (bar|shake|powder|pancake|smoothie|drink|ball)s?\b/g,
  /\b((low|non|full|reduced) fat|(fat|sugar) free)(?= (?!snack|meal|food|dinner|lunch|breakfast|diet|idea|option)\w)/g,
  /\b(breakfast (burrito|sandwich|bar|cereal|sausage)s?|english breakfast|dinner rolls?)\b/g,
  /\b(diet (coke|cola|soda|pepsi)|light (beer|mayo)|pound cake|fast food|can of)\b/g,
];

const REPLACEMENTS: [RegExp, string][] = [
  [/['’]/g, ''],
  [/(\d),(\d{3})\b/g, '$1$2'],
  [/(\d),(\d)/g, '$1.$2'],
  [/\b(\d)k\b/g, '$1000'],
  [/(\d)([a-z])/g, '$1 $2'],
  [/&|\+/g, ' and '],
  [/\/(?=[a-z])/g, ' per '],
  [/[?!;\n,]|[.:](?!\d)/g, ' , '],
  [/[^\p{L}\p{N},.:/%]+/gu, ' '],
  [/\b(k?cals?|(kilo)?cal+[oe]r(ie|y|i|e|ic|ific)s?)\b/g, 'kcal'],
  [/\bprot(ei|ie|e|i)ne?s?\b/g, 'protein'],
  [/\bcarb(ohydrate)?s?\b/g, 'carbs'],
  [/\bfats\b/g, 'fat'],
  [/\b(gram(me)?s?|gms?|gr)\b/g, 'g'],
  [/\b(kgs|kilos?|kilograms?)\b/g, 'kg'],
  [/\b(lbs|pounds?(?! cake))\b/g, 'lb'],
  [
    /(?<!\d |\d g |\d g of )\b(protein|carbs|fat) (?:, )?(\d+ g)(?=$| (?:,|at|for|a|per|is|ok|enough) ?)/g,
    '$2 $1',
  ],
  [/\bloos(e|ing)\b/g, 'los$1'],
  [/\bto (much|many)\b/g, 'too $1'],
  [/\b(what|how|where|when|weight)s\b/g, '$1 is'],
  [/\b(okay|alright|all right)\b/g, 'ok'],
  [/\b(um+|uh+|hmm+|pls|please)\b ?/g, ''],
  [/^[ ,]+|[ ,]+$/g, ''],
];

/**
 * Returns lowercase words with one spelling for each nutrient and unit, no apostrophes, and
 * " , " between clauses. Underscores join the words of a compound food name.
 */
export function normalizeText(originalText: string): string {
  const text = REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replaceAll(pattern, replacement),
    replaceNumberWords(originalText.toLowerCase()),
  );
  return COMPOUND_FOOD_NAMES.reduce(
    (result, pattern) => result.replaceAll(pattern, (name) => name.replaceAll(' ', '_')),
    text,
  );
}
