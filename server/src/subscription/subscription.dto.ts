import { z } from 'zod';
import { createTextSchema } from '../http/field-schemas.js';
import { planSchema } from '../users/users.dto.js';

export const redeemReceiptSchema = z
  .object({ receipt: createTextSchema(20_000) })
  .meta({ id: 'RedeemReceipt' });
export type RedeemReceipt = z.infer<typeof redeemReceiptSchema>;

export const subscriptionSchema = z
  .object({
    plan: planSchema,
    expiresAt: z.iso.datetime().nullable().describe('The end of the paid period, if there is one'),
  })
  .meta({ id: 'Subscription' });
export type Subscription = z.infer<typeof subscriptionSchema>;
export type Plan = Subscription['plan'];
