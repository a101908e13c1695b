import { buildFoodItem } from '../../../../../test/support/meals';
import { normalizeItem, scaleItem, stepItem, sumNutrient, swapFood } from './mealItems';

const rice = buildFoodItem({ name: 'Rice', portion: 'g', quantity: 100, grams: 100, kcal: 200 });

describe('scaleItem', () => {
  it('scales 100 g at 200 kcal to 300 kcal at 150 g', () => {
    expect(scaleItem(rice, 150)).toMatchObject({ quantity: 150, grams: 150, kcal: 300 });
  });

  it('leaves an unknown nutrient unknown', () => {
    expect(scaleItem({ ...rice, fatG: null }, 150).fatG).toBeNull();
  });

  it('loses no precision through a very small quantity', () => {
    expect(normalizeItem(scaleItem(scaleItem(rice, 0.01), 100))).toEqual(rice);
  });
});

describe('stepItem', () => {
  it.each([
    [2, 'slice', 'up', 3],
    [1, 'cup', 'up', 1.5],
    [1, 'cup', 'down', 0.5],
    [2.4, 'cup', 'down', 2],
    [85, 'g', 'up', 90],
    [150, 'ml', 'down', 140],
  ])('steps %d %s %s to %d', (quantity, portion, direction, expectedQuantity) => {
    expect(stepItem(buildFoodItem({ quantity, portion }), direction).quantity).toBe(
      expectedQuantity,
    );
  });

  it('does not step to zero', () => {
    expect(stepItem(buildFoodItem({ quantity: 0.25 }), 'down')).toBeNull();
  });

  it("does not step past the API's kcal limit", () => {
    expect(stepItem(buildFoodItem({ kcal: 19_000 }), 'up')).toBeNull();
  });
});

describe('swapFood', () => {
  const cupOfRice = { ...rice, portion: 'cup', quantity: 1, kcal: 320 };
  const food = { id: 'rice', item: cupOfRice, portions: [cupOfRice, rice] };

  it('keeps the amount when the new food has the same measure', () => {
    expect(swapFood(buildFoodItem({ portion: 'g', quantity: 50 }), food)).toMatchObject({
      name: 'Rice',
      quantity: 50,
      kcal: 100,
    });
  });

  it('uses the usual portion for another measure', () => {
    expect(swapFood(buildFoodItem({ portion: 'slice', quantity: 3 }), food)).toEqual(cupOfRice);
  });
});

describe('sumNutrient', () => {
  it('marks a total that omits an unknown amount as partial', () => {
    expect(sumNutrient([rice, buildFoodItem({ kcal: null })], 'kcal')).toEqual({
      amount: 200,
      isPartial: true,
    });
  });

  it('is unknown, not 0, when no amount is known', () => {
    expect(sumNutrient([buildFoodItem({ fatG: null })], 'fatG').amount).toBeNull();
  });
});
