import type { HealthBatch, HealthWeighIn } from '@/api/generated/client.schemas';

const MAX_LIST_LENGTH = 500;

/** Weigh-ins are ordered outwards from signedUpAt, like the ranges of planHistoryRanges. */
export function splitIntoBatches(records: HealthBatch, signedUpAt: Date): HealthBatch[] {
  const getDistanceMs = ({ takenAt }: HealthWeighIn): number =>
    Math.abs(Date.parse(takenAt) - signedUpAt.getTime());
  const { workouts = [], steps = [], deletedExternalIds = [] } = records;
  const weighIns = [...(records.weighIns ?? [])].sort(
    (first, second) => getDistanceMs(first) - getDistanceMs(second),
  );
  return [
    ...splitList(deletedExternalIds).map((items) => ({ deletedExternalIds: items })),
    ...splitList(weighIns).map((items) => ({ weighIns: items })),
    ...splitList(workouts).map((items) => ({ workouts: items })),
    ...splitList(steps).map((items) => ({ steps: items })),
  ];
}

function splitList<Item>(items: Item[]): Item[][] {
  return Array.from({ length: Math.ceil(items.length / MAX_LIST_LENGTH) }, (_, index) =>
    items.slice(index * MAX_LIST_LENGTH, (index + 1) * MAX_LIST_LENGTH),
  );
}
