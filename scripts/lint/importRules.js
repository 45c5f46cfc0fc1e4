const TEST_FILES = ['**/*.test.{ts,tsx}', '**/testing/**'];

const development = {
  regex: '^@tableside/(dev|test)($|/)|(^|/)(dev|testing)/',
  message: 'Production code does not import development or test code.',
};
const apps = {
  regex: '^@tableside/(mobile|desktop|display|backend|receiver|extension)($|/)',
  message: 'Imports point from apps to ui to core.',
};
const node = {
  regex: '^(node:|@tableside/node$)',
  message: 'This code also runs outside Node.',
};
const userInterface = {
  regex: '^(react|expo|@expo|@react-|@tableside/(ui|content))',
  message: 'core has no user interface, native module or bundled content.',
};
const adapters = {
  regex: '(^|/)platform(/|$)|^expo-(?!font$)|^react-native-tcp-socket$|^@sentry/',
  message: 'Only entry points import adapters, and only adapters import native modules.',
};
const iconBarrel = {
  regex: '^lucide-react-native$',
  allowTypeImports: true,
  message: 'The barrel adds 240 kB. Import lucide-react-native/icons/<name>.',
};
const displayExclusions = {
  regex:
    '^(zod|drizzle-orm|react-hook-form|@shopify/react-native-skia|react-native-(reanimated|gesture-handler|keyboard-controller))|/(forms|layout)(/index.ts)?$',
  allowTypeImports: true,
  message: 'The display page must stay within its size budget.',
};
const coreBarrels = {
  regex: '^@tableside/core/(?!services$)[^/]+$',
  allowTypeImports: true,
  message: 'A domain loads hundreds of modules, which delays the start. Import a single module.',
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
  };
}

// For a file that matches several entries, the last entry applies.
export const importRules = [
  restrictImports(['{apps,packages}/**/*.{ts,tsx}'], [development, iconBarrel]),
  restrictImports(['apps/desktop/src/{server,control}/**/*.ts'], [development, coreBarrels]),
  restrictImports(['packages/**/*.ts'], [development, apps]),
  restrictImports(['packages/core/src/**/*.ts'], [development, apps, node, userInterface]),
  restrictImports(
    ['{packages/ui,apps/display}/src/**/*.{ts,tsx}'],
    [development, apps, node, adapters, iconBarrel, displayExclusions],
  ),
  restrictImports(
    ['packages/ui/src/{forms,layout}/**/*.{ts,tsx}', 'apps/mobile/src/**/*.{ts,tsx}'],
    [development, apps, node, adapters, iconBarrel],
  ),
  restrictImports(['apps/mobile/src/platform/**/*.{ts,tsx}'], [development, node, iconBarrel]),
];
