import { Controller, Get, HttpStatus, Inject, SerializeOptions } from '@nestjs/common';
import { CurrentPrincipal, CurrentUser } from '../auth/access.decorator.js';
import type { Principal } from '../auth/principal.js';
import { toCapabilities } from '../capabilities/capabilities.dto.js';
import { CONFIG, type Config } from '../config/config.js';
import { RespondsWith } from '../http/responds-with.decorator.js';
import { toUser, userSchema } from '../users/users.dto.js';
import type { UserRow } from '../users/users.table.js';
import { type Home, homeSchema } from './home.dto.js';
import { HomeService } from './home.service.js';

@Controller('home')
export class HomeController {
  constructor(
    private readonly home: HomeService,
    @Inject(CONFIG) private readonly config: Config,
  ) {}

  /** Each part is already validated, the cached one when it is stored, so the serializer is off. */
  @Get()
  @SerializeOptions({ schema: undefined })
  @RespondsWith(HttpStatus.OK, homeSchema)
  async getHome(
    @CurrentUser() user: UserRow,
    @CurrentPrincipal() { account }: Principal,
  ): Promise<Home> {
    return {
      ...(await this.home.getHome(user)),
      user: userSchema.parse(toUser(user, account)),
      capabilities: toCapabilities(this.config),
    };
  }
}
