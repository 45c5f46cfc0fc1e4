// Babel takes minutes to compile the app and its libraries, so esbuild compiles every file that
// needs none of Babel's plugins.
import { hash } from 'node:crypto';
import { createRequire } from 'node:module';
import path from 'node:path';
import { stop as stopEsbuild, transformSync, version as esbuildVersion } from 'esbuild';

/** React Native is written in Flow, and the other two packages depend on the worklets plugin. */
const BABEL_PATH_PATTERN = /\/node_modules\/@?react-native(-reanimated|-worklets)?\//;
/** Matches code for the plugins that hoist mocks, inline settings, or build views and worklets. */
const BABEL_SOURCE_PATTERN =
  /jest\.mock\(|process\.env\.EXPO_|codegenNative|['"](worklet|react-native-reanimated)['"]/;

const ESBUILD_EXIT_PATTERN = /The service (was stopped|is no longer running)/;
const ESBUILD_LOADERS = { '.js': 'jsx', '.jsx': 'jsx', '.mjs': 'js', '.ts': 'ts', '.tsx': 'tsx' };

function getEsbuildOptions(sourcePath) {
  return {
    format: 'cjs',
    jsx: 'automatic',
    loader: ESBUILD_LOADERS[path.extname(sourcePath)],
    // In an .mjs file, esbuild would bind a default import to the whole compiled module.
    sourcefile: sourcePath.replace(/\.mjs$/, '.js'),
    sourcemap: true,
    sourcesContent: false,
    supported: { 'dynamic-import': false },
  };
}

/**
 * esbuild compiles in one child process per worker, and never replaces a process that has exited.
 * stop() discards it, so that the next call starts another.
 */
function transformWithEsbuild(sourceText, sourcePath) {
  const options = getEsbuildOptions(sourcePath);
  try {
    return transformSync(sourceText, options);
  } catch (error) {
    if (!ESBUILD_EXIT_PATTERN.test(error.message)) throw error;
    stopEsbuild();
    return transformSync(sourceText, options);
  }
}

const esbuildTransformer = {
  getCacheKey: (sourceText, sourcePath) =>
    hash('sha1', JSON.stringify([esbuildVersion, getEsbuildOptions(sourcePath)]) + sourceText),
  process: transformWithEsbuild,
};

export default {
  createTransformer({ babelJestPath, babelOptions }) {
    const babelJest = createRequire(import.meta.url)(babelJestPath);
    const babelTransformer = babelJest.createTransformer(babelOptions);

    function selectTransformer(sourceText, sourcePath) {
      const needsBabel =
        BABEL_PATH_PATTERN.test(sourcePath.replaceAll(path.sep, '/')) ||
        BABEL_SOURCE_PATTERN.test(sourceText);
      return needsBabel ? babelTransformer : esbuildTransformer;
    }

    return {
      getCacheKey: (...args) => selectTransformer(...args).getCacheKey(...args),
      process: (...args) => selectTransformer(...args).process(...args),
    };
  },
};
