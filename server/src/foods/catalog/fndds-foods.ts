import type { FnddsRecord } from '../foods.table.js';
import { isEnglishWord } from '../text/english-words.js';
import { isModifier } from '../text/term-classes.js';
import { extractTerms } from '../text/tokenize.js';
import { DEFAULT_PORTION, type Food, type Portion } from './food.js';
import { formatFoodName, simplifyDescription } from './usda-descriptions.js';

const MIN_POPULARITY = 0.3;
const REPORT_COUNT_AT_MAX_POPULARITY = 1000;

function computePopularity(reportCount: number): number {
  const share = Math.min(1, Math.log1p(reportCount) / Math.log1p(REPORT_COUNT_AT_MAX_POPULARITY));
  return MIN_POPULARITY + (1 - MIN_POPULARITY) * share;
}

/** FNDDS capitalizes brand names. "Coffee Rich" is not distinctive: its only term is "coffee". */
function isDistinctiveBrand(text: string): boolean {
  if (!/^[A-Z][a-z]/.test(text)) return false;
  const terms = extractTerms(text).filter((term) => !isModifier(term));
  return terms.length > 1 || !terms.every(isEnglishWord);
}

/** Of portions with the same label, such as bottles of four sizes, keeps the nearest to usualGrams. */
function deduplicatePortions(portions: Portion[], usualGrams: number): Portion[] {
  const nearestFirst = portions.toSorted(
    (left, right) => Math.abs(left.grams - usualGrams) - Math.abs(right.grams - usualGrams),
  );
  return portions.filter(
    (portion) => portion === nearestFirst.find(({ label }) => label === portion.label),
  );
}

export function convertFnddsRecord(record: FnddsRecord): Food {
  const description = simplifyDescription(record.description);
  const [usualPortion = DEFAULT_PORTION, ...otherPortions] = record.portions;
  return {
    id: `fndds:${record.foodCode}`,
    source: 'fndds',
    name: formatFoodName(description),
    aliases: [
      description,
      ...record.additionalDescription.split(/;\s*/).filter(isDistinctiveBrand),
    ],
    keywords: `${record.description};${record.additionalDescription}`.replace(
      /NS as to[^,;]*/g,
      '',
    ),
    ingredients: '',
    popularity: computePopularity(record.reportCount),
    nutrients: record.nutrients,
    usualPortion,
    usualQuantity: 1,
    portions: deduplicatePortions([usualPortion, ...otherPortions], usualPortion.grams),
  };
}
