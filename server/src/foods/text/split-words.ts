import pluralize from 'pluralize';
import { PLURALS } from './vocabulary.js';

export interface Word {
  /** Lower case and singular, without accents or apostrophes. A number is in decimal notation. */
  text: string;
  isNumber: boolean;
  isPlural: boolean;
  /** Offsets in the source text. */
  start: number;
  end: number;
}

const MIN_PLURAL_LENGTH = 4;
const MAX_CACHED_WORD_COUNT = 20_000;

const CLOCK_TIME = String.raw`\d{1,2}(?:[:.]\d\d)?\s?[ap]m\b|\d{1,2}:\d\d\b`;
const LIST_MARKER = String.raw`^\d{1,2}[.)](?=\s)`;
const NUMERIC_LABEL = String.raw`\d+(?:[.,]\d+)?\s?(?:%|percent)|\d+(?:st|nd|rd|th)\b|\d\d/\d+`;
const NUMBER = String.raw`\d[/⁄][1-9]\d?(?:rd|th)?|[¼-¾⅐-⅞]|\d+(?:[-–]| to | or )\d+(?![\d/.,])|\d+(?:[.,]\d+)?|(?<![\p{L}.])\.\d+`;
const SYMBOL = String.raw`[,;.!?:+&/|•\n]|\((?!\s*[\d~.])|(?<=\s)[-–—](?=\s)|(?<=\d)"|\p{Extended_Pictographic}`;
const WORD_PATTERN = new RegExp(
  String.raw`(?<ignored>${CLOCK_TIME}|${LIST_MARKER})|${NUMERIC_LABEL}|(?<number>${NUMBER})|\p{L}[\p{L}\p{M}'’]*|${SYMBOL}`,
  'gimu',
);

// Starts with the plurals that pluralize gets wrong, then caches its results, because
// it tries dozens of patterns for each word, which would dominate the catalog's load time.
const singularsByWord = new Map(Object.entries(PLURALS));

export function toSingular(word: string): string {
  if (word.length < MIN_PLURAL_LENGTH) return word;
  const singular = singularsByWord.get(word) ?? pluralize.singular(word);
  if (singularsByWord.size < MAX_CACHED_WORD_COUNT) singularsByWord.set(word, singular);
  return singular;
}

/** A range gives its midpoint. A comma before exactly three digits separates thousands. */
function parseNumber(text: string): number {
  const [first = 0, second = 0] = text.split(/\D+/).map(Number);
  if (/[/⁄]/.test(text)) return first / second;
  if (/-|to|or/.test(text)) return (first + second) / 2;
  return Number(text.replace(',', /^[1-9]\d*,\d{3}$/.test(text) ? '' : '.'));
}

function normalizeWord(word: string): string {
  if (/^[a-z,]+$/i.test(word)) return word.toLowerCase();
  return word
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}'’ ]/gu, '')
    .replace(/[–—]/, '-')
    .replace('percent', '%');
}

/** Splits text into words, numbers and punctuation. Clock times and list markers are omitted. */
export function splitWords(text: string): Word[] {
  const words: Word[] = [];
  for (const { 0: source, index, groups } of text.matchAll(WORD_PATTERN)) {
    if (groups?.ignored) continue;
    const normalized = normalizeWord(source);
    const isNumber = groups?.number !== undefined;
    const singular = toSingular(normalized);
    words.push({
      text: isNumber ? String(parseNumber(normalized)) : singular,
      isNumber,
      isPlural: singular !== normalized,
      start: index,
      end: index + source.length,
    });
  }
  return words;
}
