import type { TextLine } from '../ocr/text-recognizer.js';

/** Below this, the catalog's tolerance for typing errors turns OCR noise into foods. */
const MIN_CONFIDENCE = 70;
/** The dots that lead to a price lower the confidence of their line. */
const MIN_CONFIDENCE_WITH_PRICE = 55;
const MAX_NAME_LENGTH = 80;
const PRICE_PATTERN = /[$£€]\s?\d+(?:[.,]\d\d?)?|\b\d{1,3}[.,]\d\d\b|\b\d{1,3}(?:[.,]\d)?\s?€?$/g;
const KCAL_PATTERN = /\b((?:\d,?)?\d{1,3})\s?(?:k?cals?|calories)\b/i;
const WORD_PATTERN = /\p{L}{3}/u;
const HEADING_PATTERN =
  /^(?:menu|breakfast|brunch|lunch|dinner|supper|starters|appeti[sz]ers|mains|entr[eé]es|soups?|salads|sandwiches|burgers|pizzas|sides|side dishes|specials|desserts?|drinks|beverages)$/i;

export interface MenuEntry {
  name: string;
  hasPrice: boolean;
  printedKcal: number | null;
}

function isLegible({ text, confidence }: TextLine): boolean {
  return confidence >= (text.match(PRICE_PATTERN) ? MIN_CONFIDENCE_WITH_PRICE : MIN_CONFIDENCE);
}

function hasWord({ text }: TextLine): boolean {
  return WORD_PATTERN.test(text.replace(KCAL_PATTERN, ''));
}

/** Finds the nearest of nameLines that is to the left of numberLine, in the same row. */
function findNameLine(numberLine: TextLine, nameLines: TextLine[]): TextLine | undefined {
  const centerY = (numberLine.bbox.y0 + numberLine.bbox.y1) / 2;
  return nameLines
    .filter(({ bbox }) => bbox.x1 <= numberLine.bbox.x0 && bbox.y0 <= centerY && centerY <= bbox.y1)
    .toSorted((first, second) => second.bbox.x1 - first.bbox.x1)[0];
}

/** Appends each price or kcal figure that OCR reports as a line of its own to its dish's line. */
function joinRows(lines: TextLine[]): string[] {
  const nameLines = lines.filter(hasWord);
  const rowParts = new Map(nameLines.map((line) => [line, [line.text]]));
  for (const numberLine of lines.filter((line) => !hasWord(line))) {
    const nameLine = findNameLine(numberLine, nameLines);
    if (nameLine) rowParts.get(nameLine)?.push(numberLine.text);
  }
  return [...rowParts.values()].map((parts) => parts.join(' '));
}

function parseRow(row: string): MenuEntry {
  const kcalText = KCAL_PATTERN.exec(row)?.[1];
  const rowWithoutKcal = row.replace(KCAL_PATTERN, '').trim();
  const rowWithoutPrice = rowWithoutKcal.replace(PRICE_PATTERN, '');
  return {
    name: rowWithoutPrice.replace(/^[^\p{L}]+|[^\p{L}]+$/gu, ''),
    hasPrice: rowWithoutPrice !== rowWithoutKcal,
    printedKcal: kcalText ? Number(kcalText.replace(',', '')) : null,
  };
}

function canBeDish({ name, hasPrice }: MenuEntry): boolean {
  const isDescription = !hasPrice && /^\p{Ll}/u.test(name);
  return name.length <= MAX_NAME_LENGTH && !isDescription && !HEADING_PATTERN.test(name);
}

/** Returns the rows of a menu that can be dishes, once for each name. */
export function extractMenuEntries(lines: TextLine[]): MenuEntry[] {
  const entries = joinRows(lines.filter(isLegible)).map(parseRow).filter(canBeDish);
  return [...new Map(entries.map((entry) => [entry.name.toLowerCase(), entry])).values()];
}
