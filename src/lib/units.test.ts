import {
  computeDisplayedChangeKg,
  convertToCm,
  convertToFeetAndInches,
  convertToKg,
  parseDecimal,
} from './units';

it.each(['93.5', '93,5', ' 93.50 '])('parseDecimal reads "%s" as 93.5', (text) => {
  expect(parseDecimal(text)).toBe(93.5);
});

it.each(['', '9 3', '1,234.5', '1e2', '-80'])('parseDecimal refuses "%s"', (text) => {
  expect(parseDecimal(text)).toBeNaN();
});

it('converts pounds to kg with three decimals', () => {
  expect(convertToKg(151, 'lb')).toBe(68.492);
});

it('measures 6.4 kg from a goal of 84 to a trend that is displayed as 90.4', () => {
  expect(computeDisplayedChangeKg(84, 90.35, 'kg')).toBe(6.4);
});

it('converts feet and inches to cm', () => {
  expect(convertToCm(5, 10)).toBe(177.8);
});

it('carries inches that round to 12 into feet', () => {
  expect(convertToFeetAndInches(182.85)).toEqual({ feet: 6, inches: 0 });
});
