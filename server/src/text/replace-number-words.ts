const DIGIT_WORDS = 'zero one two three four five six seven eight nine'.split(' ');
const TEEN_WORDS =
  'ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen'.split(' ');
const TENS_WORDS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');

const VALUES_BY_WORD = new Map([
  ...[...DIGIT_WORDS, ...TEEN_WORDS].map((word, index) => [word, index] as const),
  ...TENS_WORDS.map((word, index) => [word, 20 + index * 10] as const),
]);

const NUMBER_WORD = `(?:${[...VALUES_BY_WORD.keys()].join('|')}|hundred|thousand)\\b`;
const NUMBER_PHRASE = new RegExp(
  `\\b(?:a (?=hundred|thousand))?` +
    `(${NUMBER_WORD}(?:(?:[ -]| oh |(?<=hundred|thousand) and )${NUMBER_WORD})*)` +
    `(?: point((?: (?:${DIGIT_WORDS.join('|')})\\b){1,2}))?`,
  'gi',
);
const LEADING_MEASURE = /^ (gram|kilo|kg|pound|lb|stone|calorie|day|week|month)/i;

function parseInteger(phrase: string): number {
  let thousands = 0;
  let remainder = 0;
  for (const word of phrase.toLowerCase().split(/[ -]/)) {
    const value = VALUES_BY_WORD.get(word) ?? 0;
    // Speech omits "hundred", as in "one sixty" and "two oh five".
    const impliesHundred = remainder < 10 && (value >= 10 || word === 'oh');
    if (word === 'thousand') [thousands, remainder] = [remainder || 1, 0];
    else if (word === 'hundred') remainder = (remainder || 1) * 100;
    else remainder = (impliesHundred ? remainder * 100 : remainder) + value;
  }
  return thousands * 1000 + remainder;
}

/**
 * Writes spelled-out amounts as digits: "seventy two point four" becomes "72.4".
 * An integer below 20 needs a measure after it, so "three bean salad" is unchanged.
 */
export function replaceNumberWords(text: string): string {
  return text.replaceAll(
    NUMBER_PHRASE,
    (match: string, integerWords: string, fractionWords: string | undefined, offset: number) => {
      const integer = parseInteger(integerWords);
      if (fractionWords) {
        const words = fractionWords.trim().toLowerCase().split(' ');
        return `${integer}.${words.map((word) => VALUES_BY_WORD.get(word)).join('')}`;
      }
      const isAmount =
        integer >= 20 ||
        LEADING_MEASURE.test(text.slice(offset + match.length)) ||
        text.endsWith('stone ', offset);
      return isAmount ? String(integer) : match;
    },
  );
}
