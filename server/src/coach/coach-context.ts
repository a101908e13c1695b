import type { DaySummary } from '../days/days.dto.js';
import type { ParsedMealItem } from '../foods/foods.dto.js';
import type { ForecastDetail } from '../forecast/forecast.dto.js';
import type { Progress } from '../home/home.dto.js';
import type { Meal } from '../meals/meals.dto.js';
import type { TimelineWeek } from '../timeline/timeline.dto.js';
import type { UserRow } from '../users/users.table.js';
import type { Utterance } from './language/parse-utterance.js';

export const RECENT_DAY_COUNT = 7;

/** The read-only data that an answer can use. What few answers need is loaded on demand. */
export interface CoachContext extends Progress, Pick<UserRow, 'unit' | 'sex' | 'heightCm'> {
  parseFoods(text: string): Promise<ParsedMealItem[]>;
  /** Lists the RECENT_DAY_COUNT days before today, oldest first. */
  listRecentDays(): Promise<DaySummary[]>;
  /** Lists the Timeline's latest weeks, newest first. */
  listRecentWeeks(): Promise<TimelineWeek[]>;
  /** Lists the latest saved meals, newest first. */
  listRecentMeals(): Promise<Meal[]>;
  getForecastDetail(): Promise<ForecastDetail>;
}

export interface Answer {
  /** Markdown. */
  text: string;
  draft?: { items: ParsedMealItem[]; isYesterday: boolean };
  isModelExchange?: boolean;
}

/** Returns Markdown, or undefined when utterance has another intent. */
export type IntentHandler = (
  utterance: Utterance,
  context: CoachContext,
) => string | undefined | Promise<string | undefined>;
