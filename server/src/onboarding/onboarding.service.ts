import { Injectable } from '@nestjs/common';
import { Database } from '../database/database.js';
import { resolveGoalTerms } from '../goals/goal-rules.js';
import { GoalsRepository } from '../goals/goals.repository.js';
import { ValidationError } from '../http/api-error.js';
import { Clock } from '../time/clock.js';
import { toLocalDate } from '../time/local-date.js';
import { UsersRepository } from '../users/users.repository.js';
import { UsersService } from '../users/users.service.js';
import type { UserRow } from '../users/users.table.js';
import { WeighInsRepository } from '../weigh-ins/weigh-ins.repository.js';
import type { Onboarding, PartialProfile } from './onboarding.dto.js';

@Injectable()
export class OnboardingService {
  constructor(
    private readonly users: UsersService,
    private readonly usersRepository: UsersRepository,
    private readonly goalsRepository: GoalsRepository,
    private readonly weighInsRepository: WeighInsRepository,
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  async validateProfile(authId: string, profile: PartialProfile): Promise<void> {
    const issues = await this.users.findProfileIssues(authId, profile, profile.timeZone);
    if (issues.length > 0) throw new ValidationError(issues);
  }

  /** Creates the user, goal and first weigh-in together. A repeat returns the stored user. */
  async completeOnboarding(authId: string, body: Onboarding): Promise<UserRow> {
    const { weightKg, isMaintenance, targetWeightKg, targetDate, ...profile } = body;
    await this.validateProfile(authId, profile);
    const now = this.clock.now();
    const today = toLocalDate(now, profile.timeZone);
    const goalTerms = resolveGoalTerms(
      { isMaintenance, targetWeightKg, targetDate },
      { currentWeightKg: weightKg, heightCm: profile.heightCm, today },
    );

    return this.database.runInTransaction(async () => {
      const user = await this.usersRepository.insertUser({ ...profile, authId, createdAt: now });
      if (!user) return this.usersRepository.getUserByAuthId(authId);

      await this.goalsRepository.insertGoal({ ...goalTerms, userId: user.id, createdAt: now });
      await this.weighInsRepository.insertWeighIn({
        userId: user.id,
        weightKg,
        takenAt: now,
        timeZone: user.timeZone,
        localDate: today,
        source: 'manual',
      });
      return user;
    });
  }
}
