import { z } from 'zod';
import { createTextSchema, idSchema, instantSchema } from '../http/field-schemas.js';
import { createPageSchema } from '../http/pagination.js';
import type { RestaurantAlertRow } from './restaurant-alerts.table.js';

export const createRestaurantAlertSchema = z
  .object({
    id: idSchema,
    placeId: createTextSchema(100),
    chainId: createTextSchema(100).nullish(),
    firedAt: instantSchema,
  })
  .meta({ id: 'CreateRestaurantAlert' });
export type CreateRestaurantAlert = z.infer<typeof createRestaurantAlertSchema>;

export const restaurantAlertSchema = z
  .object({
    id: z.uuid(),
    placeId: z.string(),
    chainId: z.string().nullable(),
    firedAt: z.iso.datetime(),
  })
  .meta({ id: 'RestaurantAlert' });
export type RestaurantAlert = z.infer<typeof restaurantAlertSchema>;

export const restaurantAlertPageSchema = createPageSchema(
  'RestaurantAlertPage',
  restaurantAlertSchema,
);

export function toRestaurantAlert(row: RestaurantAlertRow): RestaurantAlert {
  return { ...row, firedAt: row.firedAt.toISOString() };
}
