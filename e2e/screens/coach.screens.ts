import { captureScreen } from '../support/captureScreen';
import { openCoach, sendMessage, startVoiceConversation } from '../support/coachSteps';
import { createMember, logDailyWeights } from '../support/members';
import { test } from '../support/test';

test('coach chat', async ({ page, phone }) => {
  const member = await createMember();
  await logDailyWeights(member, 28, (daysAgo) => 80 + daysAgo * 0.06);
  await openCoach(page, phone, member);
  await page.getByText('Ask your coach').waitFor();
  await captureScreen(page, 'coach-empty');

  await sendMessage(page, 'Is 30 g protein at breakfast enough?');
  await page.getByText('is a good amount').waitFor();
  await sendMessage(page, 'What can I have for dinner?');
  await page.getByText('would fit').waitFor();
  await captureScreen(page, 'coach-answers');

  await sendMessage(page, 'I had two eggs, toast and a latte');
  await page.getByRole('button', { name: 'Save draft' }).waitFor();
  await captureScreen(page, 'coach-draft');

  await page.getByRole('button', { name: 'Save draft' }).click();
  await phone.setAirplaneMode(true);
  await sendMessage(page, 'How am I doing?');
  await captureScreen(page, 'coach-offline');

  await phone.setAirplaneMode(false);
  await page.route('**/coach', () => {});
  await page.getByRole('button', { name: 'Retry' }).click();
  await captureScreen(page, 'coach-typing');
});

test('coach voice', async ({ page, phone }) => {
  await openCoach(page, phone, await createMember());
  await phone.setPermissionAnswer('microphone', 'denied');
  await startVoiceConversation(page, '');
  await captureScreen(page, 'coach-microphone-denied');

  await sendMessage(page, "What's left today?");
  await phone.setPermissionAnswer('microphone', 'granted');
  await startVoiceConversation(page, '', 'no_speech');
  await captureScreen(page, 'coach-voice-paused');

  // These replacements hold each phase until the test ends it.
  await page.evaluate((transcript) => {
    const { speech, speechSynthesis } = globalThis.services;
    speechSynthesis.speakText = () => new Promise(() => {});
    speech.startListening = ({ onTranscript, onEnd }) => {
      onTranscript(transcript);
      return { stop: () => onEnd({ transcript, failure: null }), abort() {} };
    };
  }, 'which has more protein, salmon or tofu');
  await page.getByRole('button', { name: 'Talk' }).click();
  await captureScreen(page, 'coach-voice-listening');

  await page.getByRole('button', { name: 'Done speaking' }).click();
  await page.getByRole('button', { name: 'Interrupt' }).waitFor();
  await captureScreen(page, 'coach-voice-speaking');
});

test('coach history that fails to load', async ({ page, phone }) => {
  await page.route('**/coach/messages*', (route) =>
    route.fulfill({ status: 500, json: { code: 'internal_error' } }),
  );
  await openCoach(page, phone, await createMember());
  await page.getByText("This didn't load").waitFor();
  await captureScreen(page, 'coach-error');
});
