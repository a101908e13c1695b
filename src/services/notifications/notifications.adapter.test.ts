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

const { emitTap } = jest.requireMock('expo-notifications');

function collectTaps(action?) {
  const taps = [];
  const unsubscribe = createNotificationsAdapter().subscribeToTaps((data) => taps.push(data));
  action?.();
  unsubscribe();
  return taps;
}

it('delivers the tap that launched the app', () => {
  emitTap('launch');

  expect(collectTaps()).toEqual([{ identifier: 'launch' }]);
});

it('delivers a launch tap once when it also arrives as an event', () => {
  emitTap('launch');

  expect(collectTaps(() => emitTap('launch'))).toHaveLength(1);
});

it('does not deliver a handled tap to the next subscriber', () => {
  emitTap('launch');
  collectTaps(() => emitTap('launch'));

  expect(collectTaps()).toEqual([]);
});
