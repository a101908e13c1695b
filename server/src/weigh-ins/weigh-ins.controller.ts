import {
  Body,
  Controller,
  Delete,
  Get,
  HttpStatus,
  Param,
  Patch,
  Post,
  Query,
} from '@nestjs/common';
import { CurrentUser } from '../auth/access.decorator.js';
import { idSchema } from '../http/field-schemas.js';
import { type Page, type PageQuery, pageQuerySchema } from '../http/pagination.js';
import { RespondsWith } from '../http/responds-with.decorator.js';
import type { UserRow } from '../users/users.table.js';
import {
  type CreateWeighIn,
  createWeighInSchema,
  type UpdateWeighIn,
  updateWeighInSchema,
  type WeighIn,
  weighInPageSchema,
  weighInSchema,
} from './weigh-ins.dto.js';
import { WeighInsService } from './weigh-ins.service.js';

@Controller('weigh-ins')
export class WeighInsController {
  constructor(private readonly weighIns: WeighInsService) {}

  @Post()
  @RespondsWith(HttpStatus.CREATED, weighInSchema)
  createWeighIn(
    @CurrentUser() user: UserRow,
    @Body({ schema: createWeighInSchema }) body: CreateWeighIn,
  ): Promise<WeighIn> {
    return this.weighIns.createWeighIn(user, body);
  }

  @Get()
  @RespondsWith(HttpStatus.OK, weighInPageSchema)
  listWeighIns(
    @CurrentUser() user: UserRow,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<WeighIn>> {
    return this.weighIns.listWeighIns(user, query);
  }

  @Get(':id')
  @RespondsWith(HttpStatus.OK, weighInSchema)
  getWeighIn(
    @CurrentUser() user: UserRow,
    @Param('id', { schema: idSchema }) id: string,
  ): Promise<WeighIn> {
    return this.weighIns.getWeighIn(user, id);
  }

  @Patch(':id')
  @RespondsWith(HttpStatus.OK, weighInSchema)
  updateWeighIn(
    @CurrentUser() user: UserRow,
    @Param('id', { schema: idSchema }) id: string,
    @Body({ schema: updateWeighInSchema }) changes: UpdateWeighIn,
  ): Promise<WeighIn> {
    return this.weighIns.updateWeighIn(user, id, changes);
  }

  @Delete(':id')
  @RespondsWith(HttpStatus.NO_CONTENT)
  deleteWeighIn(
    @CurrentUser() user: UserRow,
    @Param('id', { schema: idSchema }) id: string,
  ): Promise<void> {
    return this.weighIns.deleteWeighIn(user, id);
  }
}
