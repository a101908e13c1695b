import { Controller, Get, HttpStatus, Inject } from '@nestjs/common';
import { z } from 'zod';
import { Public } from '../auth/access.decorator.js';
import { CONFIG, type Config } from '../config/config.js';
import { RespondsWith } from '../http/responds-with.decorator.js';

const capabilitiesSchema = z
  .object({ hasTelephony: z.boolean(), hasLanguageModel: z.boolean() })
  .meta({ id: 'Capabilities' });

/** Tells the app which optional integrations the operator has configured. */
@Controller('capabilities')
export class CapabilitiesController {
  constructor(@Inject(CONFIG) private readonly config: Config) {}

  @Get()
  @Public()
  @RespondsWith(HttpStatus.OK, capabilitiesSchema)
  getCapabilities(): z.infer<typeof capabilitiesSchema> {
    return {
      hasTelephony: this.config.TELEPHONY_BASE_URL !== undefined,
      hasLanguageModel: this.config.AI_BASE_URL !== undefined,
    };
  }
}
