import { Body, Controller, Get, HttpStatus, Post } from '@nestjs/common';
import { CurrentUser } from '../auth/access.decorator.js';
import { RespondsWith } from '../http/responds-with.decorator.js';
import type { UserRow } from '../users/users.table.js';
import {
  type RedeemReceipt,
  redeemReceiptSchema,
  type Subscription,
  subscriptionSchema,
} from './subscription.dto.js';
import { SubscriptionService } from './subscription.service.js';

@Controller('subscription')
export class SubscriptionController {
  constructor(private readonly subscription: SubscriptionService) {}

  @Get()
  @RespondsWith(HttpStatus.OK, subscriptionSchema)
  getSubscription(@CurrentUser() user: UserRow): Promise<Subscription> {
    return this.subscription.getSubscription(user);
  }

  @Post()
  @RespondsWith(HttpStatus.OK, subscriptionSchema)
  redeemReceipt(
    @CurrentUser() user: UserRow,
    @Body({ schema: redeemReceiptSchema }) body: RedeemReceipt,
  ): Promise<Subscription> {
    return this.subscription.redeemReceipt(user, body.receipt);
  }
}
