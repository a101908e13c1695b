import { describe, expect, it } from 'vitest';
import { sendWebhook } from '../../../dev/stand-ins/telephony/send-webhook.js';
import { createApiClient } from '../../../test/support/api-client.js';
import { controlCheckIns, listCheckInWeighIns } from '../../../test/support/check-ins.js';
import { startTestServer } from '../../../test/support/test-server.js';

const server = await startTestServer();
const { createRecipient, sendDueCheckIns } = controlCheckIns(server);

async function startCall(answeredBy = 'human') {
  const { user, phone } = await createRecipient({ channel: 'call' });
  await user.post('/check-in-schedules/test');
  return { user, phone, greeting: await phone.answerCall(answeredBy) };
}

describe('check-in calls', () => {
  it.each(['human', 'unknown'])('asks for the weight when answered by %s', async (answeredBy) => {
    expect((await startCall(answeredBy)).greeting).toContain("What's your weight in kilograms?");
  });

  it('says nothing to voicemail', async () => {
    const { phone } = await startCall('machine_start');

    expect(phone.listTexts()[0]).toBe('Incoming call');
  });

  it.each([{ speech: 'Seventy nine point four.' }, { digits: '79*4#' }])(
    'stores and reads back the weight in %j',
    async (input) => {
      const { user, phone } = await startCall();

      expect(await phone.sendCallInput(input)).toContain('79.4 kilograms. What have you eaten?');
      expect(await listCheckInWeighIns(user)).toMatchObject([{ weightKg: 79.4 }]);
    },
  );

  it.each([
    [{ speech: 'oatmeal and coffee' }, 'oatmeal and coffee'],
    [{ speech: 'I had <zorblax> &amp; qwrt' }, 'I had <zorblax> &amp; qwrt'],
    [{ digits: '650' }, '650 kcal'],
  ])('drafts and reads back the meal in %j', async (input, text) => {
    const { user, phone } = await startCall();
    await phone.sendCallInput({ speech: 'skip' });

    expect(await phone.sendCallInput(input)).toMatch(/^I drafted .+ Goodbye\.$/);
    expect((await user.get('/meals')).body.items).toMatchObject([{ status: 'draft', text }]);
  });

  it('repeats a question once after silence', async () => {
    const { phone } = await startCall();

    expect(await phone.sendCallInput({})).toContain("What's your weight");
    expect(await phone.sendCallInput({})).toContain('What have you eaten?');
  });

  it("asks only for the meal after the day's weigh-in", async () => {
    const { phone } = await createRecipient({ channel: 'call', times: ['19:00'] });

    await sendDueCheckIns('2027-01-06T19:00Z');

    expect(await phone.answerCall()).toContain('check-in. What have you eaten?');
  });

  it('ignores a repeated delivery of the input', async () => {
    const { user, phone } = await startCall();
    const calls = (await createApiClient(server.consoleUrl).get('/calls')).body;
    const { webhookUrl } = calls.find((call) => call.phone === phone.number);

    await sendWebhook(webhookUrl, { Digits: '79*4' });
    await sendWebhook(webhookUrl, { Digits: '79*4' });

    expect(await listCheckInWeighIns(user)).toHaveLength(1);
  });
});
