import { timeoutManager } from '@tanstack/react-query';
import { act, configure, render, screen, userEvent } from '@testing-library/react-native';
import { App } from '@/App';
import { navigationRef } from '@/navigation/navigationRef';
import { buildHome } from './builders';
import { createTestServices } from './createTestServices';
import { mockApi } from './mockApi';

// The default of one second is too short for the first render of the whole app.
configure({ asyncUtilTimeout: 30_000 });

// The garbage collection timers of queries would keep Jest running for five minutes.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs),
  clearInterval: (timer) => clearInterval(timer),
});

/** Renders the whole app. home overrides fields of GET /home; handlers are those of mockApi. */
export function renderApp({ services = createTestServices(), home = {}, handlers = {} } = {}) {
  const api = mockApi({ 'GET /home': buildHome(home), ...handlers });
  render(<App services={services} />);
  return { api, services };
}

/** Renders the app for a member, waits for Home and navigates to routeName. */
export async function renderScreen(routeName, { params, ...options } = {}) {
  const result = renderApp(options);
  await screen.findByText('Log meal', { includeHiddenElements: true });
  await act(async () => navigationRef.navigate(routeName, params));
  return result;
}

export async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

export function getCurrentRouteName() {
  return navigationRef.getCurrentRoute().name;
}
