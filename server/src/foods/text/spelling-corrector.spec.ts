import { expect, it } from 'vitest';
import { SpellingCorrector } from './spelling-corrector.js';
import { splitWords } from './split-words.js';

const everydayNames = ['broccoli', 'butter', 'chicken', 'jello', 'pork chop', 'tomato'];
const corrector = new SpellingCorrector(everydayNames, new Set(['tomatillo']));

function correctText(text) {
  const words = splitWords(text).flatMap((word) => corrector.correctWord(word));
  return words.map((word) => word.text).join(' ');
}

it.each([
  ['a missing letter', 'chiken', 'chicken'],
  ['swapped letters', 'chikcen', 'chicken'],
  ['a misplaced double letter', 'brocolli', 'broccoli'],
  ['a missing space', 'porkchop', 'pork chop'],
  ['a unit', 'tablespon', 'tablespoon'],
])('corrects %s', (_, text, expected) => {
  expect(correctText(text)).toBe(expected);
});

it.each([
  ['an English word', 'better'],
  ['a catalog term', 'tomatillo'],
  ['a word with another first letter', 'xello'],
])('keeps %s', (_, text) => {
  expect(correctText(text)).toBe(text);
});
