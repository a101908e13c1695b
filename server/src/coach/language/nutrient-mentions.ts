import type { Nutrients } from '../../forecast/engine/intake-target.js';

export type Nutrient = keyof Nutrients;

export interface NutrientAmount {
  nutrient: Nutrient;
  value: number;
}

export const ALL_NUTRIENTS: Nutrient[] = ['kcal', 'proteinG', 'carbsG', 'fatG'];

const NUTRIENTS_BY_WORD = new Map<string, Nutrient[]>([
  ['kcal', ['kcal']],
  ['protein', ['proteinG']],
  ['carbs', ['carbsG']],
  ['fat', ['fatG']],
  ['filling', ['proteinG']],
  ['leaner', ['fatG']],
  ['fattier', ['fatG']],
  ['macro', ALL_NUTRIENTS],
  ['macros', ALL_NUTRIENTS],
]);

const BODY_FAT =
  /\b((body|belly|lose|losing|burns?|burning|gain|gained|me|im|getting|am i) fat|fat (loss|burning))\b/g;
const NAMED_AMOUNT =
  /\b(\d{1,5}(?:\.\d+)?) (?:g )?(?:(?:of|more|less|fewer|extra) )?(kcal|protein|carbs|fat)\b/g;
/** A number whose nutrient is named elsewhere, as in "is 30 g enough protein". */
const UNNAMED_AMOUNT =
  /(?<!per |in |at |[\d.:/])(\d{2,5}(?:\.\d+)?)(?: g)?(?=$| (?:,|enough|too|ok|fine|good|be|a day|a lot|a good|per|daily|at|for|is|less|more|instead)(?: |$))/g;

export function findNutrients(text: string): Nutrient[] {
  const words = text.replaceAll(BODY_FAT, '').split(' ');
  return [...new Set(words.flatMap((word) => NUTRIENTS_BY_WORD.get(word) ?? []))];
}

/** An amount that names no nutrient is attributed to impliedNutrient. */
export function findAmounts(text: string, impliedNutrient: Nutrient | undefined): NutrientAmount[] {
  const namedAmounts = [...text.matchAll(NAMED_AMOUNT)].flatMap(([, value, word = '']) =>
    findNutrients(word).map((nutrient) => ({ nutrient, value: Number(value) })),
  );
  if (namedAmounts.length > 0 || !impliedNutrient) return namedAmounts;
  return [...text.matchAll(UNNAMED_AMOUNT)].map(([, value]) => ({
    nutrient: impliedNutrient,
    value: Number(value),
  }));
}

export function removeAmounts(text: string): string {
  return text.replaceAll(NAMED_AMOUNT, ',');
}
