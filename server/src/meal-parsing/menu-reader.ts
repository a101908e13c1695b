import { Injectable } from '@nestjs/common';
import type { ParsedMealItem } from '../foods/foods.dto.js';
import { FoodsService } from '../foods/foods.service.js';
import { TextRecognizer } from '../ocr/text-recognizer.js';
import { type RateLimit, RateLimiter } from '../rate-limit/rate-limiter.js';
import { buildMenuItem } from './build-items.js';
import { extractMenuEntries } from './extract-menu-entries.js';
import type { ParsedMeal } from './meal-parsing.dto.js';

const OCR_RATE_LIMIT: RateLimit = { name: 'menu-ocr', maxCount: 30, windowSeconds: 3600 };
const MAX_ENTRY_COUNT = 100;

/** Reads a menu with OCR and the food catalog, with no language model. */
@Injectable()
export class MenuReader {
  constructor(
    private readonly textRecognizer: TextRecognizer,
    private readonly foods: FoodsService,
    private readonly rateLimiter: RateLimiter,
  ) {}

  async readMenu(userId: string, jpeg: Buffer): Promise<ParsedMeal> {
    await this.rateLimiter.consume(OCR_RATE_LIMIT, userId);
    const lines = await this.textRecognizer.recognizeLines(jpeg);
    if (!lines) return { items: [], note: null, failure: 'timeout' };

    const items: ParsedMealItem[] = [];
    for (const entry of extractMenuEntries(lines).slice(0, MAX_ENTRY_COUNT)) {
      const item = buildMenuItem(entry, await this.foods.parseMealText(userId, entry.name));
      // An unknown row with no price is the restaurant's name, its opening hours or OCR noise.
      if (item.kcal !== null || entry.hasPrice) items.push(item);
    }
    return { items, note: null, failure: null };
  }
}
