import type { LocalDate } from '@/lib/dates';

export interface HistoryPoint {
  date: LocalDate;
  trendKg: number;
  /** The day's mean reading; null on a day with no weigh-in. */
  weightKg: number | null;
}

export interface LinePoint {
  date: LocalDate;
  kg: number;
}

export interface ProjectionPoint extends LinePoint {
  lowKg: number;
  highKg: number;
}

export interface WeightChartData {
  today: LocalDate;
  history: HistoryPoint[];
  projection: ProjectionPoint[];
  goal?: {
    weightKg: number;
    /** Where the projection crosses weightKg. */
    date: LocalDate | null;
    /** Half the width of the range that a maintenance goal keeps. */
    toleranceKg?: number;
  };
  /** A second projected line, such as a what-if scenario. */
  comparison?: LinePoint[];
}
