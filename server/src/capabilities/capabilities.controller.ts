import { Controller, Get, HttpStatus, Inject } from '@nestjs/common';
import { Public } from '../auth/access.decorator.js';
import { CONFIG, type Config } from '../config/config.js';
import { RespondsWith } from '../http/responds-with.decorator.js';
import { type Capabilities, capabilitiesSchema, toCapabilities } from './capabilities.dto.js';

/** Tells the app which optional integrations the operator has configured. */
@Controller('capabilities')
export class CapabilitiesController {
  constructor(@Inject(CONFIG) private readonly config: Config) {}

  @Get()
  @Public()
  @RespondsWith(HttpStatus.OK, capabilitiesSchema)
  getCapabilities(): Capabilities {
    return toCapabilities(this.config);
  }
}
