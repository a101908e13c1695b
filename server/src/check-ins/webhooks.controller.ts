import {
  applyDecorators,
  Body,
  Controller,
  Header,
  HttpCode,
  HttpStatus,
  Param,
  Post,
  UseGuards,
} from '@nestjs/common';
import { ApiExcludeController } from '@nestjs/swagger';
import { Public } from '../auth/access.decorator.js';
import { idSchema } from '../http/field-schemas.js';
import { WEBHOOK_PREFIX } from '../telephony/telephony.client.js';
import { buildEmptyTwiml } from '../telephony/twiml.js';
import { WebhookSignatureGuard } from '../telephony/webhook-signature.guard.js';
import { CallsService } from './calls/calls.service.js';
import { SmsRepliesService } from './replies/sms-replies.service.js';
import {
  type CallAnswer,
  callAnswerSchema,
  type CallInput,
  callInputSchema,
  type CallStep,
  callStepSchema,
  type InboundMessage,
  inboundMessageSchema,
  type MessageStatus,
  messageStatusSchema,
} from './webhooks.dto.js';

/** A route that the provider's signature authenticates and that responds with TwiML. */
function Webhook(path: string): MethodDecorator {
  return applyDecorators(
    Post(path),
    Public(),
    UseGuards(WebhookSignatureGuard),
    HttpCode(HttpStatus.OK),
    Header('content-type', 'text/xml; charset=utf-8'),
  );
}

@ApiExcludeController()
@Controller(WEBHOOK_PREFIX)
export class WebhooksController {
  constructor(
    private readonly smsReplies: SmsRepliesService,
    private readonly calls: CallsService,
  ) {}

  @Webhook('messages')
  async receiveMessage(
    @Body({ schema: inboundMessageSchema }) message: InboundMessage,
  ): Promise<string> {
    await this.smsReplies.receiveMessage(message);
    return buildEmptyTwiml();
  }

  @Webhook('message-status')
  async receiveMessageStatus(
    @Body({ schema: messageStatusSchema }) status: MessageStatus,
  ): Promise<string> {
    await this.smsReplies.receiveStatus(status);
    return buildEmptyTwiml();
  }

  @Webhook('calls/:checkInId')
  answerCall(
    @Param('checkInId', { schema: idSchema }) checkInId: string,
    @Body({ schema: callAnswerSchema }) { AnsweredBy }: CallAnswer,
  ): Promise<string> {
    return this.calls.answerCall(checkInId, AnsweredBy);
  }

  @Webhook('calls/:checkInId/:question/:attempt')
  receiveCallInput(
    @Param({ schema: callStepSchema }) step: CallStep,
    @Body({ schema: callInputSchema }) input: CallInput,
  ): Promise<string> {
    return this.calls.receiveInput(step, input);
  }
}
