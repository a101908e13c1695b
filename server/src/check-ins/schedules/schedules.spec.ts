import { describe, expect, it } from 'vitest';
import { buildSchedule, controlCheckIns, getSchedule } from '../../../test/support/check-ins.js';
import { startTestServer } from '../../../test/support/test-server.js';

const server = await startTestServer();
const serverWithoutTelephony = await startTestServer({ TELEPHONY_BASE_URL: '' });
const { createRecipient, createPhone, sendDueCheckIns } = controlCheckIns(server);

describe('POST /check-in-schedules', () => {
  it('normalizes the number, times and days', async () => {
    const user = await server.createUser();

    const response = await user.post(
      '/check-in-schedules',
      buildSchedule({
        phone: '+1 (202) 555-0123',
        times: ['19:00', '07:00', '07:00'],
        days: [5, 1],
      }),
    );

    expect(response.body).toMatchObject({
      phone: '+12025550123',
      times: ['07:00', '19:00'],
      days: [1, 5],
    });
  });

  it.each([
    ['phone', { phone: '2025550123' }],
    ['times', { times: [] }],
    ['times[0]', { times: ['24:00'] }],
    ['days', { days: [] }],
  ])('refuses an invalid %s', async (path, overrides) => {
    const user = await server.createUser();

    const response = await user.post('/check-in-schedules', buildSchedule(overrides));

    expect(response.body.issues).toMatchObject([{ path }]);
  });

  it('keeps the verification when the times change', async () => {
    const { user, schedule } = await createRecipient();

    const response = await user.post('/check-in-schedules', { ...schedule, times: ['20:00'] });

    expect(response.body).toMatchObject({
      isVerified: true,
      nextDueAt: '2027-01-06T20:00:00.000Z',
    });
  });

  it('drops the verification when the number changes', async () => {
    const { user } = await createRecipient();

    const response = await user.post('/check-in-schedules', buildSchedule());

    expect(response.body).toMatchObject({ isVerified: false, nextDueAt: null });
  });

  it('returns telephony_unavailable without a provider', async () => {
    const user = await serverWithoutTelephony.createUser();

    const response = await user.post('/check-in-schedules', buildSchedule());

    expect(response.body.code).toBe('telephony_unavailable');
  });
});

describe('phone verification', () => {
  it('sends nothing to an unverified number', async () => {
    const user = await server.createUser();
    const schedule = buildSchedule();
    await user.post('/check-in-schedules', schedule);

    const response = await user.post('/check-in-schedules/test');
    await sendDueCheckIns('2027-01-07T07:00:00Z');

    expect(response.body.code).toBe('phone_unverified');
    expect(createPhone(schedule.phone).listTexts()).toEqual([]);
  });

  it('refuses a code that was sent to the previous number', async () => {
    const { user, phone } = await createRecipient();
    await user.post('/check-in-schedules/code');
    await user.post('/check-in-schedules', buildSchedule());

    const response = await user.post('/check-in-schedules/verify', { code: phone.getCode() });

    expect(response.body.code).toBe('code_expired');
  });

  it('moves a number to the member who verified it last', async () => {
    const { user, phone } = await createRecipient();

    await createRecipient({ phone: phone.number });

    expect((await getSchedule(user)).isVerified).toBe(false);
  });
});

describe('DELETE /check-in-schedules/:id', () => {
  it('removes the schedule', async () => {
    const { user } = await createRecipient();

    await user.delete(`/check-in-schedules/${(await getSchedule(user)).id}`);

    expect(await getSchedule(user)).toBeUndefined();
  });

  it("leaves another member's schedule", async () => {
    const { user } = await createRecipient();
    const otherUser = await server.createUser();

    await otherUser.delete(`/check-in-schedules/${(await getSchedule(user)).id}`);

    expect(await getSchedule(user)).toBeDefined();
  });
});
