import { Injectable } from '@nestjs/common';
import type { Destination } from '../codes/code-sender.js';
import { Database } from '../database/database.js';
import { requireRow } from '../database/require-row.js';
import { type AccountRow, accounts } from './auth.table.js';

@Injectable()
export class AccountsRepository {
  constructor(private readonly database: Database) {}

  findOrCreateAccount({ type, address }: Destination, now: Date): Promise<AccountRow> {
    return this.database.client
      .insert(accounts)
      .values({ [type]: address, createdAt: now })
      .onConflictDoUpdate({ target: accounts[type], set: { [type]: address } })
      .returning()
      .then(requireRow);
  }
}
