import { Controller, Get, HttpStatus, StreamableFile } from '@nestjs/common';
import { ApiResponse } from '@nestjs/swagger';
import { CurrentPrincipal, CurrentUser } from '../auth/access.decorator.js';
import type { Principal } from '../auth/principal.js';
import { errorBodySchema } from '../http/api-error.js';
import { toUser } from '../users/users.dto.js';
import type { UserRow } from '../users/users.table.js';
import { ExportService } from './export.service.js';

const ZIP_MIME_TYPE = 'application/zip';

@Controller('export')
export class ExportController {
  constructor(private readonly exportService: ExportService) {}

  @Get()
  @ApiResponse({
    status: HttpStatus.OK,
    content: { [ZIP_MIME_TYPE]: { schema: { type: 'string', format: 'binary' } } },
  })
  @ApiResponse({ status: 'default', standardSchema: errorBodySchema })
  async exportData(
    @CurrentUser() user: UserRow,
    @CurrentPrincipal() { account }: Principal,
  ): Promise<StreamableFile> {
    return new StreamableFile(await this.exportService.createArchive(toUser(user, account)), {
      type: ZIP_MIME_TYPE,
      disposition: 'attachment; filename="trendward-export.zip"',
    });
  }
}
