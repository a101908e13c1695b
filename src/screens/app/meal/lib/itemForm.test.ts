import { buildFoodItem } from '../../../../../test/support/meals';
import { createItemFormSchema, createManualItem, toItemFormValues } from './itemForm';

function parseFields(values) {
  return createItemFormSchema().safeParse({ ...toItemFormValues(buildFoodItem()), ...values });
}

describe('createItemFormSchema', () => {
  it.each([
    ['quantity', '1,5', 1.5],
    ['quantity', '0,125', 0.125],
    ['kcal', ' 650 ', 650],
    ['kcal', '1,200', 1200],
    ['kcal', '1.200', 1200],
    ['fatG', '', null],
  ])('reads %s "%s" as %p', (key, text, expectedAmount) => {
    expect(parseFields({ [key]: text }).data[key]).toBe(expectedAmount);
  });

  it.each([
    ['quantity', '0', 'Enter an amount above 0'],
    ['quantity', '', 'Enter an amount above 0'],
    ['quantity', '1,250', 'Write a plain number, like 1250 or 1.25'],
    ['kcal', '-5', 'Write a plain number, like 1250 or 1.25'],
    ['kcal', '20001', 'Enter 20,000 or less'],
  ])('refuses %s "%s"', (key, text, message) => {
    expect(parseFields({ [key]: text }).error.issues).toMatchObject([{ path: [key], message }]);
  });

  it('requires a name or kcal', () => {
    expect(parseFields({ name: ' ', kcal: '' }).error.issues).toMatchObject([{ path: ['kcal'] }]);
  });
});

describe('createManualItem', () => {
  it.each(['650', '650 kcal', '650cals', '650 Calories'])('reads "%s" as kcal', (query) => {
    expect(createManualItem(query)).toMatchObject({ name: '', kcal: 650 });
  });

  it('uses other text as the name', () => {
    expect(createManualItem('7 layer dip')).toMatchObject({ name: '7 layer dip', kcal: null });
  });
});
