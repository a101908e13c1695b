import { Injectable } from '@nestjs/common';
import { and, desc, eq, inArray, notInArray } from 'drizzle-orm';
import { Database } from '../../database/database.js';
import { type FoodCorrectionRow, foodCorrections } from '../foods.table.js';

@Injectable()
export class FoodCorrectionsRepository {
  constructor(private readonly database: Database) {}

  async upsertCorrection(correction: FoodCorrectionRow): Promise<void> {
    await this.database.client
      .insert(foodCorrections)
      .values(correction)
      .onConflictDoUpdate({
        target: [foodCorrections.userId, foodCorrections.foodKey],
        set: correction,
      });
  }

  findCorrections(userId: string, foodKeys: string[]): Promise<FoodCorrectionRow[]> {
    return this.database.client
      .select()
      .from(foodCorrections)
      .where(and(eq(foodCorrections.userId, userId), inArray(foodCorrections.foodKey, foodKeys)));
  }

  async deleteOldestCorrections(userId: string, retainedCount: number): Promise<void> {
    const isOwned = eq(foodCorrections.userId, userId);
    const retainedKeys = this.database.client
      .select({ foodKey: foodCorrections.foodKey })
      .from(foodCorrections)
      .where(isOwned)
      .orderBy(desc(foodCorrections.updatedAt))
      .limit(retainedCount);
    await this.database.client
      .delete(foodCorrections)
      .where(and(isOwned, notInArray(foodCorrections.foodKey, retainedKeys)));
  }
}
