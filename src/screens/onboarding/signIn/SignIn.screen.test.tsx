import { fireEvent, screen } from '@testing-library/react-native';
import { clockOffsetSetting } from '../../../../dev/standIns/fakeClock';
import { buildTokens } from '../../../../test/support/builders';
import { createTestServices } from '../../../../test/support/createTestServices';
import { buildErrorResponse, NO_RESPONSE } from '../../../../test/support/mockApi';
import { pressButton, renderApp } from '../../../../test/support/renderApp';

async function submitEmail(handlers = {}) {
  const { api } = renderApp({
    services: createTestServices({ isSignedIn: false }),
    handlers: { 'GET /capabilities': { hasTelephony: false }, 'POST /auth/code': '', ...handlers },
  });
  await pressButton('Skip');
  fireEvent.changeText(await screen.findByLabelText('Email address'), 'member@example.com');
  await pressButton('Send code');
  return api;
}

it('opens Home once the code is complete', async () => {
  await submitEmail({ 'POST /auth/verify': buildTokens() });

  fireEvent.changeText(await screen.findByLabelText('6-digit code'), '123456');

  expect(await screen.findByText('Log weight')).toBeOnTheScreen();
});

it('shows an error for a wrong code', async () => {
  await submitEmail({ 'POST /auth/verify': buildErrorResponse(400, 'code_invalid') });

  fireEvent.changeText(await screen.findByLabelText('6-digit code'), '123456');

  expect(await screen.findByText(/That code isn't right/)).toBeOnTheScreen();
});

it('shows "Needs connection" when the server is unreachable', async () => {
  await submitEmail({ 'POST /auth/code': NO_RESPONSE });

  expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
});

it('offers only email when the server has no telephony', async () => {
  await submitEmail({ 'POST /auth/code': buildErrorResponse(400, 'validation_failed') });
  await screen.findByText(/Enter an email address/);

  expect(screen.queryByText('Phone')).toBeNull();
});

it('sends a new code after the countdown', async () => {
  const api = await submitEmail();
  await screen.findByText(/Send a new code in/);

  clockOffsetSetting.set(clockOffsetSetting.get() + 30_000);
  await pressButton(/^Send a new code$/);

  await screen.findAllByText('New code sent');
  expect(api.listRequests('POST /auth/code')).toHaveLength(2);
});
