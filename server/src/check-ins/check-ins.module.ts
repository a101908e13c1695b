import { Module } from '@nestjs/common';
import { CodesModule } from '../codes/codes.module.js';
import { FoodsModule } from '../foods/foods.module.js';
import { MealsModule } from '../meals/meals.module.js';
import { TelephonyModule } from '../telephony/telephony.module.js';
import { WeighInReviewModule } from '../weigh-in-review/weigh-in-review.module.js';
import { CallsService } from './calls/calls.service.js';
import { CheckInsRepository } from './check-ins.repository.js';
import { ReplyRecorder } from './replies/reply-recorder.js';
import { SmsRepliesService } from './replies/sms-replies.service.js';
import { SchedulesController } from './schedules/schedules.controller.js';
import { SchedulesRepository } from './schedules/schedules.repository.js';
import { SchedulesService } from './schedules/schedules.service.js';
import { CheckInDispatcher } from './sending/check-in-dispatcher.js';
import { CheckInSender } from './sending/check-in-sender.js';
import { WebhooksController } from './webhooks.controller.js';

@Module({
  imports: [CodesModule, FoodsModule, MealsModule, TelephonyModule, WeighInReviewModule],
  controllers: [SchedulesController, WebhooksController],
  providers: [
    CallsService,
    CheckInDispatcher,
    CheckInSender,
    CheckInsRepository,
    ReplyRecorder,
    SchedulesRepository,
    SchedulesService,
    SmsRepliesService,
  ],
})
export class CheckInsModule {}
