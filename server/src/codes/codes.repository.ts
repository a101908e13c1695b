import { Injectable } from '@nestjs/common';
import { and, eq, lt, type SQL, sql } from 'drizzle-orm';
import { Database } from '../database/database.js';
import { type OneTimeCodeRow, oneTimeCodes } from './codes.table.js';

export type CodeKey = Pick<OneTimeCodeRow, 'purpose' | 'destinationHash'>;

function matchKey({ purpose, destinationHash }: CodeKey): SQL | undefined {
  return and(eq(oneTimeCodes.purpose, purpose), eq(oneTimeCodes.destinationHash, destinationHash));
}

@Injectable()
export class CodesRepository {
  constructor(private readonly database: Database) {}

  async upsertCode(code: OneTimeCodeRow): Promise<void> {
    await this.database.client
      .insert(oneTimeCodes)
      .values(code)
      .onConflictDoUpdate({
        target: [oneTimeCodes.purpose, oneTimeCodes.destinationHash],
        set: code,
      });
  }

  async incrementAttemptCount(key: CodeKey): Promise<OneTimeCodeRow | undefined> {
    const [code] = await this.database.client
      .update(oneTimeCodes)
      .set({ attemptCount: sql`${oneTimeCodes.attemptCount} + 1` })
      .where(matchKey(key))
      .returning();
    return code;
  }

  /** Resolves to true for exactly one caller with the matching codeHash. */
  async deleteMatchingCode(key: CodeKey, codeHash: string): Promise<boolean> {
    const { rowCount } = await this.database.client
      .delete(oneTimeCodes)
      .where(and(matchKey(key), eq(oneTimeCodes.codeHash, codeHash)));
    return rowCount === 1;
  }

  async deleteExpiredCodes(now: Date): Promise<void> {
    await this.database.client.delete(oneTimeCodes).where(lt(oneTimeCodes.expiresAt, now));
  }
}
