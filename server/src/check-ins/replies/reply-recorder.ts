import { Injectable } from '@nestjs/common';
import type { ParsedMealItem } from '../../foods/foods.dto.js';
import { FoodsService } from '../../foods/foods.service.js';
import { MealsService } from '../../meals/meals.service.js';
import type { UserRow } from '../../users/users.table.js';
import { WeighInFlaggingService } from '../../weigh-in-review/weigh-in-flagging.service.js';
import { CheckInsRepository } from '../check-ins.repository.js';
import { type ParsedReply, parseReply } from './parse-reply.js';

const NOT_A_MEAL = /^(how|what|why|who)\b|^(i )?(skip|haven'?t|didn'?t|(ate |had )?nothing)/i;
const EATING_CUE = /^(i )?(just )?(ate|had)\b|\bfor (breakfast|lunch|dinner)\b/i;

interface Reply {
  /** Identifies the records that the reply creates, so recording it again has no effect. */
  id: string;
  text: string;
  receivedAt: Date;
}

export interface RecordedReply extends Pick<ParsedReply, 'weight' | 'weightIssue'> {
  needsReview?: boolean;
  mealItems?: ParsedMealItem[];
}

/** Turns what a member texted or said into a weigh-in, a meal draft, or both. */
@Injectable()
export class ReplyRecorder {
  constructor(
    private readonly checkIns: CheckInsRepository,
    private readonly weighIns: WeighInFlaggingService,
    private readonly foods: FoodsService,
    private readonly meals: MealsService,
  ) {}

  async recordReply(user: UserRow, reply: Reply): Promise<RecordedReply> {
    const lastWeighIn = await this.checkIns.findLastAcceptedWeighIn(user.id);
    const { weight, weightIssue, remainingText } = parseReply(reply.text, {
      unit: user.unit,
      lastWeightKg: lastWeighIn?.weightKg,
    });
    return {
      weight,
      weightIssue,
      needsReview: weight && (await this.recordWeight(user, reply, weight.weightKg)),
      mealItems: await this.recordMeal(user, { ...reply, text: remainingText }),
    };
  }

  /** Resolves to undefined when text describes no meal. */
  async recordMeal(user: UserRow, reply: Reply): Promise<ParsedMealItem[] | undefined> {
    const { id, text, receivedAt } = reply;
    if (text === '' || NOT_A_MEAL.test(text)) return undefined;
    const items = await this.foods.parseMealText(user.id, text);
    if (!items.some(({ kcal }) => kcal !== null || EATING_CUE.test(text))) return undefined;

    await this.meals.createMeal(user, {
      id,
      text,
      items,
      eatenAt: receivedAt.toISOString(),
      method: 'checkin',
      status: 'draft',
    });
    return items;
  }

  /** Resolves to true when the weigh-in is held for review. */
  private async recordWeight(user: UserRow, reply: Reply, weightKg: number): Promise<boolean> {
    const externalId = `check-in:${reply.id}`;
    const inserted = await this.weighIns.storeWeighIn(user, {
      externalId,
      weightKg,
      takenAt: reply.receivedAt,
      source: 'checkin',
    });
    const weighIn = inserted ?? (await this.checkIns.findWeighIn(user.id, externalId));
    return weighIn?.status === 'pending_review';
  }
}
