import { getLocales } from 'expo-localization';
import type { WeightUnit } from '@/api/generated/client.schemas';

export function getRegionalWeightUnit(): WeightUnit {
  return getLocales()[0].regionCode === 'US' ? 'lb' : 'kg';
}
