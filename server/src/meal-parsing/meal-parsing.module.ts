import { Module } from '@nestjs/common';
import { FoodsModule } from '../foods/foods.module.js';
import { LanguageModelModule } from '../language-model/language-model.module.js';
import { MediaModule } from '../media/media.module.js';
import { OcrModule } from '../ocr/ocr.module.js';
import { MealParsingController } from './meal-parsing.controller.js';
import { MealParsingService } from './meal-parsing.service.js';
import { MenuReader } from './menu-reader.js';

@Module({
  imports: [FoodsModule, LanguageModelModule, MediaModule, OcrModule],
  controllers: [MealParsingController],
  providers: [MealParsingService, MenuReader],
  exports: [MealParsingService],
})
export class MealParsingModule {}
