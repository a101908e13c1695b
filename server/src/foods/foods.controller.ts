import { Body, Controller, Get, HttpStatus, Post, Query } from '@nestjs/common';
import { CurrentUser } from '../auth/access.decorator.js';
import { RespondsWith } from '../http/responds-with.decorator.js';
import type { UserRow } from '../users/users.table.js';
import {
  type FoodQuery,
  foodQuerySchema,
  type FoodSearchResults,
  foodSearchResultsSchema,
  type SaveFoodCorrections,
  saveFoodCorrectionsSchema,
} from './foods.dto.js';
import { FoodsService } from './foods.service.js';

@Controller('foods')
export class FoodsController {
  constructor(private readonly foods: FoodsService) {}

  @Get()
  @RespondsWith(HttpStatus.OK, foodSearchResultsSchema)
  async searchFoods(
    @Query({ schema: foodQuerySchema }) { query }: FoodQuery,
  ): Promise<FoodSearchResults> {
    return { items: await this.foods.searchFoods(query) };
  }

  @Post('corrections')
  @RespondsWith(HttpStatus.NO_CONTENT)
  saveFoodCorrections(
    @CurrentUser() user: UserRow,
    @Body({ schema: saveFoodCorrectionsSchema }) { corrections }: SaveFoodCorrections,
  ): Promise<void> {
    return this.foods.saveCorrections(user.id, corrections);
  }
}
