import { describe, expect, it } from 'vitest';
import { extractMenuEntries } from './extract-menu-entries.js';

function buildLine(text, { x = 0, y = 0, confidence = 90 } = {}) {
  return { text, confidence, bbox: { x0: x, y0: y, x1: x + 90, y1: y + 20 } };
}

describe('extractMenuEntries', () => {
  it.each(['Fish pie $12', 'Fish pie ..... 12.50', '• Fish pie 12,50 €', '7. Fish pie 12'])(
    'separates the name from the price in "%s"',
    (text) => {
      expect(extractMenuEntries([buildLine(text)])).toEqual([
        { name: 'Fish pie', hasPrice: true, printedKcal: null },
      ]);
    },
  );

  it('assigns a separate price to the nearest name on its left', () => {
    const lines = [
      buildLine('Fish pie'),
      buildLine('Risotto', { x: 200 }),
      buildLine('9.50', { x: 400 }),
    ];

    expect(extractMenuEntries(lines)).toMatchObject([
      { name: 'Fish pie', hasPrice: false },
      { name: 'Risotto', hasPrice: true },
    ]);
  });

  it('reads a printed kcal figure', () => {
    const lines = [buildLine('Fish pie'), buildLine('(1,050 kcal) £12', { x: 200 })];

    expect(extractMenuEntries(lines)).toMatchObject([{ name: 'Fish pie', printedKcal: 1050 }]);
  });

  it('lists a repeated name once', () => {
    expect(extractMenuEntries([buildLine('Fries'), buildLine('FRIES', { y: 50 })])).toHaveLength(1);
  });

  it.each([
    ['a heading', buildLine('DESSERTS')],
    ['a description', buildLine('with basil and cream')],
    ['a line with low confidence', buildLine('Ham', { confidence: 65 })],
  ])('omits %s', (_name, line) => {
    expect(extractMenuEntries([line])).toEqual([]);
  });
});
