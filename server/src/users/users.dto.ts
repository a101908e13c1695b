import { z } from 'zod';
import type { AccountRow } from '../auth/auth.table.js';
import { isoWeekdaySchema, localDateSchema, timeZoneSchema } from '../http/field-schemas.js';
import { USERNAME_REASON_CODES } from './username-rules.js';
import { activityEnum, planEnum, sexEnum, type UserRow, weightUnitEnum } from './users.table.js';

export const weightUnitSchema = z.enum(weightUnitEnum.enumValues).meta({ id: 'WeightUnit' });
export const planSchema = z.enum(planEnum.enumValues).meta({ id: 'Plan' });

/** Any text, so that validateUsername can give the exact reason for a refusal. */
export const usernameSchema = z.string().trim();

export const profileSchema = z.object({
  username: usernameSchema,
  sex: z.enum(sexEnum.enumValues).meta({ id: 'Sex' }),
  birthDate: localDateSchema,
  heightCm: z.number().min(100).max(250),
  unit: weightUnitSchema,
  activity: z.enum(activityEnum.enumValues).meta({ id: 'Activity' }),
  timeZone: timeZoneSchema,
});
export type Profile = z.infer<typeof profileSchema>;

const editableFieldsSchema = profileSchema.extend({
  allowanceKcal: z.int().min(0).max(1000),
  allowanceWeekdays: z
    .array(isoWeekdaySchema)
    .max(3)
    .refine((weekdays) => new Set(weekdays).size === weekdays.length, 'Must not repeat a weekday'),
  hasModelConsent: z.boolean(),
});

export const updateUserSchema = editableFieldsSchema.partial().meta({ id: 'UpdateUser' });
export type UpdateUser = z.infer<typeof updateUserSchema>;

export const userSchema = editableFieldsSchema
  .extend({
    id: z.uuid(),
    authId: z.uuid(),
    email: z.string().nullable(),
    phone: z.string().nullable(),
    plan: planSchema,
    createdAt: z.iso.datetime(),
  })
  .meta({ id: 'User' });
export type User = z.infer<typeof userSchema>;

export const usernameCheckSchema = z
  .object({ reasonCode: z.enum(USERNAME_REASON_CODES).nullable() })
  .meta({ id: 'UsernameCheck' });
export type UsernameCheck = z.infer<typeof usernameCheckSchema>;

export function toUser(row: UserRow, { email, phone }: AccountRow): User {
  return { ...row, email, phone, createdAt: row.createdAt.toISOString() };
}
