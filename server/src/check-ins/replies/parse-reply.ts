import { weightKgSchema } from '../../http/field-schemas.js';
import { replaceNumberWords } from '../../text/replace-number-words.js';
import { POUNDS_PER_STONE, toKilograms, type WeightUnit } from '../../units/weight-units.js';

/** A bare integer beside a food is a weight only this close to the last one: not "30 almonds". */
const MAX_RELATIVE_DIFFERENCE = 0.05;
/** A smaller number in a longer message is an amount of food, as in "1 lb steak" or "eggs, 2". */
const MIN_WEIGHT_VALUE = 20;

const NUMBER_WITH_UNIT =
  /(?<!\d[.,:/]?)(\d+(?:[.,]\d+)?)(?![.:/]?\d)(?: ?(?:(kgs?|kilos?|kilograms?)|(lbs?|pounds?))\b)?/gi;
const OTHER_MEASURE =
  /^ ?(%|(g|gr|grams?|ml|cl|oz|ounces?|k?cals?|calories|kj|[ap]m|th|st|nd|rd|mins?|minutes|steps|pieces?)\b)/i;
const WEIGHT_PREFIX =
  /(?:\b(?:(?:good|this) morning|morning|hi|hey|my|current|weight(?:'?s)?|weigh(?:ed|ing)?(?:[ -]in)?|i'?m|i|am|it'?s|is|was|at|(?:the )?scale (?:says|said)|about|around|(?:down|up) to|still|today(?:'?s)?)[\s:=!,-]*){1,6}$/i;
const WEIGHT_SUFFIX = /^ (?:today|this morning|this am|now|again)\b/i;
const CLAUSE_START = /(^|[,;.!+&-]|\band) ?$/i;
const CLAUSE_END = /^ ?($|[^\p{L}\p{N} ]|(and|i|had|ate)\b)/iu;
const EDGE_SEPARATORS = /^(?:[ ,;.!+&/-]|and\b){1,8}|(?:[ ,;.!+&/-]|\band){1,8}$/gi;

export interface StatedWeight {
  value: number;
  unit: WeightUnit;
  weightKg: number;
}

export interface ParsedReply {
  weight?: StatedWeight;
  weightIssue?: 'out_of_range' | 'ambiguous';
  /** The message without its weight. It may describe a meal. */
  remainingText: string;
}

interface ReplyContext {
  unit: WeightUnit;
  lastWeightKg?: number;
}

interface NumberMatch {
  weight: StatedWeight;
  hasUnit: boolean;
  textBefore: string;
  textAfter: string;
}

/** Rewrites spoken, keypad and stone notations as decimal numbers. */
function normalizeNumbers(text: string): string {
  return replaceNumberWords(text)
    .replaceAll(/\b(\d{2,3}) ?(?:point|dot|comma|\*) ?(\d)/gi, '$1.$2')
    .replaceAll(/\b(\d{2,3}) and a half\b/gi, '$1.5')
    .replace(/^(\d{2,3})[.,]? (\d)(?=\.?$| ?(kg|kilo|lb|pound)\w*\.?$)/i, '$1.$2')
    .replaceAll(
      /\b(?![23]?1st\b(?! \d))(\d{1,2}(?:\.\d+)?) ?(?:stones?|st)(?![a-z])(?: ?(\d{1,2}(?:\.\d)?)(?: ?(?:lbs?|pounds?))?)?/gi,
      (_match, stones: string, pounds: string | undefined) =>
        `${(Number(stones) * POUNDS_PER_STONE + Number(pounds ?? 0)).toFixed(1)} lb`,
    );
}

function findNumbers(text: string, defaultUnit: WeightUnit): NumberMatch[] {
  return [...text.matchAll(NUMBER_WITH_UNIT)].map((match) => {
    const [matchedText, digits = '', kilogramWord, poundWord] = match;
    const value = Number(digits.replace(',', '.'));
    const hasUnit = Boolean(kilogramWord ?? poundWord);
    const statedUnit = poundWord ? 'lb' : 'kg';
    const unit = hasUnit ? statedUnit : defaultUnit;
    return {
      weight: { value, unit, weightKg: toKilograms(value, unit) },
      hasUnit,
      textBefore: text.slice(0, match.index),
      textAfter: text.slice(match.index + matchedText.length),
    };
  });
}

function isInRange({ weightKg }: StatedWeight): boolean {
  return weightKgSchema.safeParse(weightKg).success;
}

function isWeight(match: NumberMatch, lastWeightKg: number | undefined): boolean {
  const { weight, hasUnit, textBefore, textAfter } = match;
  if (getRemainingText(match) === '') return true;
  if (weight.value < MIN_WEIGHT_VALUE) return false;
  if (hasUnit) return true;
  if (OTHER_MEASURE.test(textAfter)) return false;

  const isOwnClause =
    CLAUSE_START.test(textBefore.replace(WEIGHT_PREFIX, '')) &&
    CLAUSE_END.test(textAfter.replace(WEIGHT_SUFFIX, ''));
  const isNearLastWeight =
    lastWeightKg !== undefined &&
    Math.abs(weight.weightKg / lastWeightKg - 1) <= MAX_RELATIVE_DIFFERENCE;
  return isOwnClause || isNearLastWeight || (isInRange(weight) && !Number.isInteger(weight.value));
}

function getRemainingText({ textBefore, textAfter }: NumberMatch): string {
  return [textBefore.replace(WEIGHT_PREFIX, ''), textAfter.replace(WEIGHT_SUFFIX, '')]
    .map((part) => part.replaceAll(EDGE_SEPARATORS, ''))
    .filter((part) => /[\p{L}\p{N}]/u.test(part))
    .join(', ');
}

/** Separates the body weight in a typed or spoken reply from the rest of it. */
export function parseReply(reply: string, { unit, lastWeightKg }: ReplyContext): ParsedReply {
  const lines = reply.replaceAll('’', "'").split('\n');
  const singleLine = lines
    .map((line) => line.trim().replaceAll(/\s+/g, ' '))
    .filter(Boolean)
    .join(', ');
  const text = normalizeNumbers(singleLine);
  const [match, otherMatch] = findNumbers(text, unit).filter((candidate) =>
    isWeight(candidate, lastWeightKg),
  );
  if (!match) return { remainingText: text };
  if (otherMatch) return { weightIssue: 'ambiguous', remainingText: '' };

  const remainingText = getRemainingText(match);
  return isInRange(match.weight)
    ? { weight: match.weight, remainingText }
    : { weightIssue: 'out_of_range', remainingText };
}
