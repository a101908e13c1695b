export async function openCoach(page, phone, member) {
  await phone.openApp(member);
  await page.getByRole('tab', { name: 'Coach' }).click();
}

export async function sendMessage(page, text) {
  await page.getByLabel('Message', { exact: true }).fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}

export async function startVoiceConversation(page, transcript, failure = null) {
  await page.evaluate((result) => globalThis.services.speech.scriptResult(result), {
    transcript,
    failure,
  });
  await page.getByRole('button', { name: 'Start voice conversation' }).click();
}
