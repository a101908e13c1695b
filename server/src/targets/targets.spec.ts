import { describe, expect, it } from 'vitest';
import { startTestServer } from '../../test/support/test-server.js';
import { insertWeighIns } from '../../test/support/weight-history.js';
import { DaysService } from '../days/days.service.js';
import { UsersRepository } from '../users/users.repository.js';

const server = await startTestServer();

async function listTargetsKcal(user, fromDate, toDate) {
  const row = await server.app.get(UsersRepository).findUser(user.id);
  const days = await server.app.get(DaysService).listDaySummaries(row, fromDate, toDate);
  return days.map((day) => day.target.kcal);
}

describe('target intake', () => {
  it('changes on Monday, not with each weigh-in', async () => {
    const user = await server.createUser();
    await insertWeighIns(server, user, [{ date: '2027-01-07', weightKg: 70 }]);

    await user.setTime('2027-01-12T12:00:00Z');

    expect(await listTargetsKcal(user, '2027-01-10', '2027-01-12')).toEqual([2021, 2012, 2012]);
  });

  it('changes from today on a goal edit, and yesterday keeps its own', async () => {
    const user = await server.createUser();
    await user.setTime('2027-01-08T12:00:00Z');

    await user.post('/goals', { isMaintenance: true });

    expect(await listTargetsKcal(user, '2027-01-07', '2027-01-08')).toEqual([2021, 2461]);
  });

  it('applies a new allowance from today', async () => {
    const user = await server.createUser();
    await user.get('/home');
    await user.setTime('2027-01-08T12:00:00Z');

    await user.patch('/me', { allowanceKcal: 400 });

    expect(await listTargetsKcal(user, '2027-01-07', '2027-01-09')).toEqual([2021, 1861, 2421]);
  });

  it('gives days before the first target that target', async () => {
    const user = await server.createUser();

    expect(await listTargetsKcal(user, '2026-06-01', '2026-06-01')).toEqual([2021]);
  });
});
