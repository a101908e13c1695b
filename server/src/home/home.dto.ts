import { z } from 'zod';
import { capabilitiesSchema } from '../capabilities/capabilities.dto.js';
import { daySummarySchema } from '../days/days.dto.js';
import { forecastSchema } from '../forecast/forecast.dto.js';
import { insightSchema } from '../forecast/insights.dto.js';
import { currentGoalSchema } from '../goals/goals.dto.js';
import { mealSchema } from '../meals/meals.dto.js';
import { quotaSchema } from '../quota/quota.dto.js';
import { userSchema } from '../users/users.dto.js';
import { expectedRangeSchema } from '../weigh-ins/expected-range.js';
import { weighInSchema } from '../weigh-ins/weigh-ins.dto.js';

const adherenceSchema = z
  .object({
    score: z.number(),
    loggedDayCount: z.int().describe('Days with a meal, of the last 7'),
    judgedDayCount: z.int().describe('Those days, except today while it is under its target'),
    onTargetDayCount: z.int().describe('Judged days within 10% of their target'),
  })
  .meta({ id: 'Adherence' });

export const homeSchema = z
  .object({
    user: userSchema,
    capabilities: capabilitiesSchema,
    goal: currentGoalSchema,
    forecast: forecastSchema.nullable().describe('Null before two accepted weigh-ins'),
    trendKg: z.number().nullable().describe('Null without an accepted weigh-in'),
    insight: insightSchema.nullable(),
    adherence: adherenceSchema,
    today: daySummarySchema,
    quota: quotaSchema,
    latestWeighIn: weighInSchema.nullable(),
    expectedRange: expectedRangeSchema.nullable(),
    draftMeals: z.array(mealSchema),
    pendingReviewCount: z.int(),
  })
  .meta({ id: 'Home' });
export type Home = z.infer<typeof homeSchema>;

export type HomeContent = Omit<Home, 'user' | 'capabilities'>;

/** The part of Home that is cached. Every charge to the quota also changes users.inputVersion. */
export const progressSchema = homeSchema.omit({
  user: true,
  capabilities: true,
  expectedRange: true,
});
export type Progress = z.infer<typeof progressSchema>;
