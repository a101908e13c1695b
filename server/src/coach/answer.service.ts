import { Injectable } from '@nestjs/common';
import { DaysService } from '../days/days.service.js';
import { FoodsService } from '../foods/foods.service.js';
import { ForecastService } from '../forecast/forecast.service.js';
import { HomeService } from '../home/home.service.js';
import { LanguageModelClient } from '../language-model/language-model.client.js';
import { MealsService } from '../meals/meals.service.js';
import { addDays } from '../time/local-date.js';
import { TimelineService } from '../timeline/timeline.service.js';
import type { UserRow } from '../users/users.table.js';
import { type Answer, type CoachContext, RECENT_DAY_COUNT } from './coach-context.js';
import type { CoachMessageRow } from './coach.table.js';
import { computeAnswer } from './intents/compute-answer.js';
import type { Utterance } from './language/parse-utterance.js';
import { parseConversation } from './language/parse-conversation.js';
import { buildModelRequest } from './model/build-model-request.js';
import { findSafetyAnswer, isUnsafeAdvice } from './safety/safety-rules.js';

const RECENT_MEAL_COUNT = 20;
const RECENT_WEEK_COUNT = 3;

/** Answers from the safety rules, otherwise the language model, otherwise by computation. */
@Injectable()
export class AnswerService {
  constructor(
    private readonly home: HomeService,
    private readonly days: DaysService,
    private readonly timeline: TimelineService,
    private readonly forecasts: ForecastService,
    private readonly meals: MealsService,
    private readonly foods: FoodsService,
    private readonly model: LanguageModelClient,
  ) {}

  /** history is oldest first. Nothing is stored. */
  async createAnswer(user: UserRow, text: string, history: CoachMessageRow[]): Promise<Answer> {
    const context = await this.loadContext(user);
    const earlierTexts = history.filter(({ role }) => role === 'user').map((row) => row.text);
    const utterance = parseConversation(text, earlierTexts);

    const safetyText = findSafetyAnswer(utterance, context);
    if (safetyText) return { text: safetyText };
    return (
      (await this.askModel(user, utterance, history, context)) ?? computeAnswer(utterance, context)
    );
  }

  private async askModel(
    user: UserRow,
    utterance: Utterance,
    history: CoachMessageRow[],
    context: CoachContext,
  ): Promise<Answer | undefined> {
    if (!this.model.isAvailableTo(user)) return undefined;
    const request = await buildModelRequest(utterance.originalText, history, context);
    const { output } = await this.model.generateObject(user, request);
    if (!output || isUnsafeAdvice(output.answer, context)) return undefined;

    const mealText = utterance.isQuestion ? null : output.eatenMeal;
    const items = mealText ? await context.parseFoods(mealText) : [];
    const draft =
      items.length > 0 ? { items, isYesterday: utterance.period === 'yesterday' } : undefined;
    return { text: output.answer, draft, isModelExchange: true };
  }

  private async loadContext(user: UserRow): Promise<CoachContext> {
    const progress = await this.home.getProgress(user);
    const { date } = progress.today;
    return {
      ...progress,
      unit: user.unit,
      sex: user.sex,
      heightCm: user.heightCm,
      parseFoods: (text) => this.foods.parseMealText(user.id, text),
      listRecentDays: () =>
        this.days.listDaySummaries(user, addDays(date, -RECENT_DAY_COUNT), addDays(date, -1)),
      listRecentWeeks: async () =>
        (await this.timeline.listWeeks(user, { limit: RECENT_WEEK_COUNT })).items,
      listRecentMeals: async () =>
        (await this.meals.listMeals(user, { status: 'saved', limit: RECENT_MEAL_COUNT })).items,
      getForecastDetail: () => this.forecasts.getForecastDetail(user),
    };
  }
}
