import { Module } from '@nestjs/common';
import { MediaModule } from '../media/media.module.js';
import { ExportLogsRepository } from './export-logs.repository.js';
import { ExportController } from './export.controller.js';
import { ExportService } from './export.service.js';
import { MemberTablesRepository } from './member-tables.repository.js';

@Module({
  imports: [MediaModule],
  controllers: [ExportController],
  providers: [ExportLogsRepository, MemberTablesRepository, ExportService],
})
export class ExportModule {}
