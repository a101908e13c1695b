import { z } from 'zod';

export const quotaSchema = z
  .object({
    weekStart: z.iso.date(),
    used: z.int(),
    limit: z.int().nullable().describe('Null for Pro accounts, which have no limit'),
    resetsAt: z.iso.datetime(),
    chargedLogIds: z
      .array(z.uuid())
      .describe('The logs that used counts, so that a client does not count a queued log twice'),
  })
  .meta({ id: 'Quota' });
export type Quota = z.infer<typeof quotaSchema>;
