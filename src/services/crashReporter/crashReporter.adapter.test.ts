import Constants from 'expo-constants';
import { createCrashReporterAdapter } from './crashReporter.adapter';

const mockReports = [];

jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: () => globalThis.ErrorUtils.setGlobalHandler((error) => mockReports.push(error)),
  recordError: (_crashlytics, error) => mockReports.push(error),
}));

function createReporter({ hasFirebase = true } = {}) {
  mockReports.length = 0;
  Constants.expoConfig.extra = { hasFirebase };
  return createCrashReporterAdapter();
}

function serializeReport() {
  const [report] = mockReports;
  return JSON.stringify(report, Object.getOwnPropertyNames(report));
}

it.each([
  ['a message', new Error('pizza, 81.4 kg')],
  ['a message line that looks like a stack frame', new Error('lunch\n  at the pizza place')],
  ['a property', Object.assign(new Error('failed'), { body: 'pizza' })],
  ['a thrown string', 'pizza'],
])('omits member text in %s', (_location, error) => {
  createReporter().recordError(error);

  expect(serializeReport()).not.toContain('pizza');
});

it('keeps the name and stack frames', () => {
  createReporter().recordError(new RangeError('pizza'));

  expect(mockReports[0].stack).toMatch(/^RangeError\n\s+at .*crashReporter\.adapter\.test/);
});

it('omits member text from an uncaught error', () => {
  createReporter();

  ErrorUtils.getGlobalHandler()(new Error('pizza'), true);

  expect(serializeReport()).not.toContain('pizza');
});

it('reports nothing in a build without Firebase', () => {
  createReporter({ hasFirebase: false }).recordError(new Error('failed'));

  expect(mockReports).toEqual([]);
});
