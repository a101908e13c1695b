import { afterEach, describe, expect, it, vi } from 'vitest';
import { buildWeighIn } from '../../../test/support/builders.js';
import { controlCheckIns } from '../../../test/support/check-ins.js';
import { startTestServer } from '../../../test/support/test-server.js';
import { TelephonyClient, TelephonyError } from '../../telephony/telephony.client.js';

const server = await startTestServer();
const { createRecipient, sendDueCheckIns } = controlCheckIns(server);

const DUE_TIME = '2027-01-07T07:00:00Z';

afterEach(async () => {
  vi.restoreAllMocks();
  await server.queryRows('delete from check_in_schedules');
});

/** Returns the cumulative number of check-ins after a run at each of instants. */
async function countCheckIns(phone, instants) {
  const counts = [];
  for (const instant of instants) {
    await sendDueCheckIns(instant);
    counts.push(phone.listCheckIns().length);
  }
  return counts;
}

describe('scheduled check-ins', () => {
  it("sends once at the member's local time", async () => {
    const { phone } = await createRecipient({}, { timeZone: 'Asia/Tokyo' });
    const instants = ['2027-01-06T21:59Z', '2027-01-06T22:00Z', '2027-01-06T22:01Z'];

    expect(await countCheckIns(phone, instants)).toEqual([0, 1, 1]);
  });

  it('sends once when runs overlap', async () => {
    const { phone } = await createRecipient();

    await Promise.all(Array.from({ length: 8 }, () => sendDueCheckIns(DUE_TIME)));

    expect(phone.listCheckIns()).toHaveLength(1);
  });

  it('sends to more members than one batch holds', async () => {
    const recipients = await Promise.all(Array.from({ length: 25 }, () => createRecipient()));

    await sendDueCheckIns(DUE_TIME);

    expect(recipients.flatMap(({ phone }) => phone.listCheckIns())).toHaveLength(25);
  });

  it('sends only on the chosen days', async () => {
    const { phone } = await createRecipient({ days: [5] });

    expect(await countCheckIns(phone, [DUE_TIME, '2027-01-08T07:00Z'])).toEqual([0, 1]);
  });

  it('sends nothing while paused', async () => {
    const { phone } = await createRecipient({ active: false });

    expect(await countCheckIns(phone, [DUE_TIME])).toEqual([0]);
  });

  it('sends no backlog after downtime', async () => {
    const { phone } = await createRecipient();

    expect(await countCheckIns(phone, ['2027-01-10T09:00Z', '2027-01-11T07:05Z'])).toEqual([0, 1]);
  });

  it('sends a time that daylight saving skips an hour later', async () => {
    const { phone } = await createRecipient({ times: ['02:30'] }, { timeZone: 'Europe/Berlin' });
    const instants = ['2027-03-28T00:30Z', '2027-03-28T01:30Z', '2027-03-29T00:30Z'];

    expect(await countCheckIns(phone, instants)).toEqual([0, 1, 2]);
  });

  it('sends a time that daylight saving repeats once', async () => {
    const { phone } = await createRecipient({ times: ['02:30'] }, { timeZone: 'Europe/Berlin' });

    await sendDueCheckIns('2027-10-31T00:30Z');
    await sendDueCheckIns('2027-10-31T01:30Z');

    expect(phone.listCheckIns()).toHaveLength(1);
  });

  it("follows a change of the member's time zone", async () => {
    const { user, phone } = await createRecipient();

    await user.patch('/me', { timeZone: 'Asia/Tokyo' });

    expect(await countCheckIns(phone, ['2027-01-06T22:00Z', DUE_TIME])).toEqual([1, 1]);
  });

  it("does not repeat the day's check-in after westward travel", async () => {
    const { user, phone } = await createRecipient();
    await sendDueCheckIns(DUE_TIME);
    await user.setTime('2027-01-07T11:00Z');

    await user.patch('/me', { timeZone: 'America/New_York' });

    expect(await countCheckIns(phone, ['2027-01-07T12:00Z', '2027-01-08T12:00Z'])).toEqual([1, 2]);
  });

  it.each([
    { status: 429, expectedCounts: [0, 1] },
    { status: 500, expectedCounts: [0, 0] },
  ])('retries only a certain refusal: status $status', async ({ status, expectedCounts }) => {
    const { phone } = await createRecipient();
    vi.spyOn(server.app.get(TelephonyClient), 'sendCheckInMessage').mockRejectedValueOnce(
      new TelephonyError(status, undefined),
    );

    expect(await countCheckIns(phone, [DUE_TIME, '2027-01-07T07:01Z'])).toEqual(expectedCounts);
  });

  it('asks for a weight when the day has none', async () => {
    const { phone } = await createRecipient();

    await sendDueCheckIns(DUE_TIME);

    expect(phone.listCheckIns()[0]).toContain('weight');
  });

  it('does not ask for a weight at 07:00 after a weigh-in at 06:50', async () => {
    const { user, phone } = await createRecipient();
    await user.setTime('2027-01-07T06:50:00Z');
    await user.post('/weigh-ins', buildWeighIn({ takenAt: '2027-01-07T06:50:00Z' }));

    await sendDueCheckIns(DUE_TIME);

    expect(phone.listCheckIns()).toEqual([expect.not.stringContaining('weight')]);
  });
});
