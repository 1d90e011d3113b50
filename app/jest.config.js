// The set-up file unmounts the app itself, before it closes the server.
process.env.RNTL_SKIP_AUTO_CLEANUP = 'true';
process.env.EXPO_ROUTER_IMPORT_MODE = 'sync';

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/src/**/*.test.{ts,tsx}'],
  globalSetup: '<rootDir>/src/testing/build-server.js',
  setupFilesAfterEnv: ['<rootDir>/src/testing/setup.tsx'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^axios$': '<rootDir>/../node_modules/axios/dist/node/axios.cjs',
    '^lucide-react-native/icons/(.*)$': '<rootDir>/../node_modules/lucide-react-native/dist/cjs/icons/$1.js',
  },
  transformIgnorePatterns: [
    '/node_modules/(?!(react-native|@react-native|expo|@expo|@legendapp|standard-navigation))',
    '/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/',
  ],
});

module.exports = { projects: [project('ios'), project('android')], testTimeout: 120_000 };
