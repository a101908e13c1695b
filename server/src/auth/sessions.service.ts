import { createHash, randomBytes } from 'node:crypto';
import { HttpStatus, Injectable, type OnApplicationBootstrap } from '@nestjs/common';
import { JwtService } from '@nestjs/jwt';
import { addYears } from 'date-fns/addYears';
import { getUnixTime } from 'date-fns/getUnixTime';
import { Database } from '../database/database.js';
import { ApiError } from '../http/api-error.js';
import { JobQueue } from '../jobs/job-queue.js';
import { Clock } from '../time/clock.js';
import type { Tokens } from './auth.dto.js';
import type { SessionRow } from './auth.table.js';
import type { Principal } from './principal.js';
import { SessionsRepository } from './sessions.repository.js';

const SESSION_LIFETIME_YEARS = 1;
const REFRESH_TOKEN_BYTES = 32;

interface AccessTokenClaims {
  sub: string;
  sid: string;
  iat: number;
}

function hashToken(refreshToken: string): string {
  return createHash('sha256').update(refreshToken).digest('hex');
}

@Injectable()
export class SessionsService implements OnApplicationBootstrap {
  constructor(
    private readonly repository: SessionsRepository,
    private readonly database: Database,
    private readonly jwt: JwtService,
    private readonly jobs: JobQueue,
    private readonly clock: Clock,
  ) {}

  async onApplicationBootstrap(): Promise<void> {
    await this.jobs.registerSchedule('delete-expired-sessions', '10 3 * * *', () =>
      this.repository.deleteExpiredSessions(this.clock.now()),
    );
  }

  async createSession(accountId: string): Promise<Tokens> {
    const expiresAt = addYears(this.clock.now(), SESSION_LIFETIME_YEARS);
    return this.issueTokens(await this.repository.insertSession(accountId, expiresAt), null);
  }

  /** Resolves to undefined when accessToken is invalid or its session has ended. */
  async authenticateToken(accessToken: string): Promise<Principal | undefined> {
    const now = this.clock.now();
    const claims = await this.jwt
      .verifyAsync<AccessTokenClaims>(accessToken, { clockTimestamp: getUnixTime(now) })
      .catch(() => undefined);
    return claims && this.repository.findPrincipal(claims.sid, now);
  }

  async refreshSession(refreshToken: string): Promise<Tokens> {
    const tokens = await this.database.runInTransaction(() =>
      this.rotateToken(hashToken(refreshToken)),
    );
    // Thrown after the commit, so that a revocation is not rolled back.
    if (!tokens)
      throw new ApiError(
        HttpStatus.UNAUTHORIZED,
        'session_expired',
        'refreshToken is expired or revoked',
      );
    return tokens;
  }

  revokeSession(sessionId: string): Promise<void> {
    return this.repository.deleteSession(sessionId);
  }

  /**
   * A token stays redeemable until one of its successors is redeemed, so a client that lost the
   * response can retry. Any later use means that two parties hold the session, which revokes it.
   */
  private async rotateToken(hash: string): Promise<Tokens | undefined> {
    const issued = await this.repository.findRefreshTokenForUpdate(hash);
    if (!issued) return undefined;

    const { token, session } = issued;
    const isFirstUse = token.parentHash === session.redeemedTokenHash;
    const isRetry = token.hash === session.redeemedTokenHash;
    if (!(isFirstUse || isRetry) || session.expiresAt <= this.clock.now()) {
      await this.revokeSession(session.id);
      return undefined;
    }
    await this.repository.setRedeemedToken(session.id, hash);
    return this.issueTokens(session, hash);
  }

  private async issueTokens(session: SessionRow, parentHash: string | null): Promise<Tokens> {
    const refreshToken = randomBytes(REFRESH_TOKEN_BYTES).toString('base64url');
    await this.repository.insertRefreshToken({
      hash: hashToken(refreshToken),
      sessionId: session.id,
      parentHash,
    });
    const claims: AccessTokenClaims = {
      sub: session.accountId,
      sid: session.id,
      iat: getUnixTime(this.clock.now()),
    };
    return { accessToken: await this.jwt.signAsync(claims), refreshToken };
  }
}
