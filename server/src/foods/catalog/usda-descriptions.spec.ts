import { expect, it } from 'vitest';
import { formatFoodName, parseUsdaPortion, simplifyDescription } from './usda-descriptions.js';

it.each([
  ['Cheese, tilsit', 'Tilsit cheese'],
  ['Fish, turbot, european, cooked, dry heat', 'Turbot, european, cooked'],
  ['Fish, smoked', 'Fish, smoked'],
  ['Spices, sumac', 'Sumac'],
  ['Coffee, Latte, nonfat', 'Latte, nonfat'],
  ['Milk, NFS', 'Milk'],
  ['Rice, with vegetables, NS as to fat', 'Rice, with vegetables'],
  ['Candies, TOOTSIE ROLL', 'Tootsie Roll'],
])('names "%s" as "%s"', (description, name) => {
  expect(formatFoodName(simplifyDescription(description))).toBe(name);
});

it.each([
  ['.5 cup, sliced', 60, { label: 'cup, sliced', grams: 120 }],
  ['5 crackers', 15, { label: 'cracker', grams: 3 }],
  ['1 can,  (12 fl oz)', 355, { label: 'can', grams: 355 }],
  ['Guideline amount per sandwich', 14, undefined],
])('reduces the portion "%s" to one unit', (description, grams, expected) => {
  expect(parseUsdaPortion(description, grams)).toEqual(expected);
});
