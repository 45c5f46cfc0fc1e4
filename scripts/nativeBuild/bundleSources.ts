const ENTRY_POINT_PATH = '/apps/mobile/index.ts';
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test)\/|\/testing\/|\.test\.tsx?$/;

/** A bytecode export has a flat source map. A JavaScript export has one section per module. */
export type SourceMap =
  { sources: string[]; sourcesContent: (string | null)[] } | { sections: { map: SourceMap }[] };

export interface BundleSource {
  path: string;
  text: string;
}

export function listSources(sourceMap: SourceMap): BundleSource[] {
  if ('sections' in sourceMap) return sourceMap.sections.flatMap(({ map }) => listSources(map));

  const { sources, sourcesContent } = sourceMap;
  return sources.map((path, index) => ({ path, text: sourcesContent[index] ?? '' }));
}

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
