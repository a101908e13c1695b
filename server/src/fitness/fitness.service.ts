import { Injectable } from '@nestjs/common';
import { daysInWeek } from 'date-fns/constants';
import { type Page, type PageQuery, toPage } from '../http/pagination.js';
import { Clock } from '../time/clock.js';
import { addDays, toLocalDate } from '../time/local-date.js';
import type { UserRow } from '../users/users.table.js';
import { type FitnessWeek, type FitnessWeekQuery, toWorkout, type Workout } from './fitness.dto.js';
import type { DailyStepsRow } from './fitness.table.js';
import { StepsRepository } from './steps.repository.js';
import { WorkoutsRepository } from './workouts.repository.js';

function computeAverageStepCount(days: DailyStepsRow[]): number | null {
  if (days.length === 0) return null;
  return Math.round(days.reduce((total, day) => total + day.count, 0) / days.length);
}

@Injectable()
export class FitnessService {
  constructor(
    private readonly workouts: WorkoutsRepository,
    private readonly steps: StepsRepository,
    private readonly clock: Clock,
  ) {}

  async listWorkouts(user: UserRow, query: PageQuery): Promise<Page<Workout>> {
    const rows = await this.workouts.listWorkouts(user.id, query);
    return toPage(rows.map(toWorkout), query.limit, (workout) => workout.start);
  }

  async getFitnessWeek(user: UserRow, query: FitnessWeekQuery): Promise<FitnessWeek> {
    const today = toLocalDate(this.clock.now(), user.timeZone);
    const endDate = query.endDate ?? today;
    const startDate = addDays(endDate, 1 - daysInWeek);
    const [stepDays, workoutTotals] = await Promise.all([
      this.steps.listSteps(user.id, startDate, endDate),
      this.workouts.sumWorkouts(user.id, startDate, endDate),
    ]);
    return {
      ...workoutTotals,
      steps: Array.from({ length: daysInWeek }, (_, dayIndex) => {
        const date = addDays(startDate, dayIndex);
        return { date, count: stepDays.find((day) => day.date === date)?.count ?? null };
      }),
      averageStepCount: computeAverageStepCount(stepDays.filter(({ date }) => date < today)),
      stepSource: stepDays.at(-1) ?? null,
    };
  }
}
