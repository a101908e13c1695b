import { Module } from '@nestjs/common';
import { FoodCorrectionsRepository } from './food-corrections.repository.js';
import { FoodsController } from './foods.controller.js';
import { FoodsService } from './foods.service.js';

@Module({
  controllers: [FoodsController],
  providers: [FoodCorrectionsRepository, FoodsService],
  exports: [FoodsService],
})
export class FoodsModule {}
