import { Body, Controller, HttpStatus, Post } from '@nestjs/common';
import { AllowBeforeOnboarding, CurrentPrincipal } from '../auth/access.decorator.js';
import type { Principal } from '../auth/principal.js';
import { RespondsWith } from '../http/responds-with.decorator.js';
import { toUser, type User, userSchema } from '../users/users.dto.js';
import {
  type Onboarding,
  onboardingSchema,
  type PartialProfile,
  partialProfileSchema,
} from './onboarding.dto.js';
import { OnboardingService } from './onboarding.service.js';

@Controller('onboarding')
export class OnboardingController {
  constructor(private readonly onboarding: OnboardingService) {}

  @Post()
  @AllowBeforeOnboarding()
  @RespondsWith(HttpStatus.CREATED, userSchema)
  async completeOnboarding(
    @CurrentPrincipal() { account }: Principal,
    @Body({ schema: onboardingSchema }) body: Onboarding,
  ): Promise<User> {
    return toUser(await this.onboarding.completeOnboarding(account.id, body), account);
  }

  /** Lets a form step report a refusal before the last step. It stores nothing. */
  @Post('validation')
  @AllowBeforeOnboarding()
  @RespondsWith(HttpStatus.NO_CONTENT)
  validateProfile(
    @CurrentPrincipal() { account }: Principal,
    @Body({ schema: partialProfileSchema }) profile: PartialProfile,
  ): Promise<void> {
    return this.onboarding.validateProfile(account.id, profile);
  }
}
