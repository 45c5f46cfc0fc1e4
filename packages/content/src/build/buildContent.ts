import { mkdir, mkdtemp, readdir, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { GAME_SYSTEM_IDS, type GameSystemId } from '@tableside/core/gameSystems';
import type { PackSource } from '../packSource.ts';
import { compilePack } from './compilePack.ts';
import { collectFigurePaths } from './figurePaths.ts';
import { writePack } from './writePack.ts';

type PackSources = Readonly<Record<GameSystemId, PackSource>>;

async function writeOutputs(sources: PackSources, directory: string): Promise<void> {
  const packFigures: string[] = [];
  for (const systemId of GAME_SYSTEM_IDS) {
    const { tables, figures } = compilePack(systemId, sources[systemId]);
    await writePack(path.join(directory, `${systemId}.db`), tables);
    packFigures.push(...figures);
  }
  const figurePaths = collectFigurePaths(packFigures);
  await writeFile(path.join(directory, 'figures.json'), JSON.stringify(figurePaths));
}

/**
 * Writes `<systemId>.db` for each game system, and `figures.json`, to `outputDirectory`. Files are
 * staged and then renamed, so a reader never sees a partial file and a failed build changes none.
 */
export async function buildContent(sources: PackSources, outputDirectory: string): Promise<void> {
  await mkdir(outputDirectory, { recursive: true });
  const stagingDirectory = await mkdtemp(path.join(outputDirectory, '.staging-'));
  try {
    await writeOutputs(sources, stagingDirectory);
    for (const fileName of await readdir(stagingDirectory)) {
      await rename(path.join(stagingDirectory, fileName), path.join(outputDirectory, fileName));
    }
  } finally {
    await rm(stagingDirectory, { recursive: true });
  }
}
