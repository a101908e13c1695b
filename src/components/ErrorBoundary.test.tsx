import { screen } from '@testing-library/react-native';
import { buildHome } from '../../test/support/builders';
import { pressButton, renderApp } from '../../test/support/renderApp';

const MALFORMED_HOME = { user: null };

beforeEach(() => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
});

it('reports a render error', async () => {
  const { services } = renderApp({ home: MALFORMED_HOME });

  await screen.findByText('Something went wrong');

  expect(services.crashReporter.recordedErrors[0]).toBeInstanceOf(TypeError);
});

it('restarts without the response that caused the error', async () => {
  const { api } = renderApp({ home: MALFORMED_HOME });
  await screen.findByText('Something went wrong');
  api.handlers['GET /home'] = buildHome();

  await pressButton('Restart');

  expect(await screen.findByText('Log meal')).toBeOnTheScreen();
});
