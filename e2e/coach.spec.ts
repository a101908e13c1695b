import { openCoach, sendMessage, startVoiceConversation } from './support/coachSteps';
import { createMember } from './support/members';
import { expect, test } from './support/test';

test(
  '11. a question gets an answer and creates no log',
  { tag: '@acceptance' },
  async ({ page, phone }) => {
    const member = await createMember({ plan: 'free' });
    await openCoach(page, phone, member);

    await sendMessage(page, 'Is 30 g protein at breakfast enough?');

    await expect(page.getByText('is a good amount for breakfast')).toBeVisible();
    expect((await member.get('/meals')).body.items).toEqual([]);
    expect((await member.get('/quota')).body.used).toBe(0);
  },
);

test('a described meal is edited and saved from its draft card', async ({ page, phone }) => {
  const member = await createMember();
  await openCoach(page, phone, member);
  await sendMessage(page, 'I had two eggs');

  await page.getByRole('button', { name: 'Edit draft' }).click();
  await page.getByRole('button', { name: /^More Egg/ }).click();
  await page.getByRole('button', { name: 'Save meal' }).click();

  await expect(page.getByText('Logged', { exact: true })).toBeVisible();
  await expect
    .poll(
      async () => (await member.get('/meals?status=saved')).body.items[0]?.items[0].quantity ?? 0,
    )
    .toBeGreaterThan(2);
});

test('a spoken question is answered aloud', async ({ page, phone }) => {
  await openCoach(page, phone, await createMember());

  await startVoiceConversation(page, 'how much protein should I eat');

  await expect
    .poll(() => page.evaluate(() => globalThis.services.speechSynthesis.spokenTexts[0]))
    .toBe('Your target for the day is 120 grams protein.');
});

test('scrolling up loads earlier messages', async ({ page, phone }) => {
  const member = await createMember();
  for (let count = 1; count <= 20; count++)
    await member.post('/coach', { text: `Is ${count} g fat ok?` });
  await openCoach(page, phone, member);
  await page.getByText('Is 20 g fat ok?').hover();

  await expect(async () => {
    await page.mouse.wheel(0, -1500);
    await expect(page.getByText('Is 1 g fat ok?')).toBeVisible({ timeout: 500 });
  }).toPass({ intervals: [200] });
});
