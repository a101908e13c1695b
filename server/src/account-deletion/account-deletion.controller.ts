import { Controller, Delete, HttpStatus } from '@nestjs/common';
import { AllowBeforeOnboarding, CurrentPrincipal } from '../auth/access.decorator.js';
import type { Principal } from '../auth/principal.js';
import { RespondsWith } from '../http/responds-with.decorator.js';
import { AccountDeletionService } from './account-deletion.service.js';

@Controller('me')
export class AccountDeletionController {
  constructor(private readonly accountDeletion: AccountDeletionService) {}

  @Delete()
  @AllowBeforeOnboarding()
  @RespondsWith(HttpStatus.NO_CONTENT)
  deleteAccount(@CurrentPrincipal() principal: Principal): Promise<void> {
    return this.accountDeletion.deleteAccount(principal);
  }
}
