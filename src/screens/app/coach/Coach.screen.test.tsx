import { act, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'react-native';
import { navigationRef } from '@/navigation/navigationRef';
import { getPermissionSetting } from '../../../../dev/standIns/fakePermission';
import { createFakeSpeechSynthesis } from '../../../../dev/standIns/fakeSpeechSynthesis';
import { buildQuota, TEST_TIME, TODAY } from '../../../../test/support/builders';
import {
  answerQuestion,
  buildCoachMessage,
  renderCoach,
  sendMessage,
} from '../../../../test/support/coach';
import { createTestServices } from '../../../../test/support/createTestServices';
import { NO_RESPONSE } from '../../../../test/support/mockApi';
import { getCurrentRouteName, pressButton } from '../../../../test/support/renderApp';

const DRAFT_MESSAGE = buildCoachMessage({
  draftMeal: {
    id: 'meal-1',
    status: 'draft',
    method: 'chat',
    eatenAt: TEST_TIME,
    localDate: TODAY,
    timeZone: 'UTC',
    totalKcal: 105,
    items: [{ id: 'item-1', name: 'Banana', quantity: 1, portion: 'medium', kcal: 105 }],
  },
});

describe('chat', () => {
  it('says that it is not medical advice', async () => {
    await renderCoach();

    expect(screen.getByText(/not medical advice/)).toBeOnTheScreen();
  });

  it('answers a suggested question', async () => {
    await renderCoach();

    await pressButton("What's left today?");

    expect(await screen.findByText('You have 500 kcal left.')).toBeOnTheScreen();
  });

  it('shows a typing indicator until the answer arrives', async () => {
    await renderCoach({ handlers: { 'POST /coach': () => new Promise(() => {}) } });

    await sendMessage('Hello');

    expect(await screen.findByLabelText('Your coach is typing')).toBeOnTheScreen();
  });

  it('retries a failed message under the same id', async () => {
    const { api } = await renderCoach({ handlers: { 'POST /coach': NO_RESPONSE } });
    await sendMessage('Hello');
    await screen.findByText('Needs connection');
    api.handlers['POST /coach'] = answerQuestion;

    await pressButton('Retry');

    expect(await screen.findByText('You have 500 kcal left.')).toBeOnTheScreen();
    const [first, second] = api.listRequests('POST /coach');
    expect(second.body).toEqual(first.body);
  });

  it('keeps a message that is too long and names the limit', async () => {
    const { api } = await renderCoach();

    await sendMessage('a'.repeat(1001));

    expect(screen.getByText(/over 1,000 characters/)).toBeOnTheScreen();
    expect(api.listRequests('POST /coach')).toEqual([]);
  });

  it('loads no image from an answer', async () => {
    await renderCoach({
      messages: [buildCoachMessage({ text: 'Look ![x](https://example.com/x.png)' })],
    });

    expect(screen.getByText('Look')).toBeOnTheScreen();
    expect(screen.UNSAFE_queryAllByType(Image)).toEqual([]);
  });
});

describe('a drafted meal', () => {
  it('is saved on confirmation', async () => {
    const { api } = await renderCoach({ messages: [DRAFT_MESSAGE] });

    await pressButton('Save draft');

    expect(await screen.findByText('Logged')).toBeOnTheScreen();
    expect(api.listRequests('PATCH /meals/meal-1')[0].body).toEqual({ status: 'saved' });
  });

  it('opens the Paywall at the free limit', async () => {
    await renderCoach({
      messages: [DRAFT_MESSAGE],
      home: { quota: buildQuota({ used: 3, limit: 3 }) },
    });

    await pressButton('Save draft');

    expect(getCurrentRouteName()).toBe('Paywall');
  });

  it('disappears when discarded', async () => {
    await renderCoach({ messages: [DRAFT_MESSAGE] });

    await pressButton('Discard draft');

    expect(screen.queryByText('Banana')).toBeNull();
  });
});

describe('voice conversation', () => {
  /** Resolves once the first answer has reached the synthesizer. */
  async function startConversation(utteranceDurationMs = 60_000) {
    const speechSynthesis = createFakeSpeechSynthesis(utteranceDurationMs);
    const services = createTestServices({ speechSynthesis });
    services.speech.scriptResult({ transcript: 'hello', failure: null });
    await renderCoach({ services });
    await pressButton('Start voice conversation');
    await waitFor(() => expect(speechSynthesis.spokenTexts).toHaveLength(1));
    return speechSynthesis;
  }

  it('speaks the answer without Markdown, then listens again', async () => {
    const { spokenTexts } = await startConversation(10);

    expect(spokenTexts).toEqual(['You have 500 calories left.']);
    expect(await screen.findByText('Listening')).toBeOnTheScreen();
  });

  it.each(['Interrupt', 'Mute answers'])('stops speaking and listens on "%s"', async (label) => {
    const speechSynthesis = await startConversation();

    await pressButton(label);

    expect(await screen.findByText('Listening')).toBeOnTheScreen();
    expect(speechSynthesis.isSpeaking()).toBe(false);
  });

  it('stops speaking when the member leaves the tab', async () => {
    const speechSynthesis = await startConversation();

    await act(async () => navigationRef.navigate('Tabs', { screen: 'Home' }));

    expect(speechSynthesis.isSpeaking()).toBe(false);
  });

  it('leaves typing when the microphone is denied', async () => {
    await renderCoach();
    getPermissionSetting('microphone', 'answer').set('denied');

    await pressButton('Start voice conversation');

    expect(await screen.findByText('The microphone is off')).toBeOnTheScreen();
    expect(screen.getByLabelText('Message')).toBeOnTheScreen();
  });
});
