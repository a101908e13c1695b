import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { TEST_TIME } from './builders';
import { pressButton, renderScreen } from './renderApp';

export function buildCoachMessage(overrides = {}) {
  return { id: 'message-1', role: 'assistant', text: 'Hello', createdAt: TEST_TIME, ...overrides };
}

/** A handler for POST /coach that answers "You have **500 kcal** left." */
export function answerQuestion({ body }) {
  const answer = buildCoachMessage({
    id: `answer-${body.id}`,
    text: 'You have **500 kcal** left.',
  });
  return { answer: answer.text, messages: [answer, buildCoachMessage({ ...body, role: 'user' })] };
}

export async function renderCoach({ messages = [], handlers = {}, ...options } = {}) {
  const result = await renderScreen('Tabs', {
    ...options,
    params: { screen: 'Coach' },
    handlers: {
      'GET /coach/messages': { items: messages, nextCursor: null },
      'POST /coach': answerQuestion,
      ...handlers,
    },
  });
  // The chat renders nothing until it has a height.
  fireEvent(await screen.findByTestId('GC_WRAPPER'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 600 } },
  });
  return result;
}

export async function sendMessage(text) {
  await userEvent.paste(screen.getByLabelText('Message'), text);
  await pressButton('Send');
}
