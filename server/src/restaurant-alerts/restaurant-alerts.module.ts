import { Module } from '@nestjs/common';
import { RestaurantAlertsController } from './restaurant-alerts.controller.js';
import { RestaurantAlertsRepository } from './restaurant-alerts.repository.js';
import { RestaurantAlertsService } from './restaurant-alerts.service.js';

@Module({
  controllers: [RestaurantAlertsController],
  providers: [RestaurantAlertsRepository, RestaurantAlertsService],
})
export class RestaurantAlertsModule {}
