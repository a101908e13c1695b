import { Body, Controller, HttpStatus, Post } from '@nestjs/common';
import { CurrentUser } from '../auth/access.decorator.js';
import { RespondsWith } from '../http/responds-with.decorator.js';
import type { UserRow } from '../users/users.table.js';
import {
  type ParsedMeal,
  parsedMealSchema,
  type ParseMeal,
  parseMealSchema,
} from './meal-parsing.dto.js';
import { MealParsingService } from './meal-parsing.service.js';

@Controller('meals/parse')
export class MealParsingController {
  constructor(private readonly mealParsing: MealParsingService) {}

  @Post()
  @RespondsWith(HttpStatus.OK, parsedMealSchema)
  parseMeal(
    @CurrentUser() user: UserRow,
    @Body({ schema: parseMealSchema }) body: ParseMeal,
  ): Promise<ParsedMeal> {
    return this.mealParsing.parseMeal(user, body);
  }
}
