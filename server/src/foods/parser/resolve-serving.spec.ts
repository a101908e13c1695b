import { expect, it } from 'vitest';
import { resolveServing } from './resolve-serving.js';

function buildFood(name, gramsByLabel, usualQuantity = 1) {
  const portions = Object.entries(gramsByLabel).map(([label, grams]) => ({ label, grams }));
  return { name, portions, usualPortion: portions[0], usualQuantity };
}

function resolveAmount(food, amount, { isPlural = false, terms = [], similarFoods = [] } = {}) {
  return resolveServing(food, similarFoods, { amount, terms, isPlural });
}

const almonds = buildFood('Almonds', { oz: 28, almond: 1.5, cup: 144 });
const egg = buildFood('Egg', { large: 50, small: 38 });
const pizza = buildFood('Pizza', { slice: 100, 'whole pizza': 700 }, 2);

it('uses the usual portion when there is no amount', () => {
  expect(resolveAmount(pizza, {}, { terms: ['pizza'] })).toEqual({
    quantity: 2,
    portion: 'slice',
    grams: 200,
  });
});

it('counts pieces when the usual portion is a bulk measure', () => {
  expect(resolveAmount(almonds, { count: 12 })).toEqual({
    quantity: 12,
    portion: 'almond',
    grams: 18,
  });
});

it('counts the portion that the text names', () => {
  expect(resolveAmount(pizza, { count: 0.5 }, { terms: ['pizza'] }).grams).toBe(350);
});

it('reads an uncounted plural as two pieces', () => {
  expect(resolveAmount(egg, {}, { isPlural: true }).quantity).toBe(2);
});

it('uses the listed weight of a size', () => {
  expect(resolveAmount(egg, { count: 1, size: 'small' }).grams).toBe(38);
});

it('scales a portion that has no weight for the size', () => {
  expect(resolveAmount(pizza, { count: 1, unit: 'slice', size: 'small' })).toEqual({
    quantity: 1,
    portion: 'small slice',
    grams: 70,
  });
});

it('converts a volume through the density of the food', () => {
  expect(resolveAmount(almonds, { count: 2, unit: 'tbsp' }).grams).toBe(18);
});

it('takes a missing unit from a similar food', () => {
  const similarFoods = [buildFood('Roasted almonds', { pack: 43 })];

  expect(resolveAmount(almonds, { unit: 'pack' }, { similarFoods }).grams).toBe(43);
});

it('takes a qualified unit from a similar food', () => {
  const similarFoods = [
    buildFood('Pan pizza', { 'regular slice': 110, 'large or thick slice': 150 }),
  ];

  expect(resolveAmount(pizza, { unit: 'slice' }, { terms: ['thick'], similarFoods }).grams).toBe(
    150,
  );
});

it.each([
  ['piece', { 'piece, medium pie': 90, piece: 120 }, 'piece'],
  ['piece', { 'cup, pieces': 80, slice: 8 }, 'slice'],
  ['box', { 'fun size box': 130, 'box/pouch': 200 }, 'box/pouch'],
  ['serving', { 'medium serving bag': 60, 'small serving bag': 30 }, 'small serving bag'],
])('reads a %s among %o as "%s"', (unit, gramsByLabel, expected) => {
  const food = buildFood('Pie', gramsByLabel);

  expect(resolveAmount(food, { unit }, { terms: ['pie'] }).portion).toBe(expected);
});

it('reads "a large order" as the large portion of a menu', () => {
  const tea = buildFood('Iced tea', { 'small drink': 350, 'large drink': 750 });

  expect(resolveAmount(tea, { unit: 'serving', size: 'large' }).grams).toBe(750);
});

it('does not read "a large serving" as a whole large pizza', () => {
  const frozenPizza = buildFood('Frozen pizza', { serving: 200, 'large pizza': 1200 });

  expect(resolveAmount(frozenPizza, { unit: 'serving', size: 'large' }).grams).toBe(270);
});

it('counts whole pieces when the usual portion is a half', () => {
  const pomelo = buildFood('Pomelo', { half: 300, fruit: 600 });

  expect(resolveAmount(pomelo, { count: 0.5 }).grams).toBe(300);
});

it('prefers an exact measure to a count', () => {
  const amount = { count: 2, measure: { quantity: 90, unit: 'g' } };

  expect(resolveAmount(egg, amount)).toEqual({ quantity: 90, portion: 'g', grams: 90 });
});
