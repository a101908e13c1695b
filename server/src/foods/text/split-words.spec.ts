import { expect, it } from 'vitest';
import { splitWords } from './split-words.js';

const listTexts = (text) => splitWords(text).map((word) => word.text);

it.each([
  ['1,5', '1.5'],
  ['0,250', '0.25'],
  ['1,200', '1200'],
  ['.5', '0.5'],
  ['3/4', '0.75'],
  ['½', '0.5'],
  ['2-3', '2.5'],
])('reads the number %s as %s', (text, expected) => {
  expect(splitWords(text)).toMatchObject([{ text: expected, isNumber: true }]);
});

it.each(['2%', '80/20', '2nd'])('does not read %s as a number', (text) => {
  expect(splitWords(text)).toMatchObject([{ text, isNumber: false }]);
});

it('separates a number from its unit', () => {
  expect(listTexts('150g')).toEqual(['150', 'g']);
});

it('reads a comma after a word as punctuation', () => {
  expect(listTexts('toast,2 eggs')).toEqual(['toast', ',', '2', 'egg']);
});

it('removes case, accents, apostrophes and plurals', () => {
  expect(listTexts('Jalapeños Reese’s COOKIES')).toEqual(['jalapeno', 'reese', 'cookie']);
});

it('omits clock times and list markers', () => {
  expect(listTexts('1. tea 8:30\n2) toast 9am')).toEqual(['tea', '\n', 'toast']);
});
