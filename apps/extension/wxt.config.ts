import { defineConfig } from 'wxt';

const FIREFOX_SETTINGS = {
  gecko: {
    id: '@tableside-importer',
    strict_min_version: '140.0',
    data_collection_permissions: { required: ['none' as const] },
  },
};

export default defineConfig({
  srcDir: 'src',
  manifestVersion: 3,
  // With explicit imports, type checks and lint need none of the files that WXT generates.
  imports: false,
  manifest: ({ browser }) => ({
    name: 'Tableside Importer',
    description: 'Saves characters and monsters from D&D Beyond and Roll20 as files for Tableside.',
    version: '1.0.0',
    // They give access to one tab, and only after the user opens the popup on it.
    permissions: ['activeTab', 'scripting'],
    ...(browser === 'firefox' && { browser_specific_settings: FIREFOX_SETTINGS }),
  }),
});
