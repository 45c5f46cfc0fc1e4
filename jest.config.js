import androidPreset from 'jest-expo/android/jest-preset.js';
import iosPreset from 'jest-expo/ios/jest-preset.js';

// Packages that ship no CommonJS build. All others are loaded as they are.
const TRANSFORMED_PACKAGES = [
  'react-native',
  'react-native-(enriched-html|gesture-handler|qrcode-svg|reanimated|tcp-socket|worklets)',
  'react-native-keyboard-controller/jest',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo(-[^/]+)?',
  '@expo(-google-fonts)?',
  '@sentry',
  '@shopify/react-native-skia',
  '@noble',
  'fast-check',
  'htmlparser2|dom-serializer|domelementtype|domhandler|domutils|entities',
  'nanoid',
  'uuid',
];

const SCRIPT_PATTERN = '\\.[jt]sx?$';

function createProject(platform, preset) {
  const [babelJestPath, presetOptions] = preset.transform[SCRIPT_PATTERN];
  // Metro also names the engine. Without it, Babel compiles classes and async functions to ES5.
  const babelOptions = { ...presetOptions, caller: { ...presetOptions.caller, engine: 'hermes' } };
  const transformer = ['<rootDir>/test/jest/transformer.js', { babelJestPath, babelOptions }];

  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/apps/mobile', '<rootDir>/packages/ui'],
    testMatch: ['**/*.test.ts?(x)'],
    testEnvironment: '<rootDir>/test/jest/environment.js',
    // A global lookup inside Jest's sandbox is slow, and React makes several for each element.
    sandboxInjectedGlobals: ['Array', 'Error', 'Math', 'Object'],
    resolver: 'react-native-reanimated/jest/resolver',
    setupFiles: [
      'react-native-gesture-handler/jestSetup.js',
      '@shopify/react-native-skia/jestSetup.js',
      '<rootDir>/test/jest/setup.js',
    ],
    // Lucide and Legend List resolve to .mjs files, which the preset does not transform.
    transform: { [SCRIPT_PATTERN]: transformer, '\\.mjs$': transformer },
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/|.*\\.mjs$|.*/node_modules/)`,
      // These large files are plain CommonJS.
      '/node_modules/(react-native/Libraries/Renderer/implementations/|expo/virtual/streams)',
    ],
  };
}

export default {
  projects: [createProject('ios', iosPreset), createProject('android', androidPreset)],
  testTimeout: 60_000,
  // By default one core stays unused, although workers often wait for timers.
  maxWorkers: '100%',
};
