import { z } from 'zod';
import { idSchema, instantSchema, timeZoneSchema, weightKgSchema } from '../http/field-schemas.js';
import { createPageSchema } from '../http/pagination.js';
import { type WeighInRow, weighInSourceEnum, weighInStatusEnum } from './weigh-ins.table.js';

export const createWeighInSchema = z
  .object({
    id: idSchema,
    weightKg: weightKgSchema,
    takenAt: instantSchema,
    timeZone: timeZoneSchema.optional().describe("Defaults to the member's time zone"),
  })
  .meta({ id: 'CreateWeighIn' });
export type CreateWeighIn = z.infer<typeof createWeighInSchema>;

export const updateWeighInSchema = createWeighInSchema
  .pick({ weightKg: true, takenAt: true })
  .extend({ status: z.enum(['accepted', 'ignored']).describe('Decides a flagged weigh-in') })
  .partial()
  .meta({ id: 'UpdateWeighIn' });
export type UpdateWeighIn = z.infer<typeof updateWeighInSchema>;

export const weighInSchema = z
  .object({
    id: z.uuid(),
    weightKg: z.number(),
    takenAt: z.iso.datetime(),
    timeZone: z.string(),
    localDate: z.iso.date(),
    source: z.enum(weighInSourceEnum.enumValues).meta({ id: 'WeighInSource' }),
    status: z.enum(weighInStatusEnum.enumValues).meta({ id: 'WeighInStatus' }),
    externalId: z.string().nullable(),
    sourceApp: z.string().nullable(),
  })
  .meta({ id: 'WeighIn' });
export type WeighIn = z.infer<typeof weighInSchema>;

export const weighInPageSchema = createPageSchema('WeighInPage', weighInSchema);

export function toWeighIn(row: WeighInRow): WeighIn {
  return { ...row, takenAt: row.takenAt.toISOString() };
}
