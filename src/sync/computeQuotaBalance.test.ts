import { NOW, OATMEAL, startTestQueue } from '../../test/support/writeQueue';
import { computeQuotaBalance } from './computeQuotaBalance';

function buildQuota(overrides) {
  return {
    weekStart: '2027-01-04',
    used: 0,
    limit: 3,
    resetsAt: '2027-01-11T00:00:00.000Z',
    chargedLogIds: [],
    ...overrides,
  };
}

describe('computeQuotaBalance', () => {
  it('subtracts cached and queued logs', () => {
    const { queue, logWeight } = startTestQueue({ isOnline: false });
    logWeight(80);

    const balance = computeQuotaBalance(buildQuota({ used: 1 }), queue.getEntries(), new Date(NOW));

    expect(balance.remainingCount).toBe(1);
  });

  it('counts a queued log once when the server has already charged it', () => {
    const { queue, logWeight } = startTestQueue({ isOnline: false });
    const quota = buildQuota({ used: 1, chargedLogIds: [logWeight(80).id] });

    expect(computeQuotaBalance(quota, queue.getEntries(), new Date(NOW)).remainingCount).toBe(2);
  });

  it('starts a new week at resetsAt without the server', () => {
    const balance = computeQuotaBalance(buildQuota({ used: 3 }), [], new Date('2027-01-11'));

    expect(balance).toEqual({ limit: 3, remainingCount: 3, resetsAt: '2027-01-18T00:00:00.000Z' });
  });

  it('returns null for a Pro account', () => {
    expect(computeQuotaBalance(buildQuota({ limit: null }), [], new Date(NOW))).toBeNull();
  });
});

describe('a save at the limit', () => {
  const meal = { eatenAt: NOW, method: 'chat', items: [OATMEAL] };

  it('queues nothing', () => {
    const { queue, actions, logWeight } = startTestQueue({
      isOnline: false,
      quota: buildQuota({ used: 2 }),
    });
    logWeight(80);

    expect(actions.createMeal(meal)).toEqual({ status: 'quota_exceeded' });
    expect(queue.getEntries()).toHaveLength(1);
  });

  it('keeps a draft but does not confirm it', () => {
    const { queue, actions } = startTestQueue({ isOnline: false, quota: buildQuota({ used: 3 }) });
    actions.createMeal({ ...meal, status: 'draft' });

    const result = actions.updateMeal(queue.getEntries()[0].write.record, { status: 'saved' });

    expect(result).toEqual({ status: 'quota_exceeded' });
  });

  it('still edits a saved meal', () => {
    const { queue, actions } = startTestQueue({ isOnline: false, quota: buildQuota({ used: 2 }) });
    actions.createMeal(meal);

    const result = actions.updateMeal(queue.getEntries()[0].write.record, {
      status: 'saved',
      items: [OATMEAL, OATMEAL],
    });

    expect(result.status).toBe('queued');
  });
});
