import { extendTrend, type TrendPoint } from '../forecast/engine/trend.js';
import { fromDayNumber, type LocalDate, toDayNumber } from '../time/local-date.js';
import { computeExpectedRange, type ExpectedRange } from '../weigh-ins/expected-range.js';

/** Older days make up less than 0.01% of the trend. */
export const TREND_WINDOW_DAYS = 90;

export interface Reading {
  weightKg: number;
  takenAt: Date;
  localDate: LocalDate;
}

/** The trend of readings that are added one by one, in time order or in reverse time order. */
export class RunningTrend {
  private previousPoint: TrendPoint | undefined;
  private point: TrendPoint | undefined;
  private lastTakenAt: Date | undefined;
  private dayTotalKg = 0;
  private dayReadingCount = 0;

  constructor(private readonly direction: 'forward' | 'backward') {}

  addReading(reading: Reading): void {
    const date = this.getTrendDate(reading);
    if (date !== this.point?.date) {
      this.previousPoint = this.point;
      this.dayTotalKg = 0;
      this.dayReadingCount = 0;
    }
    this.dayTotalKg += reading.weightKg;
    this.dayReadingCount += 1;
    const weightKg = this.dayTotalKg / this.dayReadingCount;
    this.point = extendTrend(this.previousPoint, { date, weightKg }).at(-1);
    this.lastTakenAt = reading.takenAt;
  }

  /** With nextAccepted, the trend on the reading's date follows the interpolated days up to it. */
  computeRange(reading: Reading, nextAccepted?: Reading): ExpectedRange | undefined {
    if (!this.point || !this.lastTakenAt) return undefined;
    const date = this.getTrendDate(reading);
    const laterPoints = nextAccepted
      ? extendTrend(this.point, {
          date: this.getTrendDate(nextAccepted),
          weightKg: nextAccepted.weightKg,
        })
      : [];
    const { trendKg } = laterPoints.find((point) => point.date === date) ?? this.point;
    return computeExpectedRange(trendKg, this.lastTakenAt, reading.takenAt);
  }

  /**
   * extendTrend needs ascending dates. A backward trend therefore negates day numbers, and a
   * reading whose date steps back after westward travel counts towards the current day.
   */
  private getTrendDate({ localDate }: Reading): LocalDate {
    const date = this.direction === 'forward' ? localDate : fromDayNumber(-toDayNumber(localDate));
    return this.point && date < this.point.date ? this.point.date : date;
  }
}
