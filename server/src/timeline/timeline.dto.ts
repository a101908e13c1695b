import { z } from 'zod';
import { daySummarySchema } from '../days/days.dto.js';
import { localDateSchema } from '../http/field-schemas.js';
import { createPageSchema } from '../http/pagination.js';
import { mealSchema } from '../meals/meals.dto.js';
import { weighInSchema } from '../weigh-ins/weigh-ins.dto.js';

const cursorSchema = localDateSchema.optional().describe("The previous page's nextCursor");

export const timelineDayQuerySchema = z.object({
  cursor: cursorSchema,
  limit: z.coerce.number().int().min(1).max(60).default(14),
});
export type TimelineQuery = z.infer<typeof timelineDayQuerySchema>;

export const timelineWeekQuerySchema = z.object({
  cursor: cursorSchema,
  limit: z.coerce.number().int().min(1).max(26).default(4),
});

const timelineDaySchema = daySummarySchema
  .extend({
    weighIns: z.array(weighInSchema).describe('Newest first; without ignored ones'),
    meals: z.array(mealSchema).describe('Newest first; with drafts'),
  })
  .meta({ id: 'TimelineDay' });
export type TimelineDay = z.infer<typeof timelineDaySchema>;

const timelineWeekSchema = z
  .object({
    weekStart: z.iso.date(),
    averageWeightKg: z.number().nullable().describe('The mean of the daily weights'),
    weightChangeKg: z.number().nullable().describe("From the previous week's averageWeightKg"),
    averageIntakeKcal: z.number().nullable().describe('The mean of the complete days'),
    completeDayCount: z.int(),
    adherence: z.number().describe('Of the 7 days up to Sunday, or up to today in this week'),
    days: z.array(daySummarySchema).describe('Monday to Sunday'),
  })
  .meta({ id: 'TimelineWeek' });
export type TimelineWeek = z.infer<typeof timelineWeekSchema>;

export const timelineDayPageSchema = createPageSchema('TimelineDayPage', timelineDaySchema);
export const timelineWeekPageSchema = createPageSchema('TimelineWeekPage', timelineWeekSchema);
