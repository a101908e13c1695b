import { countDaysBetween, MAX_TREND_GAP_DAYS } from '../forecast/engine/trend.js';
import type { ExpectedRange } from '../weigh-ins/expected-range.js';
import { type Reading, RunningTrend } from './running-trend.js';

/** The readings between two consecutive accepted weigh-ins, oldest first. */
interface Gap {
  previous: Reading | undefined;
  next: Reading | undefined;
  readings: Reading[];
}

function groupByGap(history: Reading[], readings: Reading[]): Gap[] {
  const acceptedReadings = new Set(history);
  const allReadings = [...history, ...readings].toSorted(
    (first, second) => first.takenAt.getTime() - second.takenAt.getTime(),
  );
  let gap: Gap = { previous: undefined, next: undefined, readings: [] };
  const gaps = [gap];
  for (const reading of allReadings) {
    if (acceptedReadings.has(reading)) {
      gap.next = reading;
      gap = { previous: reading, next: undefined, readings: [] };
      gaps.push(gap);
    } else {
      gap.readings.push(reading);
    }
  }
  return gaps;
}

/** Where the trend has no value, a reading is evaluated from the nearer accepted weigh-in. */
function isEvaluatedBackward({ localDate }: Reading, { previous, next }: Gap): boolean {
  if (!next) return false;
  if (!previous) return true;
  const daysSincePrevious = countDaysBetween(previous.localDate, localDate);
  const daysUntilNext = countDaysBetween(localDate, next.localDate);
  return (
    daysSincePrevious + daysUntilNext > MAX_TREND_GAP_DAYS && daysUntilNext < daysSincePrevious
  );
}

/**
 * Returns each reading's expected range at its own time, given the accepted weigh-ins in history.
 * A reading that shouldAccept approves joins the trend for those that are evaluated after it.
 */
export function computeReadingRanges(
  history: Reading[],
  readings: Reading[],
  shouldAccept: (reading: Reading, range: ExpectedRange | undefined) => boolean,
): Map<Reading, ExpectedRange | undefined> {
  const ranges = new Map<Reading, ExpectedRange | undefined>();

  function evaluateReading(reading: Reading, trend: RunningTrend, nextAccepted?: Reading): void {
    const range = trend.computeRange(reading, nextAccepted);
    ranges.set(reading, range);
    if (shouldAccept(reading, range)) trend.addReading(reading);
  }

  const forwardTrend = new RunningTrend('forward');
  for (const gap of groupByGap(history, readings)) {
    if (gap.previous) forwardTrend.addReading(gap.previous);
    const backwardReadings: Reading[] = [];
    for (const reading of gap.readings) {
      if (isEvaluatedBackward(reading, gap)) backwardReadings.push(reading);
      else evaluateReading(reading, forwardTrend, gap.next);
    }
    if (!gap.next || backwardReadings.length === 0) continue;

    const backwardTrend = new RunningTrend('backward');
    backwardTrend.addReading(gap.next);
    for (const reading of backwardReadings.toReversed()) evaluateReading(reading, backwardTrend);
  }
  return ranges;
}
