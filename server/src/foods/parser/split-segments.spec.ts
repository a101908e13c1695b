import { expect, it } from 'vitest';
import { isModifier } from '../text/term-classes.js';
import { tokenizeText } from '../text/tokenize.js';
import { attachFragments } from './attach-fragments.js';
import { splitSegments } from './split-segments.js';

function listSegments(text) {
  const segments = splitSegments(tokenizeText(text), { isFoodTerm: (term) => !isModifier(term) });
  return attachFragments(segments).map(({ tokens }) => tokens.map(({ value }) => value).join(' '));
}

it.each([
  ['at connectors', 'egg, toast with jam and tea', ['egg', 'toast', 'jam', 'tea']],
  ['before leading amounts', '2 eggs 1 banana', ['2 egg', '1 banana']],
  ['after trailing amounts', 'rice 150g tofu 200g', ['rice 150 g', 'tofu 200 g']],
])('splits %s', (_, text, expected) => {
  expect(listSegments(text)).toEqual(expected);
});

it.each([
  ['a modifier', 'egg, boiled', 'egg boiled'],
  ['an amount', 'rice, 1 cup', 'rice 1 cup'],
  ['a negation', 'toast, no butter', 'toast no-butter'],
])('attaches %s to the preceding food', (_, text, expected) => {
  expect(listSegments(text)).toEqual([expected]);
});

it('attaches an article and its adjectives to the following food', () => {
  expect(listSegments('tea and a big, red apple')).toEqual(['tea', '1 large red apple']);
});
