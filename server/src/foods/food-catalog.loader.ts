import { Injectable } from '@nestjs/common';
import { FoodCatalog } from './catalog/food-catalog.js';
import { FnddsFoodsRepository } from './fndds/fndds-foods.repository.js';

// The catalog is immutable and large, so all applications in a process share it.
let cached: { importId: string | undefined; catalog: FoodCatalog } | undefined;

@Injectable()
export class FoodCatalogLoader {
  constructor(private readonly fnddsFoods: FnddsFoodsRepository) {}

  /** Builds the catalog at first use, and again after each FNDDS import. */
  async loadCatalog(): Promise<FoodCatalog> {
    const importId = await this.fnddsFoods.findImportId();
    if (cached && cached.importId === importId) return cached.catalog;

    const records = await this.fnddsFoods.listRecords();
    // A concurrent request may have built the catalog during the query.
    if (!cached || cached.importId !== importId)
      cached = { importId, catalog: new FoodCatalog(records) };
    return cached.catalog;
  }
}
