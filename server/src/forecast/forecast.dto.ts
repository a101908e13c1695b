import { z } from 'zod';
import { intakeTargetSchema } from '../targets/targets.dto.js';
import { insightSchema } from './insights.dto.js';

const statusSchema = z
  .enum(['reached', 'not_on_track', 'behind_schedule', 'on_track', 'in_range', 'out_of_range'])
  .meta({ id: 'ForecastStatus' });
export type ForecastStatus = z.infer<typeof statusSchema>;

const stageSchema = z
  .enum([
    'starting_out',
    'building_momentum',
    'behind',
    'not_on_track',
    'goal_reached',
    'maintaining',
  ])
  .meta({ id: 'ForecastStage' });
export type ForecastStage = z.infer<typeof stageSchema>;

const probabilityHorizonSchema = z
  .object({ type: z.enum(['target_date', 'one_year', 'twelve_weeks']), date: z.iso.date() })
  .meta({ id: 'ProbabilityHorizon' });
export type ProbabilityHorizon = z.infer<typeof probabilityHorizonSchema>;

const linePointSchema = z.object({ date: z.iso.date(), kg: z.number() }).meta({ id: 'LinePoint' });

export const forecastPointSchema = linePointSchema
  .extend({ lowKg: z.number(), highKg: z.number() })
  .meta({ id: 'ForecastPoint' });
export type ForecastPoint = z.infer<typeof forecastPointSchema>;

const historyPointSchema = z
  .object({
    date: z.iso.date(),
    trendKg: z.number(),
    weightKg: z.number().nullable().describe("The mean of the day's accepted weigh-ins"),
  })
  .meta({ id: 'HistoryPoint' });
export type HistoryPoint = z.infer<typeof historyPointSchema>;

const figuresSchema = z.object({
  status: statusSchema,
  stage: stageSchema,
  isProvisional: z.boolean().describe('True under 14 days of weigh-ins'),
  needsAnotherDay: z.boolean().describe('True when the line is flat because it rests on one day'),
  tdeeKcal: z.int(),
  trendKg: z.number(),
  trendKgPerWeek: z.number(),
  goalDate: z.iso
    .date()
    .nullable()
    .describe('Null when not on track or maintaining; for a reached goal, the day it was reached'),
  successProbability: z.number(),
  probabilityHorizon: probabilityHorizonSchema,
  points: z
    .array(forecastPointSchema)
    .describe('From the last weigh-in to 12 weeks ahead, or to 2 weeks past a later goalDate'),
});
export type ForecastFigures = z.infer<typeof figuresSchema>;

export const forecastSchema = figuresSchema
  .extend({
    computedAt: z.iso.datetime(),
    adherence: z.number(),
    history: z.array(historyPointSchema).describe('Oldest first. A gap of over 60 days has none.'),
  })
  .meta({ id: 'Forecast' });
export type Forecast = z.infer<typeof forecastSchema>;

const goalDateRangeSchema = z
  .object({ earliestDate: z.iso.date(), latestDate: z.iso.date() })
  .meta({ id: 'GoalDateRange' });
export type GoalDateRange = z.infer<typeof goalDateRangeSchema>;

const milestoneSchema = z
  .object({
    percent: z.int().describe('The share of the way from the start weight to the target'),
    weightKg: z.number(),
    isReached: z.boolean(),
    date: z.iso.date().nullable().describe('When it was reached or is expected'),
  })
  .meta({ id: 'Milestone' });
export type Milestone = z.infer<typeof milestoneSchema>;

const scenarioSchema = figuresSchema
  .pick({ status: true, trendKgPerWeek: true, goalDate: true, successProbability: true })
  .extend({
    offsetKcal: z.int().describe('The change from the recent daily intake'),
    intakeKcal: z.int(),
    points: z.array(linePointSchema).describe('The vertices of the line'),
  })
  .meta({ id: 'Scenario' });
export type Scenario = z.infer<typeof scenarioSchema>;

const typicalMissSchema = z
  .object({ horizonDays: z.int(), missKg: z.number(), forecastCount: z.int() })
  .meta({ id: 'TypicalMiss', description: "The mean absolute error of the member's snapshots" });
export type TypicalMiss = z.infer<typeof typicalMissSchema>;

const basisSchema = z
  .object({
    tdeeKcal: z.int(),
    isTdeeLearned: z.boolean().describe('False while tdeeKcal comes from the formula'),
    completeDayCount: z.int().describe('Complete days among the last 21; learning needs 7'),
    recentIntakeKcal: z.int(),
    recentCompleteDayCount: z.int().describe('At 0, recentIntakeKcal rests on weigh-ins alone'),
    typicalMiss: typicalMissSchema.nullable(),
  })
  .meta({ id: 'ForecastBasis' });

export const forecastDetailSchema = z
  .object({
    forecast: forecastSchema.nullable().describe('With the whole history, thinned before a year'),
    basis: basisSchema.nullable(),
    goalDateRange: goalDateRangeSchema.nullable(),
    milestones: z.array(milestoneSchema),
    scenarios: z.array(scenarioSchema).describe('By ascending offsetKcal; unsafe ones are omitted'),
    insights: z.array(insightSchema).describe('The most important first'),
    targets: z.array(intakeTargetSchema).describe('Newest first; the first applies today'),
  })
  .meta({ id: 'ForecastDetail' });
export type ForecastDetail = z.infer<typeof forecastDetailSchema>;
