import { toMealItem } from './toMealItem';

it.each([
  ['8 pieces', 8, 'pieces'],
  ['3.5 oz', 3.5, 'oz'],
  ['6 inch', 1, '6 inch'],
  ['1 1/2 cups', 1, '1 1/2 cups'],
  ['Medium', 1, 'Medium'],
  [null, 1, 'serving'],
])('converts the serving %s to quantity %d of %s', (serving, quantity, portion) => {
  expect(toMealItem({ name: 'Item', serving, kcal: 250 })).toEqual({
    name: 'Item',
    kcal: 250,
    quantity,
    portion,
  });
});
