import androidPreset from 'jest-expo/android/jest-preset.js';
import iosPreset from 'jest-expo/ios/jest-preset.js';

// Packages that ship no CommonJS build. Babel skips all others, which shortens a cold run.
const TRANSFORMED_PACKAGES = [
  'react-native',
  'react-native-(enriched-html|gesture-handler|qrcode-svg|reanimated|tcp-socket|worklets)',
  'react-native-keyboard-controller/jest',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo(-[^/]+)?',
  '@expo(-google-fonts)?',
  '@sentry/react-native',
  '@shopify/react-native-skia',
  '@noble',
  'fast-check',
  'htmlparser2|dom-serializer|domelementtype|domhandler|domutils|entities',
  'nanoid',
  'uuid',
];

function createProject(platform, preset) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/apps/mobile', '<rootDir>/packages/ui'],
    testMatch: ['**/*.test.ts?(x)'],
    testEnvironment: '<rootDir>/test/jest/environment.js',
    resolver: 'react-native-reanimated/jest/resolver',
    setupFiles: [
      'react-native-gesture-handler/jestSetup.js',
      '@shopify/react-native-skia/jestSetup.js',
      '<rootDir>/test/jest/setup.js',
    ],
    // Lucide and Legend List resolve to .mjs files, which the preset does not transform.
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/|.*\\.mjs$|.*/node_modules/)`,
    ],
  };
}

export default {
  projects: [createProject('ios', iosPreset), createProject('android', androidPreset)],
  testTimeout: 60_000,
};
