import { z } from 'zod';
import { weightUnitSchema } from '../users/users.dto.js';
import { DATE_ORDERS } from './reader/parse-date.js';

export const MAX_FILE_LENGTH = 10 * 1024 * 1024;

const dateOrderSchema = z.enum(DATE_ORDERS).meta({ id: 'DateOrder' });

export const importRequestSchema = z
  .object({
    fileContent: z.string().max(MAX_FILE_LENGTH, 'Must be at most 10 MB'),
    unit: weightUnitSchema.optional(),
    dateOrder: dateOrderSchema.optional(),
    dryRun: z.boolean().optional().describe('Returns the summary and stores nothing'),
  })
  .meta({
    id: 'ImportRequest',
    description: 'unit and dateOrder apply only where the file leaves them ambiguous',
  });
export type ImportRequest = z.infer<typeof importRequestSchema>;

const unitQuestionSchema = z
  .object({ lineNumber: z.int(), amount: z.number() })
  .meta({ id: 'UnitQuestion' });
export type UnitQuestion = z.infer<typeof unitQuestionSchema>;

const dateOrderQuestionSchema = z
  .object({
    lineNumber: z.int(),
    dateText: z.string(),
    options: z.array(z.object({ dateOrder: dateOrderSchema, date: z.iso.date() })),
  })
  .meta({ id: 'DateOrderQuestion' });
export type DateOrderQuestion = z.infer<typeof dateOrderQuestionSchema>;

const skipReasonSchema = z
  .enum([
    'no_value',
    'invalid_date',
    'invalid_value',
    'extra_cells',
    'excluded',
    'weight_out_of_range',
    'energy_out_of_range',
    'future_date',
    'requires_pro',
    'duplicate_weigh_in',
    'day_has_meals',
  ])
  .meta({ id: 'SkipReason' });
export type SkipReason = z.infer<typeof skipReasonSchema>;

const skippedRowGroupSchema = z
  .object({
    reason: skipReasonSchema,
    count: z.int(),
    examples: z.array(z.object({ lineNumber: z.int(), text: z.string() })),
  })
  .meta({ id: 'SkippedRowGroup' });
export type SkippedRowGroup = z.infer<typeof skippedRowGroupSchema>;

const importPointSchema = z
  .object({ date: z.iso.date(), value: z.number() })
  .meta({ id: 'ImportPoint' });
export type ImportPoint = z.infer<typeof importPointSchema>;

export const importSummarySchema = z
  .object({
    unitQuestion: unitQuestionSchema.nullable(),
    dateOrderQuestion: dateOrderQuestionSchema.nullable(),
    weighInCount: z.int(),
    intakeDayCount: z.int(),
    firstDate: z.iso.date().nullable(),
    lastDate: z.iso.date().nullable(),
    weightKgPoints: z.array(importPointSchema),
    intakeKcalPoints: z.array(importPointSchema),
    skippedRows: z.array(skippedRowGroupSchema),
  })
  .meta({
    id: 'ImportSummary',
    description:
      'Describes the new records; the points are a sample for a chart. A dry run with an open question has no records.',
  });
export type ImportSummary = z.infer<typeof importSummarySchema>;
