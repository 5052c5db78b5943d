const reactNative = require('@react-native/jest-preset');

const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@sentry',
  '@shopify',
  '@gorhom',
  '@likashefqet',
  '@notifee',
  'firebase',
  '@firebase',
  're2js',
];

const ESBUILD = '<rootDir>/__tests__/support/esbuildTransform.js';

const shared = {
  modulePathIgnorePatterns: ['<rootDir>/dev/.run'],
  transform: { '\\.ts$': ESBUILD },
};

module.exports = {
  testTimeout: 240_000,
  projects: [
    {
      ...shared,
      displayName: 'unit',
      testMatch: ['<rootDir>/{domain,functions,dev,scripts}/**/*.test.ts'],
    },
    {
      ...shared,
      displayName: 'app',
      preset: '@react-native/jest-preset',
      testMatch: ['<rootDir>/{src,__tests__/app}/**/*.test.{ts,tsx}'],
      resolver: 'react-native-reanimated/jest/resolver',
      testEnvironment: 'node',
      testEnvironmentOptions: {
        customExportConditions: ['node', 'require', 'react-native'],
      },
      moduleNameMapper: {
        '^lucide-react-native/icons/':
          '<rootDir>/__tests__/app/support/glyph.ts',
      },
      transform: {
        'node_modules/(@?firebase|re2js|@sentry)/': ESBUILD,
        ...reactNative.transform,
        '\\.mjs$': 'babel-jest',
      },
      transformIgnorePatterns: [
        `node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`,
      ],
      setupFiles: [
        'react-native-gesture-handler/jestSetup',
        '@shopify/flash-list/jestSetup',
        '<rootDir>/__tests__/app/support/nativeModules.ts',
      ],
    },
    {
      ...shared,
      displayName: 'backend',
      testMatch: [
        '<rootDir>/__tests__/{rules,functions,services}/**/*.test.ts',
      ],
    },
  ],
};
