import type { ImportPoint, ImportSummary } from './imports.dto.js';
import type { IntakeDay } from './select-intake-days.js';
import type { ImportedWeighIn } from './select-weigh-ins.js';
import type { SkippedRows } from './skipped-rows.js';

const CHART_POINT_COUNT = 180;

/** Sorts points by date and keeps an evenly spaced sample that includes the first and the last. */
function samplePoints(points: ImportPoint[]): ImportPoint[] {
  const step = Math.ceil(points.length / CHART_POINT_COUNT);
  return points
    .toSorted((left, right) => left.date.localeCompare(right.date))
    .filter((_, index) => index % step === 0 || index === points.length - 1);
}

export function summarizeImport(
  weighIns: ImportedWeighIn[],
  intakeDays: IntakeDay[],
  skippedRows: SkippedRows,
): ImportSummary {
  const weightKgPoints = samplePoints(
    weighIns.map(({ localDate, weightKg }) => ({ date: localDate, value: weightKg })),
  );
  const intakeKcalPoints = samplePoints(
    intakeDays.map(({ localDate, totalKcal }) => ({ date: localDate, value: totalKcal })),
  );
  const dates = [...weightKgPoints, ...intakeKcalPoints].map(({ date }) => date).toSorted();
  return {
    unitQuestion: null,
    dateOrderQuestion: null,
    weighInCount: weighIns.length,
    intakeDayCount: intakeDays.length,
    firstDate: dates[0] ?? null,
    lastDate: dates.at(-1) ?? null,
    weightKgPoints,
    intakeKcalPoints,
    skippedRows: skippedRows.listGroups(),
  };
}
