import { type SQL, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { workouts } from './fitness.table.js';

const other = alias(workouts, 'other');

type WorkoutTable = typeof workouts | typeof other;

function buildDuration(table: WorkoutTable): SQL {
  return sql`(${table.durationMin} * interval '1 minute')`;
}

function buildEnd(table: WorkoutTable): SQL {
  return sql`(${table.start} + ${buildDuration(table)})`;
}

/** A known type ranks first, then known kcal, then the longer recording. */
function buildRank(table: WorkoutTable): SQL {
  return sql`(${table.category} <> 'other', ${table.kcal} is not null, ${table.durationMin}, ${table.externalId})`;
}

/** Implied by isSameTime; stated separately so that the index on start applies. */
const isNearby = sql`${other.start}
  between ${workouts.start} - ${buildDuration(workouts)} and ${buildEnd(workouts)}`;

/** The overlap covers at least half of the longer recording. */
const isSameTime = sql`
  least(${buildEnd(other)}, ${buildEnd(workouts)}) - greatest(${other.start}, ${workouts.start})
  >= greatest(${buildDuration(other)}, ${buildDuration(workouts)}) / 2`;

/** Two apps may give one activity different types of a category, or no type. */
const isSameActivity = sql`(
  ${other.displayName} = ${workouts.displayName}
  or (${other.sourceApp} <> ${workouts.sourceApp} and ${workouts.category} in (${other.category}, 'other'))
)`;

/**
 * Matches one row of each workout that was recorded several times. OFFSET 0 keeps the subquery an
 * index lookup for each row: with stale statistics, a join would compare all of a member's pairs.
 */
export const isPreferredCopy = sql`not exists (
  select from ${workouts} as ${other}
  where ${other.userId} = ${workouts.userId}
    and ${isNearby} and ${isSameTime} and ${isSameActivity}
    and ${buildRank(other)} > ${buildRank(workouts)}
  offset 0
)`;
