import { expect, it } from 'vitest';
import { replaceNumberWords } from './replace-number-words.js';

it.each([
  ['seventy two point four', '72.4'],
  ['Seventy-two point four five kilos', '72.45 kilos'],
  ['a hundred and sixty pounds', '160 pounds'],
  ['one sixty two', '162'],
  ['two oh five', '205'],
  ['fifteen hundred calories', '1500 calories'],
  ['two thousand one hundred', '2100'],
  ['lose ten kilos in two weeks', 'lose 10 kilos in 2 weeks'],
  ['eleven stone four', '11 stone 4'],
  ['eighty and two eggs', '80 and two eggs'],
  ['three bean salad', 'three bean salad'],
])('rewrites "%s" as "%s"', (text, expected) => {
  expect(replaceNumberWords(text)).toBe(expected);
});
