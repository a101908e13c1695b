import { Module } from '@nestjs/common';
import { MediaController } from './media.controller.js';
import { PhotoStore } from './photo-store.js';
import { PhotosRepository } from './photos.repository.js';

@Module({
  controllers: [MediaController],
  providers: [PhotosRepository, PhotoStore],
  exports: [PhotoStore],
})
export class MediaModule {}
