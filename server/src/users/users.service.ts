import { Injectable } from '@nestjs/common';
import { type Issue, ValidationError } from '../http/api-error.js';
import { Clock } from '../time/clock.js';
import { computeAge, toLocalDate } from '../time/local-date.js';
import { type UsernameReasonCode, validateUsername } from './username-rules.js';
import type { Profile, UpdateUser } from './users.dto.js';
import { UsersRepository } from './users.repository.js';
import type { UserRow } from './users.table.js';

const MIN_AGE_YEARS = 18;

@Injectable()
export class UsersService {
  constructor(
    private readonly repository: UsersRepository,
    private readonly clock: Clock,
  ) {}

  /** Resolves to why the account authId cannot take username, or to null. */
  async checkUsername(authId: string, username: string): Promise<UsernameReasonCode | null> {
    const reasonCode = validateUsername(username);
    if (reasonCode) return reasonCode;
    const owner = await this.repository.findUserByUsername(username);
    return owner && owner.authId !== authId ? 'already_exists' : null;
  }

  /** Applies the rules that a schema cannot express to the fields that are present. */
  async findProfileIssues(
    authId: string,
    { username, birthDate }: Partial<Profile>,
    timeZone: string,
  ): Promise<Issue[]> {
    const issues: Issue[] = [];
    const reasonCode = username === undefined ? null : await this.checkUsername(authId, username);
    if (reasonCode)
      issues.push({ path: 'username', code: reasonCode, message: `Refused as ${reasonCode}` });

    const today = toLocalDate(this.clock.now(), timeZone);
    if (birthDate && computeAge(birthDate, today) < MIN_AGE_YEARS) {
      const message = `Age must be at least ${MIN_AGE_YEARS} years`;
      issues.push({ path: 'birthDate', code: 'under_age', message, limit: MIN_AGE_YEARS });
    }
    return issues;
  }

  async updateUser(user: UserRow, changes: UpdateUser): Promise<UserRow> {
    const issues = await this.findProfileIssues(user.authId, changes, user.timeZone);
    if (issues.length > 0) throw new ValidationError(issues);
    return this.repository.updateUser(user.id, changes);
  }
}
