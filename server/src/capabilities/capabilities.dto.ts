import { z } from 'zod';
import type { Config } from '../config/config.js';

export const capabilitiesSchema = z
  .object({ hasTelephony: z.boolean(), hasLanguageModel: z.boolean() })
  .meta({ id: 'Capabilities' });
export type Capabilities = z.infer<typeof capabilitiesSchema>;

export function toCapabilities(config: Config): Capabilities {
  return {
    hasTelephony: config.TELEPHONY_BASE_URL !== undefined,
    hasLanguageModel: config.AI_BASE_URL !== undefined,
  };
}
