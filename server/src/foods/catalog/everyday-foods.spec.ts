import { expect, it } from 'vitest';
import { readEverydayFoods } from './everyday-foods.js';
import { readSr28Foods } from './sr28-foods.js';

const sr28Foods = readSr28Foods();
const foods = readEverydayFoods(sr28Foods);

it('reads all of SR28', () => {
  expect(sr28Foods.size).toBe(8789);
});

it('gives every food a distinct name', () => {
  expect(new Set(foods.map((food) => food.name)).size).toBe(foods.length);
});

// Only the lower bound holds for all foods, because alcohol adds energy.
it('states about as much energy as the macros supply, or more', () => {
  const sr28Nutrients = new Set(Array.from(sr28Foods.values(), (food) => food.nutrients));

  const inconsistentFoods = foods
    .filter((food) => !sr28Nutrients.has(food.nutrients))
    .filter(
      ({ nutrients: { kcal, proteinG, carbsG, fatG } }) =>
        kcal < 0.75 * (4 * proteinG + 4 * carbsG + 9 * fatG) - 1,
    );

  expect(inconsistentFoods.map((food) => food.name)).toEqual([]);
});
