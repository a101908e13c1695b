import type { DaySummary, MealItem, TimelineDay } from '@/api/generated/client.schemas';
import type { LocalDate } from '@/lib/dates';
import { getRecordId, isUnsynced } from './queueEntries';
import type { Log, QueueEntry } from './writeQueue.types';

export type TimelineLog = Log & {
  /** The record's oldest write that the server has not stored. */
  unsyncedEntry?: QueueEntry;
  /** A photo that is still in PhotoStorage. */
  photoId?: string;
};

export type FailedLog = TimelineLog & { unsyncedEntry: QueueEntry };

export interface MergedDay {
  date: LocalDate;
  /** Absent for a day that only the queue knows of. */
  summary?: DaySummary;
  logs: TimelineLog[];
}

export function getLogTime(log: Log): string {
  return log.type === 'meal' ? log.record.eatenAt : log.record.takenAt;
}

function isFailed(log: TimelineLog | null): log is FailedLog {
  return log?.unsyncedEntry?.status === 'failed';
}

/** Maps each queued record's id to its latest state, or to null when it is deleted. */
function resolveEntries(entries: QueueEntry[]): Map<string, TimelineLog | null> {
  const logsById = new Map<string, TimelineLog | null>();
  for (const entry of entries) {
    const previous = logsById.get(getRecordId(entry));
    const log = {
      ...entry.write,
      unsyncedEntry: previous?.unsyncedEntry ?? (isUnsynced(entry) ? entry : undefined),
      photoId: entry.write.photoId ?? previous?.photoId,
    };
    const isDeleted = entry.write.operation === 'delete' && entry.status !== 'failed';
    logsById.set(getRecordId(entry), isDeleted ? null : log);
  }
  return logsById;
}

export function listFailedLogs(entries: QueueEntry[]): FailedLog[] {
  return [...resolveEntries(entries).values()].filter(isFailed);
}

/** Applies queued writes, except failed ones, to the server's days. The result is newest first. */
export function mergeQueuedLogs(serverDays: TimelineDay[], entries: QueueEntry[]): MergedDay[] {
  const logsById = new Map<string, TimelineLog>();
  for (const { weighIns, meals } of serverDays) {
    for (const record of weighIns) logsById.set(record.id, { type: 'weighIn', record });
    for (const record of meals) logsById.set(record.id, { type: 'meal', record });
  }
  for (const [recordId, log] of resolveEntries(entries)) {
    if (log === null) logsById.delete(recordId);
    else if (!isFailed(log)) logsById.set(recordId, log);
  }

  const summariesByDate = new Map(serverDays.map((day) => [day.date, day]));
  const daysByDate = new Map<LocalDate, MergedDay>();
  for (const log of logsById.values()) {
    const date = log.record.localDate;
    const day = daysByDate.get(date) ?? { date, summary: summariesByDate.get(date), logs: [] };
    day.logs.push(log);
    daysByDate.set(date, day);
  }

  const days = [...daysByDate.values()].sort((first, second) =>
    first.date < second.date ? 1 : -1,
  );
  for (const { logs } of days) {
    logs.sort((first, second) => Date.parse(getLogTime(second)) - Date.parse(getLogTime(first)));
  }
  return days;
}

/** Lists the items of the day's saved meals, queued ones included. */
export function listEatenItems({ logs }: MergedDay): MealItem[] {
  return logs.flatMap((log) =>
    log.type === 'meal' && log.record.status === 'saved' ? log.record.items : [],
  );
}
