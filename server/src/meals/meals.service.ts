import { Injectable } from '@nestjs/common';
import { Database } from '../database/database.js';
import { ResultCacheService } from '../forecast/cache/result-cache.service.js';
import { NotFoundError, ValidationError } from '../http/api-error.js';
import { type Page, toPage } from '../http/pagination.js';
import { PhotoStore } from '../media/photo-store.js';
import { QuotaService } from '../quota/quota.service.js';
import { Clock } from '../time/clock.js';
import { toLocalDate } from '../time/local-date.js';
import { parseLogTime } from '../time/log-time.js';
import type { UserRow } from '../users/users.table.js';
import {
  type CreateMeal,
  type Meal,
  type MealItemInput,
  type MealQuery,
  type MealSuggestions,
  toMeal,
  type UpdateMeal,
} from './meals.dto.js';
import { MealsRepository } from './meals.repository.js';
import type { MealLogRow } from './meals.table.js';
import { selectSuggestions } from './select-suggestions.js';

/** Suggestions come from the latest logs only, so their cost does not grow with history. */
const SUGGESTION_LOG_COUNT = 100;

function sumKcal(items: MealItemInput[]): number {
  const totalKcal = items.reduce((sum, item) => sum + (item.kcal ?? 0), 0);
  return Math.round(totalKcal * 10) / 10;
}

function assertSavedMealHasItems({ status, items }: Meal): void {
  if (status === 'saved' && items.length === 0) {
    throw new ValidationError([
      { path: 'items', code: 'required', message: 'A saved meal needs at least one item' },
    ]);
  }
}

@Injectable()
export class MealsService {
  constructor(
    private readonly repository: MealsRepository,
    private readonly quota: QuotaService,
    private readonly photoStore: PhotoStore,
    private readonly cache: ResultCacheService,
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  /** A repeated id returns the stored record and has no second effect, also after a delete. */
  createMeal(user: UserRow, { items, status = 'saved', ...body }: CreateMeal): Promise<Meal> {
    const eatenAt = parseLogTime(body.eatenAt, this.clock.now(), 'eatenAt');
    const timeZone = body.timeZone ?? user.timeZone;
    return this.database.runInTransaction(async () => {
      const inserted = await this.repository.insertMeal({
        ...body,
        userId: user.id,
        eatenAt,
        timeZone,
        localDate: toLocalDate(eatenAt, timeZone),
        status,
        totalKcal: sumKcal(items),
        countsToQuota: status === 'saved' && user.plan === 'free',
      });
      if (!inserted) return this.loadMeal(await this.getRowOrTombstone(user, body.id));

      const meal = toMeal(inserted, await this.repository.insertItems(user.id, body.id, items));
      assertSavedMealHasItems(meal);
      await this.replacePhoto(user.id, null, meal.photoUrl);
      if (status === 'saved') await this.quota.chargeLog(user, body.id);
      return meal;
    });
  }

  async listMeals(user: UserRow, query: MealQuery): Promise<Page<Meal>> {
    const rows = await this.repository.listMeals(user.id, query);
    return toPage(await this.loadMeals(user.id, rows), query.limit, (meal) => meal.eatenAt);
  }

  async getSuggestions(user: UserRow): Promise<MealSuggestions> {
    const { items: latestMeals } = await this.listMeals(user, { limit: SUGGESTION_LOG_COUNT });
    return selectSuggestions(latestMeals);
  }

  /** Completes rows with their items, in one query. */
  async loadMeals(userId: string, rows: MealLogRow[]): Promise<Meal[]> {
    if (rows.length === 0) return [];
    const items = await this.repository.listItems(
      userId,
      rows.map((row) => row.id),
    );
    return rows.map((row) =>
      toMeal(
        row,
        items.filter((item) => item.mealLogId === row.id),
      ),
    );
  }

  async getMeal(user: UserRow, id: string): Promise<Meal> {
    return this.loadMeal(await this.getRow(user, id));
  }

  updateMeal(user: UserRow, id: string, { items, ...changes }: UpdateMeal): Promise<Meal> {
    return this.database.runInTransaction(async () => {
      const stored = await this.getRow(user, id);
      const eatenAt = changes.eatenAt
        ? parseLogTime(changes.eatenAt, this.clock.now(), 'eatenAt')
        : stored.eatenAt;
      const isSavingDraft = stored.status === 'draft' && changes.status === 'saved';
      if (items) {
        await this.repository.deleteItems(user.id, id);
        await this.repository.insertItems(user.id, id, items);
      }
      const updated = await this.repository.updateMeal(user.id, id, {
        ...changes,
        eatenAt,
        localDate: toLocalDate(eatenAt, stored.timeZone),
        totalKcal: items && sumKcal(items),
        countsToQuota: isSavingDraft ? user.plan === 'free' : stored.countsToQuota,
      });
      const meal = await this.loadMeal(updated);
      assertSavedMealHasItems(meal);
      await this.replacePhoto(user.id, stored.photoUrl, meal.photoUrl);
      if (isSavingDraft) await this.quota.chargeLog(user, id);
      return meal;
    });
  }

  /** Neither the tombstone nor a cached result keeps the meal's content. */
  deleteMeal(user: UserRow, id: string): Promise<void> {
    return this.database.runInTransaction(async () => {
      const stored = await this.getRowOrTombstone(user, id);
      if (stored.deletedAt) return;
      await this.replacePhoto(user.id, stored.photoUrl, null);
      await this.repository.deleteItems(user.id, id);
      await this.repository.updateMeal(user.id, id, {
        text: null,
        photoUrl: null,
        totalKcal: 0,
        deletedAt: this.clock.now(),
      });
      await this.cache.deleteResults(user.id);
    });
  }

  private async replacePhoto(
    userId: string,
    previousUrl: string | null,
    nextUrl: string | null,
  ): Promise<void> {
    if (previousUrl === nextUrl) return;
    if (previousUrl) await this.photoStore.releasePhoto(userId, previousUrl);
    if (nextUrl) await this.photoStore.retainPhoto(userId, nextUrl);
  }

  private async loadMeal(row: MealLogRow): Promise<Meal> {
    return toMeal(row, await this.repository.listItems(row.userId, [row.id]));
  }

  private async getRow(user: UserRow, id: string): Promise<MealLogRow> {
    const row = await this.getRowOrTombstone(user, id);
    if (row.deletedAt) throw new NotFoundError('Meal');
    return row;
  }

  private async getRowOrTombstone(user: UserRow, id: string): Promise<MealLogRow> {
    const row = await this.repository.findMeal(user.id, id);
    if (!row) throw new NotFoundError('Meal');
    return row;
  }
}
