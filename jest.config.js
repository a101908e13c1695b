const { availableParallelism } = require('node:os');

function createProject(platform) {
  const babelTransform = [
    'babel-jest',
    {
      presets: ['babel-preset-expo'],
      caller: { name: 'metro', bundler: 'metro', platform },
    },
  ];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/scripts', '<rootDir>/test'],
    moduleNameMapper: {
      '\\.css$': '<rootDir>/test/support/emptyModule.js',
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src',
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    },
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/mockNativeModules.js'],
    // The preset does not transform .mjs files, which d3 ships.
    transform: { '\\.[jt]sx?$': babelTransform, '\\.mjs$': babelTransform },
    transformIgnorePatterns: [
      '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|heroui-native|uniwind|@gorhom|@shopify/flash-list|d3-|internmap))',
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // The default leaves one of two cores idle, and each worker needs about 1 GB.
  maxWorkers: Math.min(4, availableParallelism()),
  testTimeout: 90_000,
};
