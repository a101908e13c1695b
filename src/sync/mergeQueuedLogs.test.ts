import { buildWeighIn, TODAY } from '../../test/support/builders';
import { buildMeal, buildTimelineDay } from '../../test/support/timelineBuilders';
import { startTestQueue } from '../../test/support/writeQueue';
import { listFailedLogs, mergeQueuedLogs } from './mergeQueuedLogs';

const weighIn = buildWeighIn({ weightKg: 81.4 });
const meal = buildMeal();
const serverDays = [buildTimelineDay({ weighIns: [weighIn], meals: [meal] })];

const listIdsByDate = (entries) =>
  mergeQueuedLogs(serverDays, entries).map(({ date, logs }) => [
    date,
    logs.map(({ record }) => record.id),
  ]);

describe('mergeQueuedLogs', () => {
  it('orders queued and stored logs by time', () => {
    const { queue, logWeight } = startTestQueue({ isOnline: false });

    const { id } = logWeight(80);

    expect(listIdsByDate(queue.getEntries())).toEqual([[TODAY, [id, meal.id, weighIn.id]]]);
  });

  it('lists a log once when it is both stored and queued', () => {
    const { queue, actions } = startTestQueue({ isOnline: false });

    actions.createWeighIn(weighIn);

    expect(listIdsByDate(queue.getEntries())).toEqual([[TODAY, [meal.id, weighIn.id]]]);
  });

  it('moves a log to the day of its queued edit', () => {
    const { queue, actions } = startTestQueue({ isOnline: false });

    actions.updateMeal(meal, { eatenAt: '2027-01-02T08:00:00Z' });

    expect(listIdsByDate(queue.getEntries())).toEqual([
      [TODAY, [weighIn.id]],
      ['2027-01-02', [meal.id]],
    ]);
  });

  it('shows the stored value while an edit is failed', () => {
    const { queue, actions } = startTestQueue({ isOnline: false });
    actions.updateWeighIn(weighIn, { weightKg: 70 });
    const entries = queue.getEntries().map((entry) => ({ ...entry, status: 'failed' }));

    expect(mergeQueuedLogs(serverDays, entries)[0].logs[1].record.weightKg).toBe(81.4);
    expect(listFailedLogs(entries)).toMatchObject([{ record: { weightKg: 70 } }]);
  });
});
