import { expect, it } from 'vitest';
import { extractTerms, tokenizeText } from './tokenize.js';

it('classifies amounts, connectors and terms, and omits fillers', () => {
  const types = tokenizeText('two big cups of delicious tea with honey').map((token) => token.type);

  expect(types).toEqual(['numberWord', 'size', 'unit', 'term', 'connector', 'term']);
});

it('prefers the longest vocabulary phrase', () => {
  expect(extractTerms('half and half')).toEqual(['half-and-half']);
});

it('replaces a synonym with its canonical term', () => {
  expect(extractTerms('aubergines')).toEqual(['eggplant']);
});

it('extends a negation across "or" and ends it at "and"', () => {
  expect(extractTerms('without butter or jam and tea')).toEqual(['no-butter', 'no-jam', 'tea']);
});
