import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { buildWeighIn } from '../../test/support/builders.js';
import { startTestServer } from '../../test/support/test-server.js';
import { createLosingUser } from '../../test/support/weight-history.js';

const server = await startTestServer();

async function getGoal(user) {
  return (await user.get('/home')).body.goal;
}

async function logWeightOn(user, date, weightKg) {
  const takenAt = `${date}T07:00:00Z`;
  await user.setTime(takenAt);
  return (await user.post('/weigh-ins', buildWeighIn({ weightKg, takenAt }))).body;
}

describe('reaching a goal', () => {
  it('has not happened on the first day of a goal to gain from 70 to 80 kg', async () => {
    const user = await server.createUser({ weightKg: 70, targetWeightKg: 80 });

    expect(await getGoal(user)).toMatchObject({ type: 'gain', status: 'active' });
  });

  it('takes more than one reading past the target', async () => {
    const user = await server.createUser();

    await logWeightOn(user, '2027-01-07', 74);

    expect((await getGoal(user)).status).toBe('active');
  });

  it('is celebrated once', async () => {
    const user = await server.createUser();
    await logWeightOn(user, '2027-03-01', 73);
    expect(await getGoal(user)).toMatchObject({ status: 'reached', isCelebrationDue: true });

    await user.post('/goals/current/celebration');

    expect(await getGoal(user)).toMatchObject({ status: 'reached', isCelebrationDue: false });
  });

  it('stands when the weight comes back', async () => {
    const user = await server.createUser();
    await logWeightOn(user, '2027-03-01', 73);

    await logWeightOn(user, '2027-04-01', 78);

    expect((await getGoal(user)).status).toBe('reached');
  });

  it('is undone by deleting the mistaken weigh-in that caused it', async () => {
    const user = await server.createUser();
    const mistake = await logWeightOn(user, '2027-01-13', 38);
    expect((await getGoal(user)).status).toBe('reached');

    await user.delete(`/weigh-ins/${mistake.id}`);

    expect((await getGoal(user)).status).toBe('active');
  });
});

describe('a target date', () => {
  it('has passed from that date on, when a new one is offered', async () => {
    const user = await server.createUser({ targetWeightKg: 76, targetDate: '2027-01-20' });

    await user.setTime('2027-01-20T00:00:00Z');

    expect(await getGoal(user)).toMatchObject({
      hasTargetDatePassed: true,
      isPaceCapped: false,
      plannedDate: '2027-03-31',
    });
  });
});

describe('POST /goals', () => {
  it('abandons the previous goal', async () => {
    const user = await server.createUser();

    await user.post('/goals', { isMaintenance: true });

    expect((await user.get('/goals')).body.items).toMatchObject([
      { type: 'maintain', targetWeightKg: 80, status: 'active' },
      { type: 'lose', status: 'abandoned' },
    ]);
  });

  it.each([
    ['starts a new target from the trend', { targetWeightKg: 72 }, 79.671],
    [
      'keeps the start weight when only the date changes',
      { targetWeightKg: 75, targetDate: '2027-06-01' },
      80,
    ],
  ])('%s', async (_name, choice, startWeightKg) => {
    const user = await server.createUser();
    await logWeightOn(user, '2027-01-13', 79);

    expect((await user.post('/goals', choice)).body.startWeightKg).toBe(startWeightKg);
  });

  it('refuses a goal under a BMI of 18.5', async () => {
    const user = await server.createUser();

    const response = await user.post('/goals', { targetWeightKg: 50 });

    expect(response.body.issues).toMatchObject([{ code: 'below_healthy_bmi', limit: 56.7 }]);
  });

  it('accepts concurrent replacements', async () => {
    const user = await server.createUser();

    const responses = await Promise.all(
      [70, 71, 72].map((targetWeightKg) => user.post('/goals', { targetWeightKg })),
    );

    expect(responses.map(({ status }) => status)).toEqual([201, 201, 201]);
  });
});

describe('POST /goals/preview', () => {
  it('gives the capped intake and the date that it reaches', async () => {
    const user = await server.createUser();

    const response = await user.post('/goals/preview', {
      targetWeightKg: 72,
      targetDate: '2027-01-20',
    });

    expect(response.body).toMatchObject({
      targetKcal: 1581,
      isPaceCapped: true,
      plannedDate: '2027-03-17',
    });
  });

  it('does not change the goal', async () => {
    const user = await createLosingUser(server);

    await user.post('/goals/preview', { targetWeightKg: 72 });

    expect((await user.get('/goals/current')).body.targetWeightKg).toBe(75);
  });
});

describe('POST /goals with an id', () => {
  it('has no second effect when repeated after a later goal', async () => {
    const user = await server.createUser();
    const goal = { id: randomUUID(), targetWeightKg: 72 };
    await user.post('/goals', goal);
    await user.post('/goals', { targetWeightKg: 70 });

    expect((await user.post('/goals', goal)).body.targetWeightKg).toBe(70);
  });

  it("refuses the id of another member's goal", async () => {
    const [user, otherUser] = [await server.createUser(), await server.createUser()];
    const { id } = (await otherUser.get('/goals/current')).body;

    expect((await user.post('/goals', { id, targetWeightKg: 72 })).status).toBe(404);
  });
});
