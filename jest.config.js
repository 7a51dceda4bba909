const moduleNameMapper = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@test/(.*)$': '<rootDir>/test/$1',
  '^@dev/(.*)$': '<rootDir>/dev/$1',
};
const modulePathIgnorePatterns = ['<rootDir>/(ios|android|dist)/'];
const esmPackages = '@noble|@scure|@exodus';
const nativePackages =
  'react-native|@react-native|expo|@expo|@shopify/flash-list|standard-navigation';

module.exports = {
  testTimeout: 60_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      // Rules, storage and the server, which import nothing from React Native.
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/src/phone/'],
      transform: {
        '\\.[jt]s$': [
          'babel-jest',
          {
            configFile: false,
            presets: [
              ['@babel/preset-env', { targets: { node: 'current' } }],
              '@babel/preset-typescript',
            ],
          },
        ],
      },
      transformIgnorePatterns: [`/node_modules/(?!${esmPackages})`],
      moduleNameMapper,
      modulePathIgnorePatterns,
    },
    {
      // Screens, routes and the phone adapters.
      displayName: 'app',
      preset: 'jest-expo',
      resolver: 'react-native-worklets/jest/resolver',
      testMatch: ['<rootDir>/**/*.test.tsx', '<rootDir>/src/phone/**/*.test.ts'],
      setupFilesAfterEnv: ['<rootDir>/test/setUpApp.ts'],
      transformIgnorePatterns: [
        `/node_modules/(?!${esmPackages}|${nativePackages})`,
        '/node_modules/react-native-(reanimated|worklets)/plugin/',
        '/node_modules/@react-native/babel-preset/',
      ],
      moduleNameMapper,
      modulePathIgnorePatterns,
    },
  ],
};
