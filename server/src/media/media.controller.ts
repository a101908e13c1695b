import {
  Controller,
  Get,
  HttpStatus,
  Param,
  Post,
  Res,
  UploadedFile,
  UseInterceptors,
} from '@nestjs/common';
import { FileInterceptor, type UploadedMultipartFile } from '@nestjs/platform-fastify';
import { ApiBody, ApiConsumes, ApiOkResponse } from '@nestjs/swagger';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import { CurrentUser } from '../auth/access.decorator.js';
import { ValidationError } from '../http/api-error.js';
import { idSchema } from '../http/field-schemas.js';
import { RespondsWith } from '../http/responds-with.decorator.js';
import type { UserRow } from '../users/users.table.js';
import { PhotoStore } from './photo-store.js';

const MAX_UPLOAD_BYTES = 10 * 1024 * 1024;
const BINARY_SCHEMA = { type: 'string', format: 'binary' };

const uploadedPhotoSchema = z.object({ photoUrl: z.string() }).meta({ id: 'UploadedPhoto' });

@Controller('media')
export class MediaController {
  constructor(private readonly photoStore: PhotoStore) {}

  @Post()
  @UseInterceptors(
    FileInterceptor('file', { limits: { fileSize: MAX_UPLOAD_BYTES, files: 1, fields: 5 } }),
  )
  @ApiConsumes('multipart/form-data')
  @ApiBody({ schema: { type: 'object', required: ['file'], properties: { file: BINARY_SCHEMA } } })
  @RespondsWith(HttpStatus.CREATED, uploadedPhotoSchema)
  async uploadPhoto(
    @CurrentUser() user: UserRow,
    @UploadedFile() file?: UploadedMultipartFile,
  ): Promise<z.infer<typeof uploadedPhotoSchema>> {
    if (!file?.buffer) {
      const message = 'Send the image as the multipart/form-data field file';
      throw new ValidationError([{ path: 'file', code: 'required', message }]);
    }
    return { photoUrl: await this.photoStore.savePhoto(user.id, file.buffer) };
  }

  @Get(':id')
  @ApiOkResponse({ content: { 'image/jpeg': { schema: BINARY_SCHEMA } } })
  async getPhoto(
    @CurrentUser() user: UserRow,
    @Param('id', { schema: idSchema }) id: string,
    @Res() reply: FastifyReply,
  ): Promise<void> {
    const jpeg = await this.photoStore.readPhoto(user.id, `/media/${id}`);
    await reply
      .type('image/jpeg')
      .header('cache-control', 'private, max-age=86400, immutable')
      .header('vary', 'authorization')
      .send(jpeg);
  }
}
