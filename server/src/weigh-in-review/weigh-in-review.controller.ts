import { Body, Controller, Get, HttpStatus, Post, Query } from '@nestjs/common';
import { CurrentUser } from '../auth/access.decorator.js';
import type { Page, PageQuery } from '../http/pagination.js';
import { RespondsWith } from '../http/responds-with.decorator.js';
import type { UserRow } from '../users/users.table.js';
import {
  type FlaggedWeighIn,
  flaggedWeighInPageSchema,
  type ReviewDecision,
  reviewDecisionSchema,
  reviewQuerySchema,
  type ReviewResult,
  reviewResultSchema,
} from './weigh-in-review.dto.js';
import { WeighInReviewService } from './weigh-in-review.service.js';

@Controller('weigh-in-reviews')
export class WeighInReviewController {
  constructor(private readonly review: WeighInReviewService) {}

  @Get()
  @RespondsWith(HttpStatus.OK, flaggedWeighInPageSchema)
  listFlaggedWeighIns(
    @CurrentUser() user: UserRow,
    @Query({ schema: reviewQuerySchema }) query: PageQuery,
  ): Promise<Page<FlaggedWeighIn>> {
    return this.review.listFlaggedWeighIns(user, query);
  }

  @Post()
  @RespondsWith(HttpStatus.OK, reviewResultSchema)
  reviewWeighIns(
    @CurrentUser() user: UserRow,
    @Body({ schema: reviewDecisionSchema }) decision: ReviewDecision,
  ): Promise<ReviewResult> {
    return this.review.reviewWeighIns(user, decision);
  }
}
