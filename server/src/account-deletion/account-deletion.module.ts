import { Module } from '@nestjs/common';
import { MediaModule } from '../media/media.module.js';
import { AccountDeletionController } from './account-deletion.controller.js';
import { AccountDeletionRepository } from './account-deletion.repository.js';
import { AccountDeletionService } from './account-deletion.service.js';

@Module({
  imports: [MediaModule],
  controllers: [AccountDeletionController],
  providers: [AccountDeletionRepository, AccountDeletionService],
})
export class AccountDeletionModule {}
