jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
// MMKV substitutes its own in-memory store under Jest, but still imports Nitro.
jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ regionCode: 'GB' }],
  getCalendars: () => [{ timeZone: 'UTC' }],
}));
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: require('node:crypto').randomUUID,
}));

// Jest does not compile global.css, so every theme colour would be undefined.
jest.mock('uniwind', () => {
  const getVariable = (name) => (name.startsWith('--color-') ? '#808080' : undefined);
  return {
    ...jest.requireActual('uniwind'),
    useCSSVariable: (names) => (Array.isArray(names) ? names.map(getVariable) : getVariable(names)),
  };
});
