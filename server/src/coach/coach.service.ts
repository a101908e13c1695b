import { randomUUID } from 'node:crypto';
import { HttpStatus, Injectable } from '@nestjs/common';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { secondsInDay } from 'date-fns/constants';
import { max } from 'date-fns/max';
import { subDays } from 'date-fns/subDays';
import { Database } from '../database/database.js';
import { ApiError } from '../http/api-error.js';
import { type Page, type PageQuery, toPage } from '../http/pagination.js';
import { MealsService } from '../meals/meals.service.js';
import { type RateLimit, RateLimiter } from '../rate-limit/rate-limiter.js';
import { Clock } from '../time/clock.js';
import type { UserRow } from '../users/users.table.js';
import { AnswerService } from './answer.service.js';
import type { Answer } from './coach-context.js';
import type { CoachMessage, CoachRequest, CoachResponse } from './coach.dto.js';
import { CoachRepository } from './coach.repository.js';
import type { CoachMessageRow } from './coach.table.js';

const HISTORY_MESSAGE_COUNT = 12;
const MESSAGES_PER_MEMBER: RateLimit = {
  name: 'coach',
  maxCount: 1000,
  windowSeconds: secondsInDay,
};

/** Stores and lists the conversation. AnswerService decides what is said. */
@Injectable()
export class CoachService {
  constructor(
    private readonly repository: CoachRepository,
    private readonly answers: AnswerService,
    private readonly meals: MealsService,
    private readonly database: Database,
    private readonly rateLimiter: RateLimiter,
    private readonly clock: Clock,
  ) {}

  async askCoach(
    user: UserRow,
    { id = randomUUID(), text, method = 'chat' }: CoachRequest,
  ): Promise<CoachResponse> {
    const storedResponse = await this.findResponse(user, id);
    if (storedResponse) return storedResponse;
    await this.rateLimiter.consume(MESSAGES_PER_MEMBER, user.id);

    const rows = await this.repository.listMessages(user.id, { limit: HISTORY_MESSAGE_COUNT });
    const history = rows.slice(0, HISTORY_MESSAGE_COUNT).reverse();
    const answer = await this.answers.createAnswer(user, text, history);
    // Messages are ordered by createdAt, and the clocks of two processes can differ.
    const createdAt = max([this.clock.now(), addMilliseconds(rows[0]?.createdAt ?? 0, 1)]);
    await this.database.runInTransaction(() =>
      this.storeExchange(user, { id, text, method }, answer, createdAt),
    );
    const response = await this.findResponse(user, id);
    if (!response) throw new ApiError(HttpStatus.CONFLICT, 'conflict', 'id belongs to an answer');
    return response;
  }

  async listMessages(user: UserRow, query: PageQuery): Promise<Page<CoachMessage>> {
    const rows = await this.repository.listMessages(user.id, query);
    return toPage(await this.loadMessages(user, rows), query.limit, ({ createdAt }) => createdAt);
  }

  /** Stores nothing when a concurrent request has already stored the exchange. */
  private async storeExchange(
    user: UserRow,
    { id, text, method }: Required<CoachRequest>,
    { draft, isModelExchange, text: answerText }: Answer,
    createdAt: Date,
  ): Promise<void> {
    const exchange = { userId: user.id, exchangeId: id, isModelExchange };
    const question = { ...exchange, id, role: 'user', text, createdAt } as const;
    if (!(await this.repository.insertMessage(question))) return;

    const meal =
      draft &&
      (await this.meals.createMeal(user, {
        id: randomUUID(),
        status: 'draft',
        method,
        text,
        items: draft.items,
        eatenAt: subDays(this.clock.now(), draft.isYesterday ? 1 : 0).toISOString(),
      }));
    await this.repository.insertMessage({
      ...exchange,
      role: 'assistant',
      text: answerText,
      mealId: meal?.id,
      createdAt: addMilliseconds(createdAt, 1),
    });
  }

  private async findResponse(user: UserRow, id: string): Promise<CoachResponse | undefined> {
    const messages = await this.loadMessages(user, await this.repository.listExchange(user.id, id));
    const [answer] = messages;
    return answer && { answer: answer.text, draftMeal: answer.draftMeal, messages };
  }

  private async loadMessages(user: UserRow, rows: CoachMessageRow[]): Promise<CoachMessage[]> {
    const mealIds = rows.flatMap(({ mealId }) => mealId ?? []);
    const mealRows = await this.repository.listMeals(user.id, mealIds);
    const meals = await this.meals.loadMeals(user.id, mealRows);
    return rows.map((row) => ({
      ...row,
      createdAt: row.createdAt.toISOString(),
      draftMeal: meals.find(({ id }) => id === row.mealId),
    }));
  }
}
