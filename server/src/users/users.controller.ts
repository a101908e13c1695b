import { Body, Controller, Get, HttpStatus, Param, Patch } from '@nestjs/common';
import { AllowBeforeOnboarding, CurrentPrincipal, CurrentUser } from '../auth/access.decorator.js';
import type { Principal } from '../auth/principal.js';
import { RespondsWith } from '../http/responds-with.decorator.js';
import {
  toUser,
  type UpdateUser,
  updateUserSchema,
  type User,
  type UsernameCheck,
  usernameCheckSchema,
  usernameSchema,
  userSchema,
} from './users.dto.js';
import { UsersService } from './users.service.js';
import type { UserRow } from './users.table.js';

@Controller()
export class UsersController {
  constructor(private readonly users: UsersService) {}

  @Get('me')
  @RespondsWith(HttpStatus.OK, userSchema)
  getUser(@CurrentUser() user: UserRow, @CurrentPrincipal() { account }: Principal): User {
    return toUser(user, account);
  }

  @Patch('me')
  @RespondsWith(HttpStatus.OK, userSchema)
  async updateUser(
    @CurrentUser() user: UserRow,
    @CurrentPrincipal() { account }: Principal,
    @Body({ schema: updateUserSchema }) changes: UpdateUser,
  ): Promise<User> {
    return toUser(await this.users.updateUser(user, changes), account);
  }

  @Get('usernames/:username')
  @AllowBeforeOnboarding()
  @RespondsWith(HttpStatus.OK, usernameCheckSchema)
  async checkUsername(
    @CurrentPrincipal() { account }: Principal,
    @Param('username', { schema: usernameSchema }) username: string,
  ): Promise<UsernameCheck> {
    return { reasonCode: await this.users.checkUsername(account.id, username) };
  }
}
