import { CONSOLE_URL } from './support/addresses';
import {
  buildPhoneNumber,
  enterPhoneCode,
  openCheckIns,
  requestPhoneCode,
} from './support/checkInSteps';
import { createMember, devConsole, readCode } from './support/members';
import { expect, test } from './support/test';

const DUE_DELAY_MS = 5 * 60_000;

function getDueTime() {
  return new Date(Date.now() + DUE_DELAY_MS).toISOString().slice(11, 16);
}

async function createRecipient(channel) {
  const member = await createMember({ weightKg: 73, targetWeightKg: 68 });
  const phoneNumber = buildPhoneNumber();
  const days = [1, 2, 3, 4, 5, 6, 7];
  await member.post('/check-in-schedules', {
    channel,
    phone: phoneNumber,
    times: [getDueTime()],
    days,
  });
  await member.post('/check-in-schedules/code');
  await member.post('/check-in-schedules/verify', { code: await readCode(phoneNumber) });
  return { member, phoneNumber };
}

/** Returns the card of phoneNumber on the dev console's page. */
async function openConversation(context, phoneNumber) {
  const consolePage = await context.newPage();
  await consolePage.goto(CONSOLE_URL);
  return consolePage.locator('section', { hasText: phoneNumber });
}

async function submitField(conversation, label, text) {
  await conversation.getByLabel(label).fill(text);
  await conversation.getByLabel(label).press('Enter');
}

test('a reply to a scheduled SMS becomes a weigh-in in Timeline', async ({
  page,
  context,
  phone,
}) => {
  const phoneNumber = buildPhoneNumber();
  await phone.openApp(await createMember({ weightKg: 73, targetWeightKg: 68 }));
  await openCheckIns(page);
  await phone.pickDateTime('Time', getDueTime());
  await requestPhoneCode(page, phoneNumber);
  await enterPhoneCode(page, phoneNumber);

  await phone.advanceTime(DUE_DELAY_MS);
  await devConsole.post('/check-ins/send-due');
  const conversation = await openConversation(context, phoneNumber);
  await expect(conversation).toContainText('Trendward check-in');
  await submitField(conversation, 'Reply', '72.4');
  await expect(conversation).toContainText('Logged 72.4 kg');

  await page.reload();
  await page.getByRole('tab', { name: 'Timeline' }).click();
  await expect(page.getByRole('button', { name: /Weigh-in.*72\.4/ })).toBeVisible();
});

test('a texted meal waits on Home until it is saved', async ({ page, context, phone }) => {
  const { member, phoneNumber } = await createRecipient('sms');
  const conversation = await openConversation(context, phoneNumber);
  await submitField(conversation, 'Reply', 'oatmeal and coffee');
  await expect(conversation).toContainText('Drafted');

  await phone.openApp(member);
  await page.getByRole('button', { name: /oatmeal/i }).click();
  await page.getByRole('button', { name: 'Save meal' }).click();

  await expect
    .poll(async () => (await member.get('/meals')).body.items)
    .toMatchObject([{ method: 'checkin', status: 'saved' }]);
});

test('a call takes a weigh-in from the keypad', async ({ context }) => {
  const { member, phoneNumber } = await createRecipient('call');
  await member.post('/check-in-schedules/test');
  const conversation = await openConversation(context, phoneNumber);

  await conversation.getByRole('button', { name: 'Answer' }).click();
  await submitField(conversation, 'Keypad', '72*4');

  await expect(conversation).toContainText('I got 72.4 kilograms');
  expect((await member.get('/weigh-ins')).body.items[0]).toMatchObject({
    weightKg: 72.4,
    source: 'checkin',
  });
});

test('nothing is sent after STOP', async ({ page, context, phone }) => {
  const { member, phoneNumber } = await createRecipient('call');
  await submitField(await openConversation(context, phoneNumber), 'Reply', 'STOP');
  await phone.openApp(member);
  await openCheckIns(page);
  await expect(page.getByText('This number has opted out')).toBeVisible();

  await phone.advanceTime(DUE_DELAY_MS);
  await devConsole.post('/check-ins/send-due');

  const { body: messages } = await devConsole.get(`/messages?to=${phoneNumber}`);
  expect(messages).toMatchObject([{ text: expect.stringContaining('is your Trendward code') }]);
});
