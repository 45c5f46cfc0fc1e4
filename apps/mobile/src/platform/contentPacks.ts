import type { GameSystemId } from '@tableside/core/gameSystems';
import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';
import { replaceFile } from './files.ts';

/**
 * Returns a copy of a bundled pack, because SQLite cannot open a resource inside an APK. The copy
 * is named after the asset's content hash, so it is written once for each version of the pack.
 */
export async function installContentPack(systemId: GameSystemId, assetId: number): Promise<File> {
  const asset = Asset.fromModule(assetId);
  if (asset.hash === null) throw new Error(`the pack asset of systemId ${systemId} has no hash`);

  const packFile = new File(Paths.cache, 'packs', systemId, `${asset.hash}.db`);
  if (packFile.exists) return packFile;

  const { localUri } = await asset.downloadAsync();
  if (localUri === null) throw new Error(`the pack asset of systemId ${systemId} has no localUri`);
  await replaceFile(packFile, (temporaryFile) => new File(localUri).copy(temporaryFile));

  for (const entry of packFile.parentDirectory.list()) {
    if (entry.name !== packFile.name) entry.delete();
  }
  return packFile;
}
