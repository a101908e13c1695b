import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { Database } from '../../database/database.js';
import { type FnddsRecord, fnddsFoods } from '../foods.table.js';

/** Keeps a statement under PostgreSQL's limit of 65,535 parameters. */
const INSERT_BATCH_SIZE = 1000;

@Injectable()
export class FnddsFoodsRepository {
  constructor(private readonly database: Database) {}

  replaceRecords(records: FnddsRecord[]): Promise<void> {
    const importId = randomUUID();
    const rows = records.map((record) => ({ ...record, importId }));
    return this.database.runInTransaction(async () => {
      await this.database.client.delete(fnddsFoods);
      for (let index = 0; index < rows.length; index += INSERT_BATCH_SIZE) {
        await this.database.client
          .insert(fnddsFoods)
          .values(rows.slice(index, index + INSERT_BATCH_SIZE));
      }
    });
  }

  /** Resolves to undefined before the first import. */
  async findImportId(): Promise<string | undefined> {
    const [row] = await this.database.client
      .select({ importId: fnddsFoods.importId })
      .from(fnddsFoods)
      .limit(1);
    return row?.importId;
  }

  listRecords(): Promise<FnddsRecord[]> {
    return this.database.client.select().from(fnddsFoods).orderBy(fnddsFoods.foodCode);
  }
}
