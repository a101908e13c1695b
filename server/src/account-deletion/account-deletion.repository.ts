import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { accounts } from '../auth/auth.table.js';
import { Database } from '../database/database.js';

@Injectable()
export class AccountDeletionRepository {
  constructor(private readonly database: Database) {}

  /** Cascades to every row of the account and its member. */
  async deleteAccount(accountId: string): Promise<void> {
    await this.database.client.delete(accounts).where(eq(accounts.id, accountId));
  }
}
