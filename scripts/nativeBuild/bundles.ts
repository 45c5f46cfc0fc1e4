import assert from 'node:assert/strict';
import { globSync, mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { findDevelopmentSources, listSources, type SourceMap } from './bundleSources.ts';
import { findMissingApiUses } from './missingApis.ts';
import { runInMobileProject } from './mobileProject.ts';

const PLATFORMS = ['ios', 'android'];
// The Hermes compiler has no build for Linux on Arm, so the export stays JavaScript there.
const HAS_HERMES_COMPILER = !(process.platform === 'linux' && process.arch === 'arm64');

function checkBundle(outputDirectory: string, platform: string): void {
  const extension = HAS_HERMES_COMPILER ? 'hbc' : 'js';
  const [bundlePath] = globSync(`${outputDirectory}/_expo/static/js/${platform}/*.${extension}`);
  assert.ok(bundlePath, `the export has no .${extension} bundle for platform ${platform}`);

  const sourceMap = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as SourceMap;
  const sources = listSources(sourceMap);
  const developmentSources = findDevelopmentSources(sources.map((source) => source.path));
  assert.ok(
    developmentSources.length === 0,
    `the ${platform} bundle contains development code: ${developmentSources.join(', ')}`,
  );
  const missingApiUses = sources.flatMap(findMissingApiUses);
  assert.ok(
    missingApiUses.length === 0,
    `the ${platform} bundle uses APIs that Hermes lacks: ${missingApiUses.join(', ')}`,
  );

  const sizeMegabytes = (statSync(bundlePath).size / 1e6).toFixed(1);
  console.log(`${platform}: ${sizeMegabytes} MB .${extension} bundle without development code`);
}

/** Exports the production bundles into a temporary directory and checks their source maps. */
export function checkBundles(): void {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'tableside-export-'));
  try {
    runInMobileProject('expo', [
      'export',
      '--source-maps',
      `--output-dir=${outputDirectory}`,
      ...PLATFORMS.map((platform) => `--platform=${platform}`),
      ...(HAS_HERMES_COMPILER ? [] : ['--no-bytecode']),
    ]);
    for (const platform of PLATFORMS) checkBundle(outputDirectory, platform);
  } finally {
    rmSync(outputDirectory, { recursive: true, force: true });
  }
}
