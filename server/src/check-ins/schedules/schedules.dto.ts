import { z } from 'zod';
import { codeSchema } from '../../auth/auth.dto.js';
import { isoWeekdaySchema } from '../../http/field-schemas.js';
import { createPageSchema } from '../../http/pagination.js';
import { phoneNumberSchema } from '../../telephony/phone-number.js';
import { checkInChannelEnum, type CheckInScheduleRow } from '../check-ins.table.js';

const MAX_TIMES_PER_DAY = 4;

const channelSchema = z.enum(checkInChannelEnum.enumValues).meta({ id: 'CheckInChannel' });
const timeOfDaySchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Must be a time as HH:mm');

export const saveScheduleSchema = z
  .object({
    channel: channelSchema,
    phone: phoneNumberSchema,
    times: z.array(timeOfDaySchema).min(1).max(MAX_TIMES_PER_DAY),
    days: z.array(isoWeekdaySchema).min(1).max(7),
    active: z.boolean().default(true),
  })
  .meta({
    id: 'SaveCheckInSchedule',
    description: "Creates or replaces the member's one schedule. times are local.",
  });
export type SaveSchedule = z.infer<typeof saveScheduleSchema>;

export const verifyPhoneSchema = z.object({ code: codeSchema });
export type VerifyPhone = z.infer<typeof verifyPhoneSchema>;

export const scheduleSchema = z
  .object({
    id: z.uuid(),
    channel: channelSchema,
    phone: z.string(),
    times: z.array(z.string()),
    days: z.array(isoWeekdaySchema),
    active: z.boolean(),
    isVerified: z.boolean(),
    isOptedOut: z.boolean(),
    senderPhone: z.string().describe('The number that sends check-ins and receives START'),
    lastSentAt: z.iso.datetime().nullable(),
    nextDueAt: z.iso.datetime().nullable().describe('Null while nothing is sent'),
  })
  .meta({ id: 'CheckInSchedule' });
export type Schedule = z.infer<typeof scheduleSchema>;

export const schedulePageSchema = createPageSchema('CheckInSchedulePage', scheduleSchema);

export type StoredSchedule = CheckInScheduleRow & { isOptedOut: boolean };
