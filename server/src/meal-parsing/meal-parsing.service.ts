import { Injectable } from '@nestjs/common';
import type { ParsedMealItem } from '../foods/foods.dto.js';
import { FoodsService } from '../foods/foods.service.js';
import { ValidationError } from '../http/api-error.js';
import { LanguageModelClient, type ModelRequest } from '../language-model/language-model.client.js';
import { PhotoStore } from '../media/photo-store.js';
import { type RateLimit, RateLimiter } from '../rate-limit/rate-limiter.js';
import type { UserRow } from '../users/users.table.js';
import { buildEstimatedItem, toSingleServing } from './build-items.js';
import type { ParsedMeal, ParseMeal } from './meal-parsing.dto.js';
import { MenuReader } from './menu-reader.js';
import {
  buildMenuRequest,
  buildPhotoRequest,
  buildPhrasesRequest,
  type FoodEstimate,
  type ImageEstimate,
} from './model-requests.js';

const PARSE_RATE_LIMIT: RateLimit = { name: 'meal-parsing', maxCount: 300, windowSeconds: 3600 };

function requireField(body: ParseMeal, field: 'text' | 'photoUrl'): string {
  const value = body[field];
  if (value !== undefined) return value;
  const message = `${field} is required when method is ${body.method}`;
  throw new ValidationError([{ path: field, code: 'required', message }]);
}

/** Estimates the items of a meal. It stores nothing. */
@Injectable()
export class MealParsingService {
  constructor(
    private readonly foods: FoodsService,
    private readonly model: LanguageModelClient,
    private readonly photoStore: PhotoStore,
    private readonly menuReader: MenuReader,
    private readonly rateLimiter: RateLimiter,
  ) {}

  async parseMeal(user: UserRow, body: ParseMeal): Promise<ParsedMeal> {
    await this.rateLimiter.consume(PARSE_RATE_LIMIT, user.id);
    if (body.method === 'chat' || body.method === 'voice') {
      const items = await this.parseText(user, requireField(body, 'text'));
      return { items, note: null, failure: null };
    }
    const jpeg = await this.photoStore.readPhoto(user.id, requireField(body, 'photoUrl'));
    if (body.method === 'menu') return this.parseMenu(user, jpeg);
    if (body.text && !this.model.isAvailableTo(user)) {
      return { items: await this.parseText(user, body.text), note: null, failure: null };
    }
    return this.estimateImage(user, buildPhotoRequest(jpeg, body.text));
  }

  /** The model receives only the phrases that the catalog cannot match. */
  async parseText(user: UserRow, text: string): Promise<ParsedMealItem[]> {
    const items = await this.foods.parseMealText(user.id, text);
    const unmatchedItems = items.filter((item) => item.kcal === null);
    if (unmatchedItems.length === 0) return items;

    const request = buildPhrasesRequest(unmatchedItems.map((item) => item.phrase));
    const { output } = await this.model.generateObject(user, request);
    return Promise.all(
      items.map(async (item) => {
        const estimate = output?.foods.find(
          ({ phraseIndex }) => unmatchedItems[phraseIndex] === item,
        );
        return estimate ? { ...(await this.resolveEstimate(estimate)), phrase: item.phrase } : item;
      }),
    );
  }

  private async parseMenu(user: UserRow, jpeg: Buffer): Promise<ParsedMeal> {
    const menu = await this.estimateImage(user, buildMenuRequest(jpeg));
    if (menu.failure) return this.menuReader.readMenu(user.id, jpeg);
    return { ...menu, items: menu.items.map(toSingleServing) };
  }

  private async estimateImage(
    user: UserRow,
    request: ModelRequest<ImageEstimate>,
  ): Promise<ParsedMeal> {
    const { output, failure } = await this.model.generateObject(user, request);
    if (failure) return { items: [], note: null, failure };
    const items = await Promise.all(output.foods.map((food) => this.resolveEstimate(food)));
    return { items, note: output.note, failure: null };
  }

  private async resolveEstimate(estimate: FoodEstimate): Promise<ParsedMealItem> {
    return buildEstimatedItem(estimate, await this.foods.matchFood(estimate.name, estimate.grams));
  }
}
