export type WeightUnit = 'kg' | 'lb';

export const POUNDS_PER_STONE = 14;
const KG_PER_POUND = 0.453_592_37;

export function toKilograms(value: number, unit: WeightUnit): number {
  return unit === 'lb' ? value * KG_PER_POUND : value;
}

export function fromKilograms(weightKg: number, unit: WeightUnit): number {
  return unit === 'lb' ? weightKg / KG_PER_POUND : weightKg;
}
