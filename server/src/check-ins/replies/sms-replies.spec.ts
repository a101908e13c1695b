import { describe, expect, it } from 'vitest';
import { sendWebhook } from '../../../dev/stand-ins/telephony/send-webhook.js';
import {
  controlCheckIns,
  getSchedule,
  listCheckInWeighIns,
} from '../../../test/support/check-ins.js';
import { startTestServer } from '../../../test/support/test-server.js';

const server = await startTestServer();
const { createRecipient, createPhone, sendDueCheckIns } = controlCheckIns(server);

const WEBHOOK_URL = `${server.apiUrl}/webhooks/telephony`;

describe('SMS replies', () => {
  it('creates a weigh-in without using quota', async () => {
    const { user, phone } = await createRecipient({}, { plan: 'free', usedLogCount: 3 });

    expect(await phone.sendReply('79,4')).toBe('Logged 79.4 kg.');
    expect(await listCheckInWeighIns(user)).toMatchObject([{ weightKg: 79.4, status: 'accepted' }]);
  });

  it("reads a bare number in the member's unit", async () => {
    const { user, phone } = await createRecipient({}, { unit: 'lb' });

    expect(await phone.sendReply('176')).toBe('Logged 176 lb.');
    expect(await listCheckInWeighIns(user)).toMatchObject([{ weightKg: 79.832 }]);
  });

  it('holds a weight far from the trend for review', async () => {
    const { user, phone } = await createRecipient();

    expect(await phone.sendReply('72.4')).toContain('confirm it in the app');
    expect(await listCheckInWeighIns(user)).toMatchObject([{ status: 'pending_review' }]);
  });

  it.each(['oatmeal and coffee', '2 eggs'])('creates a draft from "%s"', async (text) => {
    const { user, phone } = await createRecipient();

    expect(await phone.sendReply(text)).toMatch(/^Drafted .+ calories/);
    expect((await user.get('/meals')).body.items).toMatchObject([
      { status: 'draft', method: 'checkin', text },
    ]);
  });

  it('creates a weigh-in and a draft from one message', async () => {
    const { user, phone } = await createRecipient();

    await phone.sendReply('79.4, 2 eggs');

    expect(await listCheckInWeighIns(user)).toHaveLength(1);
    expect((await user.get('/meals')).body.items).toMatchObject([{ text: '2 eggs' }]);
  });

  it('explains the format when it understands nothing', async () => {
    const { user, phone } = await createRecipient();

    expect(await phone.sendReply('who is this')).toContain("didn't find a weight or a meal");
    expect((await user.get('/meals')).body.items).toEqual([]);
  });

  it('ignores a repeated delivery', async () => {
    const { user, phone } = await createRecipient();
    await phone.sendReply('79.4', 'SMrepeated');

    await phone.sendText('79.4', 'SMrepeated');

    expect(await phone.sendReply('79.6')).toBe('Logged 79.6 kg.');
    expect(await listCheckInWeighIns(user)).toHaveLength(2);
  });

  it('stores nothing from an unknown number', async () => {
    await createPhone('+12025550199').sendText('79.4', 'SMunknown');

    const statement = "select from check_in_events where provider_event_id = 'SMunknown'";
    expect(await server.queryRows(statement)).toEqual([]);
  });

  it.each([{}, { 'x-twilio-signature': 'invalid' }])('refuses the headers %j', async (headers) => {
    const body = new URLSearchParams({ MessageSid: 'SM1', From: '+12025550199', Body: '79.4' });

    const response = await fetch(`${WEBHOOK_URL}/messages`, { method: 'POST', headers, body });

    expect(response.status).toBe(403);
  });
});

describe('opting out', () => {
  it.each(['STOP', 'Stop.', 'cancel', 'Opt-out', 'please stop texting me'])(
    'recognizes "%s"',
    async (text) => {
      const { user, phone } = await createRecipient();

      await phone.sendText(text);

      expect((await getSchedule(user)).isOptedOut).toBe(true);
    },
  );

  it.each(['sms', 'call'])('stops scheduled and test check-ins by %s', async (channel) => {
    const { user, phone } = await createRecipient({ channel });
    await phone.sendText('STOP');

    const response = await user.post('/check-in-schedules/test');
    await sendDueCheckIns('2027-01-07T07:00Z');

    expect(response.body.code).toBe('phone_opted_out');
    expect(phone.listCheckIns()).toEqual([]);
  });

  it('resumes after START', async () => {
    const { phone } = await createRecipient();
    await phone.sendText('STOP');

    await phone.sendText('START');
    await sendDueCheckIns('2027-01-07T07:00Z');

    expect(phone.listCheckIns()).toHaveLength(1);
  });

  it('ignores a STOP that is delivered again after START', async () => {
    const { user, phone } = await createRecipient();
    await phone.sendText('STOP', 'SMstop');
    await phone.sendText('START');

    await phone.sendText('STOP', 'SMstop');

    expect((await getSchedule(user)).isOptedOut).toBe(false);
  });

  it('persists when the number is removed and added again', async () => {
    const { user, phone, schedule } = await createRecipient();
    await phone.sendText('STOP');
    await user.delete(`/check-in-schedules/${(await getSchedule(user)).id}`);

    expect((await user.post('/check-in-schedules', schedule)).body.isOptedOut).toBe(true);
  });

  it("follows the provider's refusal of a message", async () => {
    const { user, phone } = await createRecipient();
    await phone.blockSender();

    await user.post('/check-in-schedules/test');

    expect((await getSchedule(user)).isOptedOut).toBe(true);
  });

  it("follows the provider's status callback", async () => {
    const { user, phone } = await createRecipient();
    const status = { MessageSid: 'SM2', MessageStatus: 'failed', ErrorCode: '21610' };

    await sendWebhook(`${WEBHOOK_URL}/message-status`, { ...status, To: phone.number });

    expect((await getSchedule(user)).isOptedOut).toBe(true);
  });
});
