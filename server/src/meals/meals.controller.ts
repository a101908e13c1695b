import {
  Body,
  Controller,
  Delete,
  Get,
  HttpStatus,
  Param,
  Patch,
  Post,
  Query,
} from '@nestjs/common';
import { CurrentUser } from '../auth/access.decorator.js';
import { idSchema } from '../http/field-schemas.js';
import type { Page } from '../http/pagination.js';
import { RespondsWith } from '../http/responds-with.decorator.js';
import type { UserRow } from '../users/users.table.js';
import {
  type CreateMeal,
  createMealSchema,
  type Meal,
  mealPageSchema,
  type MealQuery,
  mealQuerySchema,
  mealSchema,
  type MealSuggestions,
  mealSuggestionsSchema,
  type UpdateMeal,
  updateMealSchema,
} from './meals.dto.js';
import { MealsService } from './meals.service.js';

@Controller('meals')
export class MealsController {
  constructor(private readonly meals: MealsService) {}

  @Post()
  @RespondsWith(HttpStatus.CREATED, mealSchema)
  createMeal(
    @CurrentUser() user: UserRow,
    @Body({ schema: createMealSchema }) body: CreateMeal,
  ): Promise<Meal> {
    return this.meals.createMeal(user, body);
  }

  @Get()
  @RespondsWith(HttpStatus.OK, mealPageSchema)
  listMeals(
    @CurrentUser() user: UserRow,
    @Query({ schema: mealQuerySchema }) query: MealQuery,
  ): Promise<Page<Meal>> {
    return this.meals.listMeals(user, query);
  }

  @Get('suggestions')
  @RespondsWith(HttpStatus.OK, mealSuggestionsSchema)
  getMealSuggestions(@CurrentUser() user: UserRow): Promise<MealSuggestions> {
    return this.meals.getSuggestions(user);
  }

  @Get(':id')
  @RespondsWith(HttpStatus.OK, mealSchema)
  getMeal(
    @CurrentUser() user: UserRow,
    @Param('id', { schema: idSchema }) id: string,
  ): Promise<Meal> {
    return this.meals.getMeal(user, id);
  }

  @Patch(':id')
  @RespondsWith(HttpStatus.OK, mealSchema)
  updateMeal(
    @CurrentUser() user: UserRow,
    @Param('id', { schema: idSchema }) id: string,
    @Body({ schema: updateMealSchema }) changes: UpdateMeal,
  ): Promise<Meal> {
    return this.meals.updateMeal(user, id, changes);
  }

  @Delete(':id')
  @RespondsWith(HttpStatus.NO_CONTENT)
  deleteMeal(
    @CurrentUser() user: UserRow,
    @Param('id', { schema: idSchema }) id: string,
  ): Promise<void> {
    return this.meals.deleteMeal(user, id);
  }
}
