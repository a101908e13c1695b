import { describe, expect, it } from 'vitest';
import { buildMeal, buildMealItem } from '../../test/support/builders.js';
import { startTestServer } from '../../test/support/test-server.js';
import { createLosingUser } from '../../test/support/weight-history.js';

const server = await startTestServer();

async function createUserWithMeal(kcal) {
  const user = await createLosingUser(server);
  await user.post(
    '/meals',
    buildMeal({ eatenAt: '2027-01-05T12:00:00Z', items: [buildMealItem({ kcal })] }),
  );
  return user;
}

async function countCompleteDays(user) {
  return (await user.get('/forecasts/current')).body.basis.completeDayCount;
}

describe('PUT /days/:date', () => {
  it.each([
    ['counts a small day that is marked complete', 600, true, 1],
    ['leaves out a large day that is marked incomplete', 2000, false, 0],
  ])('%s', async (_name, kcal, isComplete, expectedCount) => {
    const user = await createUserWithMeal(kcal);

    await user.put('/days/2027-01-05', { isComplete });

    expect(await countCompleteDays(user)).toBe(expectedCount);
  });

  it('restores the automatic rule for null', async () => {
    const user = await createUserWithMeal(2000);
    await user.put('/days/2027-01-05', { isComplete: false });

    await user.put('/days/2027-01-05', { isComplete: null });

    expect(await countCompleteDays(user)).toBe(1);
  });

  it('refuses a future date', async () => {
    const user = await server.createUser();

    const response = await user.put('/days/2027-01-07', { isComplete: true });

    expect(response.body.issues).toMatchObject([{ path: 'date', code: 'future_date' }]);
  });
});
