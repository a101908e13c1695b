import { z } from 'zod';

const baseSchema = z.object({
  tone: z.enum(['positive', 'neutral', 'warning', 'caution']).meta({ id: 'InsightTone' }),
});

const adviceSchema = baseSchema.extend({
  adjustmentKcal: z
    .int()
    .describe('The suggested change of daily intake; negative is less, 0 is no safe change'),
});

export const insightSchema = z
  .discriminatedUnion('code', [
    adviceSchema
      .extend({
        code: z.enum(['rapid_loss']),
        kgPerWeek: z.number(),
        percentPerWeek: z.number().describe('The weekly loss as a percentage of body weight'),
        dayCount: z.int(),
      })
      .meta({ id: 'RapidLossInsight' }),
    adviceSchema
      .extend({
        code: z.enum([
          'intake_above_target',
          'intake_below_target',
          'intake_above_usual',
          'intake_below_usual',
        ]),
        averageKcal: z.int(),
        referenceKcal: z.int().describe('The target or the usual intake, as code says'),
        dayCount: z.int(),
      })
      .meta({ id: 'IntakeInsight' }),
    baseSchema
      .extend({ code: z.enum(['stale_weigh_ins']), dayCount: z.int() })
      .meta({ id: 'StaleWeighInsInsight' }),
    baseSchema
      .extend({ code: z.enum(['resumed_weigh_ins']), gapDays: z.int() })
      .meta({ id: 'ResumedWeighInsInsight' }),
    baseSchema
      .extend({ code: z.enum(['water_spike']), riseKg: z.number(), trendChangeKg: z.number() })
      .meta({ id: 'WaterSpikeInsight' }),
    adviceSchema
      .extend({
        code: z.enum(['pace_slowing', 'pace_reversing']),
        recentKgPerWeek: z.number(),
        earlierKgPerWeek: z.number(),
        dayCount: z.int(),
      })
      .meta({ id: 'PaceInsight' }),
    adviceSchema
      .extend({ code: z.enum(['plateau']), trendKg: z.number(), dayCount: z.int() })
      .meta({ id: 'PlateauInsight' }),
    adviceSchema
      .extend({
        code: z.enum(['outside_range', 'leaving_range']),
        offsetKg: z.number().describe('The trend minus the maintained weight'),
        kgPerWeek: z.number(),
      })
      .meta({ id: 'RangeInsight' }),
    adviceSchema
      .extend({
        code: z.enum(['behind_schedule']),
        targetDate: z.iso.date(),
        delayDays: z.int().nullable().describe('Null when there is no goal date'),
        restoresTargetDate: z.boolean().describe('False when the safety limits prevent it'),
        achievableDate: z.iso.date().nullable().describe('The goal date with adjustmentKcal'),
      })
      .meta({ id: 'BehindScheduleInsight' }),
    adviceSchema
      .extend({ code: z.enum(['not_on_track']), kgPerWeek: z.number() })
      .meta({ id: 'NotOnTrackInsight' }),
    baseSchema
      .extend({
        code: z.enum(['weekend_pattern']),
        weekendKcal: z.int(),
        weekdayKcal: z.int(),
        differenceKcal: z.int(),
        allowanceKcal: z.int().describe('The suggested allowance for Saturday and Sunday'),
      })
      .meta({ id: 'WeekendPatternInsight' }),
    baseSchema
      .extend({
        code: z.enum(['steady_progress', 'uneven_progress']),
        changeKg: z.number(),
        dayCount: z.int(),
      })
      .meta({ id: 'SteadyProgressInsight' }),
    baseSchema
      .extend({ code: z.enum(['holding_steady']), dayCount: z.int() })
      .meta({ id: 'HoldingSteadyInsight' }),
  ])
  .meta({ id: 'Insight', description: 'Rates and changes are signed: negative is a loss' });
export type Insight = z.infer<typeof insightSchema>;
