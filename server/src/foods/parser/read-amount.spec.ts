import { expect, it } from 'vitest';
import { tokenizeText } from '../text/tokenize.js';
import { markMacros } from './mark-macros.js';
import { readAmount } from './read-amount.js';

const parseAmount = (text) => readAmount(markMacros(tokenizeText(text)));

it.each([
  ['an egg', 1],
  ['two eggs', 2],
  ['twenty five almonds', 25],
  ['1 1/2 bagels', 1.5],
  ['1½ bagels', 1.5],
  ['one and a half bagels', 1.5],
  ['a bagel and a half', 1.5],
  ['half a bagel', 0.5],
  ['half a dozen eggs', 6],
  ['a couple of eggs', 2],
  ['eggs x3', 3],
  ['a box of 6 nuggets', 6],
])('counts "%s" as %d', (text, count) => {
  expect(parseAmount(text)).toEqual({ count });
});

it.each([
  ['two hundred and fifty grams of rice', 250, 'g'],
  ['two 12 fl oz cans of cola', 24, 'fl oz'],
  ['half a 500ml bottle of cola', 250, 'ml'],
  ['2 eggs (100 g)', 100, 'g'],
  ['2 eggs 60 g each', 120, 'g'],
])('measures "%s" as %d %s in total', (text, quantity, unit) => {
  expect(parseAmount(text).measure).toEqual({ quantity, unit });
});

it('reads a size and a household unit', () => {
  expect(parseAmount('2 big slices of bread')).toEqual({ count: 2, size: 'large', unit: 'slice' });
});

it('converts kJ to kcal', () => {
  expect(parseAmount('1000 kJ').nutrients).toEqual({ kcal: 239 });
});

it('reads macros that accompany kcal', () => {
  expect(parseAmount('500 kcal 40g protein 20 g fat').nutrients).toEqual({
    kcal: 500,
    proteinG: 40,
    fatG: 20,
  });
});
