import { describe, expect, it } from 'vitest';
import { parseReply } from './parse-reply.js';

const KILOGRAM_MEMBER = { unit: 'kg', lastWeightKg: 73 };
const POUND_MEMBER = { unit: 'lb', lastWeightKg: 73 };

describe('parseReply', () => {
  it.each([
    ['72.4', 72.4, 'kg'],
    ['72,4', 72.4, 'kg'],
    ['93,5', 93.5, 'kg'],
    [' 72.45KG. ', 72.45, 'kg'],
    ['72.4 👍', 72.4, 'kg'],
    ['72. 4', 72.4, 'kg'],
    ['160 lb', 160, 'lb'],
    ['160.2lbs today', 160.2, 'lb'],
    ['11 st 4', 158, 'lb'],
    ['11st4lb', 158, 'lb'],
    ['Weight: 72', 72, 'kg'],
    ['Good morning! I’m 72.4', 72.4, 'kg'],
    ['I weighed in at 72.4 this morning', 72.4, 'kg'],
    ['seventy two point four', 72.4, 'kg'],
    ['72 and a half kilos', 72.5, 'kg'],
    ['72*4', 72.4, 'kg'],
  ])('reads "%s" as the weight %d %s', (text, value, unit) => {
    expect(parseReply(text, KILOGRAM_MEMBER)).toMatchObject({
      weight: { value, unit },
      remainingText: '',
    });
  });

  it("reads a bare number in the member's unit", () => {
    expect(parseReply('160', POUND_MEMBER).weight.weightKg).toBeCloseTo(72.575, 3);
  });

  it.each([
    'oatmeal and coffee',
    '2 eggs',
    'eggs, 2',
    '30 almonds',
    '72 g oats',
    'rice 72.5g',
    '1 lb steak',
    '0,5 kg yogurt',
    '650 kcal',
    '72% dark chocolate',
    'toast at 7:30',
    'cake on the 21st',
  ])('finds no weight in "%s"', (text) => {
    expect(parseReply(text, KILOGRAM_MEMBER)).toEqual({ remainingText: text });
  });

  it.each([
    ['72.4, oatmeal and coffee', 'oatmeal and coffee'],
    ['72,4 oatmeal and coffee', 'oatmeal and coffee'],
    ['72.4 2 eggs', '2 eggs'],
    ['72.4,2 eggs', '2 eggs'],
    ['72.4\r\n2 eggs\ntoast', '2 eggs, toast'],
    ['2 eggs and toast. Weight 72.4', '2 eggs and toast'],
    ['I weigh 72.4 kg and had 100 g oats', 'had 100 g oats'],
  ])('separates the weight and the meal in %j', (text, remainingText) => {
    expect(parseReply(text, KILOGRAM_MEMBER)).toMatchObject({
      weight: { value: 72.4 },
      remainingText,
    });
  });

  it('reads an integer beside a food as a weight when it is near the last weight', () => {
    expect(parseReply('160 oatmeal', POUND_MEMBER)).toMatchObject({
      weight: { value: 160 },
      remainingText: 'oatmeal',
    });
  });

  it.each([
    ['724', 'out_of_range'],
    ['7.24', 'out_of_range'],
    ['72.4 or 72.6', 'ambiguous'],
  ])('reports "%s" as %s', (text, weightIssue) => {
    expect(parseReply(text, KILOGRAM_MEMBER)).toEqual({ weightIssue, remainingText: '' });
  });
});
