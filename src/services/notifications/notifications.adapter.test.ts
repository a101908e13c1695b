import * as Notifications from 'expo-notifications';
import { createNotificationsAdapter } from './notifications.adapter';

jest.mock('expo-notifications', () => {
  const listeners = new Set();
  let lastResponse = null;
  return {
    setNotificationHandler: jest.fn(),
    getLastNotificationResponse: () => lastResponse,
    clearLastNotificationResponse() {
      lastResponse = null;
    },
    addNotificationResponseReceivedListener(listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    emitTap(identifier) {
      const response = {
        notification: { request: { identifier, content: { data: { identifier } } } },
      };
      lastResponse = response;
      for (const listener of listeners) listener(response);
    },
  };
});

function collectTaps(action?) {
  const taps = [];
  const unsubscribe = createNotificationsAdapter().subscribeToTaps((data) => taps.push(data));
  action?.();
  unsubscribe();
  return taps;
}

it('delivers the tap that launched the app', () => {
  Notifications.emitTap('launch');

  expect(collectTaps()).toEqual([{ identifier: 'launch' }]);
});

it('delivers a launch tap once when it also arrives as an event', () => {
  Notifications.emitTap('launch');

  expect(collectTaps(() => Notifications.emitTap('launch'))).toHaveLength(1);
});

it('does not deliver a handled tap to the next subscriber', () => {
  Notifications.emitTap('launch');
  collectTaps(() => Notifications.emitTap('launch'));

  expect(collectTaps()).toEqual([]);
});
