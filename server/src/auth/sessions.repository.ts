import { Injectable } from '@nestjs/common';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import { Database } from '../database/database.js';
import { definePreparedQuery } from '../database/prepared-query.js';
import { requireRow } from '../database/require-row.js';
import { users } from '../users/users.table.js';
import {
  accounts,
  type RefreshTokenRow,
  refreshTokens,
  type SessionRow,
  sessions,
} from './auth.table.js';
import type { Principal } from './principal.js';

interface IssuedToken {
  token: RefreshTokenRow;
  session: SessionRow;
}

const findPrincipalQuery = definePreparedQuery('find_principal', (client) =>
  client
    .select({ sessionId: sessions.id, account: accounts, user: users })
    .from(sessions)
    .innerJoin(accounts, eq(accounts.id, sessions.accountId))
    .leftJoin(users, eq(users.authId, accounts.id))
    .where(
      and(
        eq(sessions.id, sql.placeholder('sessionId')),
        gt(sessions.expiresAt, sql.placeholder('now')),
      ),
    ),
);

@Injectable()
export class SessionsRepository {
  constructor(private readonly database: Database) {}

  async findPrincipal(sessionId: string, now: Date): Promise<Principal | undefined> {
    const [principal] = await findPrincipalQuery(this.database, { sessionId, now });
    return principal;
  }

  insertSession(accountId: string, expiresAt: Date): Promise<SessionRow> {
    return this.database.client
      .insert(sessions)
      .values({ accountId, expiresAt })
      .returning()
      .then(requireRow);
  }

  async insertRefreshToken(token: RefreshTokenRow): Promise<void> {
    await this.database.client.insert(refreshTokens).values(token);
  }

  /** Locks the token's session until the transaction ends. */
  async findRefreshTokenForUpdate(hash: string): Promise<IssuedToken | undefined> {
    const [issuedToken] = await this.database.client
      .select({ token: refreshTokens, session: sessions })
      .from(refreshTokens)
      .innerJoin(sessions, eq(sessions.id, refreshTokens.sessionId))
      .where(eq(refreshTokens.hash, hash))
      .for('update', { of: sessions });
    return issuedToken;
  }

  async setRedeemedToken(sessionId: string, redeemedTokenHash: string): Promise<void> {
    await this.database.client
      .update(sessions)
      .set({ redeemedTokenHash })
      .where(eq(sessions.id, sessionId));
  }

  async deleteSession(sessionId: string): Promise<void> {
    await this.database.client.delete(sessions).where(eq(sessions.id, sessionId));
  }

  async deleteExpiredSessions(now: Date): Promise<void> {
    await this.database.client.delete(sessions).where(lt(sessions.expiresAt, now));
  }
}
