import type { Database } from '../../src/database/database.js';
import { DailyLogsRepository } from '../../src/forecast/daily-logs.repository.js';
import { computeAdherence } from '../../src/forecast/engine/adherence.js';
import { INTAKE_WINDOW_DAYS } from '../../src/forecast/engine/forecast-input.js';
import { computeForecast } from '../../src/forecast/engine/forecast.js';
import { computeProjection } from '../../src/forecast/engine/projection.js';
import { computeTrend } from '../../src/forecast/engine/trend.js';
import { listSnapshotPoints } from '../../src/forecast/snapshots/snapshot-scoring.js';
import { SnapshotsRepository } from '../../src/forecast/snapshots/snapshots.repository.js';
import {
  forecastSnapshots,
  type NewSnapshotRow,
} from '../../src/forecast/snapshots/snapshots.table.js';
import { GoalsRepository } from '../../src/goals/goals.repository.js';
import { listDueTargets } from '../../src/targets/list-due-targets.js';
import { TargetsRepository } from '../../src/targets/targets.repository.js';
import { intakeTargets } from '../../src/targets/targets.table.js';
import { addDays, type LocalDate, toInstant, toLocalDate } from '../../src/time/local-date.js';
import type { UserRow } from '../../src/users/users.table.js';
import { insertRows } from './insert-logs.js';

/** Stores the targets and snapshots that opening Home after each past weigh-in would have stored. */
export async function replayForecasts(
  database: Database,
  user: UserRow,
  today: LocalDate,
): Promise<void> {
  const dailyLogs = new DailyLogsRepository(database);
  const goal = await new GoalsRepository(database).getCurrentGoal(user.id);
  const goalStartDate = toLocalDate(goal.createdAt, user.timeZone);
  const [latestSnapshot] = await new SnapshotsRepository(database).listSnapshots(user.id, 1);
  const afterDate = latestSnapshot?.localDate ?? goalStartDate;
  const trend = computeTrend(await dailyLogs.listAllWeights(user.id));
  const intakes = await dailyLogs.listNutrition(
    user.id,
    addDays(afterDate, -INTAKE_WINDOW_DAYS),
    today,
  );
  const targets = await new TargetsRepository(database).listLatestTargets(user.id, 1);
  const snapshots: NewSnapshotRow[] = [];

  trend.forEach(({ date, weightKg }, index) => {
    if (weightKg === null || date <= afterDate || date >= today) return;
    const input = {
      today: date,
      profile: user,
      goal,
      goalStartDate,
      intakes,
      trend: trend.slice(0, index + 1),
    };
    targets.push(...listDueTargets(user, input, targets.at(-1)));
    const projection = computeProjection(input);
    snapshots.push({
      ...computeForecast(input, projection),
      userId: user.id,
      localDate: date,
      computedAt: toInstant(date, '08:00', user.timeZone),
      adherence: computeAdherence(intakes, targets, date).score,
      points: listSnapshotPoints(projection),
    });
  });
  await insertRows(database, intakeTargets, targets);
  await insertRows(database, forecastSnapshots, snapshots);
}
