import { Injectable } from '@nestjs/common';
import { Clock } from '../time/clock.js';
import { buildSearchResult } from './build-search-result.js';
import { applyCorrection, buildFoodKey } from './corrections/apply-correction.js';
import { FoodCorrectionsRepository } from './corrections/food-corrections.repository.js';
import { FoodCatalogLoader } from './food-catalog.loader.js';
import type { FoodCorrection, FoodItem, FoodSearchResult, ParsedMealItem } from './foods.dto.js';
import { matchFood } from './parser/match-food.js';
import { parseMealText, parseMealTextAsync } from './parser/parse-meal-text.js';

const MAX_SEARCH_RESULT_COUNT = 20;
const MAX_CORRECTIONS_PER_USER = 2000;

@Injectable()
export class FoodsService {
  constructor(
    private readonly catalogLoader: FoodCatalogLoader,
    private readonly corrections: FoodCorrectionsRepository,
    private readonly clock: Clock,
  ) {}

  /** Building the indexes blocks the event loop, so production does it before it listens. */
  async preloadCatalog(): Promise<void> {
    const catalog = await this.catalogLoader.loadCatalog();
    catalog.getSearchIndex();
  }

  /** An unmatched food has null numbers. Text that mentions no food gives no items. */
  async parseMealText(userId: string, text: string): Promise<ParsedMealItem[]> {
    const catalog = await this.catalogLoader.loadCatalog();
    const foods = await parseMealTextAsync(text, catalog);
    const corrections = await this.corrections.findCorrections(userId, foods.map(buildFoodKey));
    return foods.map((food) => {
      const foodKey = buildFoodKey(food);
      const correction = corrections.find((row) => row.foodKey === foodKey);
      const item = correction ? applyCorrection(food, correction, catalog) : food.item;
      return { ...item, phrase: food.phrase };
    });
  }

  /** Resolves to undefined unless the match is good. Without grams, the portion is the usual one. */
  async matchFood(name: string, grams?: number): Promise<FoodItem | undefined> {
    return matchFood(name, grams, await this.catalogLoader.loadCatalog());
  }

  async searchFoods(query: string): Promise<FoodSearchResult[]> {
    const catalog = await this.catalogLoader.loadCatalog();
    return catalog.searchFoods(query, MAX_SEARCH_RESULT_COUNT).map(buildSearchResult);
  }

  /** Ignores a correction whose phrase does not name one food, or whose item has no kcal. */
  async saveCorrections(userId: string, corrections: FoodCorrection[]): Promise<void> {
    const catalog = await this.catalogLoader.loadCatalog();
    const updatedAt = this.clock.now();
    for (const correction of corrections) {
      const [foodKey, ...otherKeys] = parseMealText(correction.phrase, catalog).map(buildFoodKey);
      if (!foodKey || otherKeys.length > 0 || typeof correction.item.kcal !== 'number') continue;
      await this.corrections.upsertCorrection({ ...correction, userId, foodKey, updatedAt });
    }
    await this.corrections.deleteOldestCorrections(userId, MAX_CORRECTIONS_PER_USER);
  }
}
