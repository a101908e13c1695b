import { Injectable } from '@nestjs/common';
import { TelephonyClient } from '../../telephony/telephony.client.js';
import { buildGatherTwiml, buildHangupTwiml } from '../../telephony/twiml.js';
import { Clock } from '../../time/clock.js';
import type { UserRow } from '../../users/users.table.js';
import { CheckInsRepository } from '../check-ins.repository.js';
import { type RecordedReply, ReplyRecorder } from '../replies/reply-recorder.js';
import type { CallInput, CallStep } from '../webhooks.dto.js';
import { buildQuestion, buildReadBack, CLOSING, GREETING, NOT_UNDERSTOOD } from './call-prompts.js';

const MAX_ATTEMPTS_PER_QUESTION = 2;
const MACHINE_ANSWER = /^(machine|fax)/;
const SKIP_REQUEST = /\b(skip|next|no|none|nothing|not yet|haven't|didn't|don't know)\b/i;

/** The dialogue of a check-in call. Each method resolves to TwiML; the state is in the URL. */
@Injectable()
export class CallsService {
  constructor(
    private readonly checkIns: CheckInsRepository,
    private readonly recorder: ReplyRecorder,
    private readonly telephony: TelephonyClient,
    private readonly clock: Clock,
  ) {}

  async answerCall(checkInId: string, answeredBy: string): Promise<string> {
    const call = await this.checkIns.findCheckIn(checkInId);
    if (!call || MACHINE_ANSWER.test(answeredBy)) return buildHangupTwiml();
    const question = call.checkIn.asksForWeight ? 'weight' : 'meal';
    return this.askQuestion(call.user, { checkInId, question, attempt: 1 }, [GREETING]);
  }

  async receiveInput(step: CallStep, input: CallInput): Promise<string> {
    const call = await this.checkIns.findCheckIn(step.checkInId);
    if (!call) return buildHangupTwiml();

    const reply = await this.recordInput(call.user, step, input);
    const sentences = buildReadBack(reply);
    if (sentences.length === 0 && !SKIP_REQUEST.test(input.SpeechResult)) {
      sentences.push(NOT_UNDERSTOOD);
      if (step.attempt < MAX_ATTEMPTS_PER_QUESTION) {
        return this.askQuestion(call.user, { ...step, attempt: step.attempt + 1 }, sentences);
      }
    }
    if (step.question === 'weight' && !reply.mealItems) {
      return this.askQuestion(call.user, { ...step, question: 'meal', attempt: 1 }, sentences);
    }
    return buildHangupTwiml([...sentences, CLOSING].join(' '));
  }

  private async recordInput(
    user: UserRow,
    { checkInId, question }: CallStep,
    { Digits, SpeechResult }: CallInput,
  ): Promise<RecordedReply> {
    const source = { id: checkInId, receivedAt: this.clock.now() };
    if (question === 'weight') {
      return this.recorder.recordReply(user, { ...source, text: Digits || SpeechResult });
    }
    const text = /^[1-9]\d{1,3}$/.test(Digits) ? `${Digits} kcal` : SpeechResult;
    return { mealItems: await this.recorder.recordMeal(user, { ...source, text }) };
  }

  private askQuestion(user: UserRow, step: CallStep, leadingSentences: string[]): string {
    return buildGatherTwiml(
      [...leadingSentences, buildQuestion(step.question, user.unit)].join(' '),
      this.telephony.buildWebhookUrl(`calls/${step.checkInId}/${step.question}/${step.attempt}`),
    );
  }
}
