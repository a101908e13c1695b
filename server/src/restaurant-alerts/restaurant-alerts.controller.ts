import { Body, Controller, Get, HttpStatus, Post, Query } from '@nestjs/common';
import { CurrentUser } from '../auth/access.decorator.js';
import { type Page, type PageQuery, pageQuerySchema } from '../http/pagination.js';
import { RespondsWith } from '../http/responds-with.decorator.js';
import type { UserRow } from '../users/users.table.js';
import {
  type CreateRestaurantAlert,
  createRestaurantAlertSchema,
  type RestaurantAlert,
  restaurantAlertPageSchema,
  restaurantAlertSchema,
} from './restaurant-alerts.dto.js';
import { RestaurantAlertsService } from './restaurant-alerts.service.js';

@Controller('restaurant-alerts')
export class RestaurantAlertsController {
  constructor(private readonly alerts: RestaurantAlertsService) {}

  @Post()
  @RespondsWith(HttpStatus.CREATED, restaurantAlertSchema)
  createRestaurantAlert(
    @CurrentUser() user: UserRow,
    @Body({ schema: createRestaurantAlertSchema }) body: CreateRestaurantAlert,
  ): Promise<RestaurantAlert> {
    return this.alerts.createAlert(user, body);
  }

  @Get()
  @RespondsWith(HttpStatus.OK, restaurantAlertPageSchema)
  listRestaurantAlerts(
    @CurrentUser() user: UserRow,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<RestaurantAlert>> {
    return this.alerts.listAlerts(user, query);
  }
}
