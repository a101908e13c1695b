import { z } from 'zod';
import {
  Activity,
  Sex,
  type UpdateUser,
  type User,
  WeightUnit,
} from '@/api/generated/client.schemas';
import { CompleteOnboardingBody } from '@/api/generated/zod';
import { convertToCm, convertToFeetAndInches, parseDecimal, roundTo } from '@/lib/units';
import { i18n } from '@/locales/i18n';

/** Height is typed in cm by kg members, and in feet and inches by lb members. */
export interface HeightText {
  cm: string;
  feet: string;
  inches: string;
}

/** The form values that the profile fields read and write. */
export interface ProfileValues {
  username: string;
  sex: Sex | null;
  birthDate: string;
  unit: WeightUnit;
  heightCm: HeightText;
  activity: Activity;
}

type Profile = Required<Pick<UpdateUser, keyof ProfileValues>>;

/** Returns NaN when the text for unit is not a number. */
export function parseHeightCm({ cm, feet, inches }: HeightText, unit: WeightUnit): number {
  return unit === 'kg'
    ? parseDecimal(cm)
    : convertToCm(parseDecimal(feet), parseDecimal(inches || '0'));
}

export function toHeightText(heightCm: number): HeightText {
  if (Number.isNaN(heightCm)) return { cm: '', feet: '', inches: '' };
  const { feet, inches } = convertToFeetAndInches(heightCm);
  return { cm: String(roundTo(heightCm, 1)), feet: String(feet), inches: String(inches) };
}

export function toProfileValues({
  username,
  sex,
  birthDate,
  unit,
  heightCm,
  activity,
}: User): ProfileValues {
  return { username, sex, birthDate, unit, heightCm: toHeightText(heightCm), activity };
}

/** The server applies the username and age rules. */
export function createProfileSchema(unit: WeightUnit): z.ZodType<Profile, ProfileValues> {
  return z.object({
    username: z.string().trim(),
    sex: z
      .enum(Sex)
      .nullable()
      .pipe(z.enum(Sex, i18n.t('profile.issues.sexRequired'))),
    birthDate: z.iso.date(i18n.t('profile.issues.birthDateRequired')),
    unit: z.enum(WeightUnit),
    heightCm: z
      .custom<HeightText>()
      .transform((heightText) => parseHeightCm(heightText, unit))
      .refine(
        (heightCm) => CompleteOnboardingBody.shape.heightCm.safeParse(heightCm).success,
        i18n.t(`profile.issues.heightRange.${unit}`),
      ),
    activity: z.enum(Activity),
  });
}
