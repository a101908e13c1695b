import { Module } from '@nestjs/common';
import { FoodCorrectionsRepository } from './corrections/food-corrections.repository.js';
import { FnddsFoodsRepository } from './fndds/fndds-foods.repository.js';
import { FoodCatalogLoader } from './food-catalog.loader.js';
import { FoodsController } from './foods.controller.js';
import { FoodsService } from './foods.service.js';

@Module({
  controllers: [FoodsController],
  providers: [FnddsFoodsRepository, FoodCatalogLoader, FoodCorrectionsRepository, FoodsService],
  exports: [FoodsService],
})
export class FoodsModule {}
