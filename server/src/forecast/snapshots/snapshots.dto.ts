import { z } from 'zod';
import { localDateSchema } from '../../http/field-schemas.js';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';
import { forecastPointSchema, forecastSchema } from '../forecast.dto.js';

export const snapshotQuerySchema = pageQuerySchema.extend({
  cursor: localDateSchema.optional().describe('Lists the snapshots before this date'),
});
export type SnapshotQuery = z.infer<typeof snapshotQuerySchema>;

const snapshotPointSchema = forecastPointSchema
  .extend({
    horizonDays: z.int(),
    actualKg: z.number().nullable().describe('The daily weight on date, once it is known'),
    missKg: z.number().nullable().describe('actualKg minus kg'),
  })
  .meta({ id: 'SnapshotPoint' });

const snapshotSchema = forecastSchema
  .pick({
    computedAt: true,
    tdeeKcal: true,
    trendKg: true,
    trendKgPerWeek: true,
    goalDate: true,
    successProbability: true,
    adherence: true,
  })
  .extend({
    id: z.uuid(),
    localDate: z.iso.date(),
    points: z.array(snapshotPointSchema).describe('7, 28 and 84 days after localDate'),
  })
  .meta({ id: 'ForecastSnapshot' });
export type Snapshot = z.infer<typeof snapshotSchema>;

export const snapshotPageSchema = createPageSchema('ForecastSnapshotPage', snapshotSchema);
