const ENTRY_POINT_PATH = '/apps/mobile/index.ts';
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test)\/|\/testing\/|\.test\.tsx?$/;

/** `sourcePaths` come from a source map, where "/" is the repository's root. */
export function findDevelopmentSources(sourcePaths: string[]): string[] {
  // With another path format, the pattern would match nothing and every bundle would pass.
  if (!sourcePaths.includes(ENTRY_POINT_PATH)) {
    throw new Error(`sourcePaths does not contain the entry point ${ENTRY_POINT_PATH}`);
  }
  return sourcePaths
    .filter((sourcePath) => !sourcePath.includes('/node_modules/'))
    .filter((sourcePath) => DEVELOPMENT_SOURCE_PATTERN.test(sourcePath));
}
