import { capitalize } from '../text/capitalize.js';
import { toSingular } from '../text/split-words.js';
import { USDA_DESCRIPTIONS } from '../text/vocabulary.js';
import type { Portion } from './food.js';

const { categoryPrefixes, genericHeads, omittedParts } = USDA_DESCRIPTIONS;
const CATEGORY_PREFIX = new RegExp(`^(${categoryPrefixes.join('|')}), (?!NFS|NS as)`, 'i');
const OMITTED_PART = new RegExp(`^(${omittedParts.join('|')})`, 'i');
const MAX_PORTION_LABEL_LENGTH = 60;

/** Removes the category prefix and the survey and laboratory notes from a USDA description. */
export function simplifyDescription(description: string): string {
  return description
    .replace(CATEGORY_PREFIX, '')
    .replace(/\s*\((includes|may contain)[^)]*\)?/gi, '')
    .split(/\s*,\s*/)
    .filter((part, index) => index === 0 || !OMITTED_PART.test(part))
    .join(', ');
}

/** Turns a simplified description such as "Cheese, tilsit" into "Tilsit cheese". */
export function formatFoodName(description: string): string {
  const [head = '', ...details] = description
    .replace(/(?<=[A-Z])[A-Z']{3,}/g, (letters) => letters.toLowerCase())
    .split(', ');
  const [variety = '', ...otherDetails] = details;
  const isInverted =
    genericHeads.includes(head.toLowerCase()) && /^(?!with|no |from|made)\S+( \S+)?$/.test(variety);
  const parts = isInverted
    ? [`${variety} ${head.toLowerCase()}`, ...otherDetails]
    : [head, ...details];
  return capitalize(parts.join(', '));
}

/** Converts a measure such as ".5 cup, sliced" that weighs grams to the weight of one. */
export function parseUsdaPortion(description: string, grams: number): Portion | undefined {
  const [, count, text] = /^(\d*\.?\d+) (.+)/.exec(description) ?? [];
  if (!text || !(grams > 0) || !(Number(count) > 0)) return undefined;
  const label = text
    .replace(/\s*\([^)]*\)?|,? (NFS|NS as to.*|any size|yields)/g, '')
    .replace(/[,\s]+$|\s(?=\s)/g, '')
    .replace(/^[a-z]{4,}/, toSingular)
    .slice(0, MAX_PORTION_LABEL_LENGTH);
  return label ? { label, grams: grams / Number(count) } : undefined;
}
