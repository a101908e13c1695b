import { Injectable } from '@nestjs/common';
import { Database } from '../../database/database.js';
import { type FnddsRecord, fnddsFoods } from '../foods.table.js';

@Injectable()
export class FnddsFoodsRepository {
  constructor(private readonly database: Database) {}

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
