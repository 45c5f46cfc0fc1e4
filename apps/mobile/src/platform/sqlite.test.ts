import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';
import { createSqliteDriver } from './sqlite.ts';
import { clearFileSystem, writeCacheFile } from './testing/fileSystem.ts';

jest.mock('expo-asset', () => ({ Asset: { fromModule: jest.fn() } }));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

const statement = {
  executeForRawResultAsync: jest.fn(async () => ({ getAllAsync: async () => [['Goblin', 7]] })),
  finalizeAsync: jest.fn(),
};
const database = { prepareAsync: jest.fn(async () => statement) };
const driver = createSqliteDriver({ dnd5e: 1, pirateborg: 2 });

function bundlePack(hash, bytes) {
  const localUri = writeCacheFile('bundled.db', bytes).uri;
  const asset = { hash, downloadAsync: jest.fn(async () => ({ localUri })) };
  Asset.fromModule.mockReturnValue(asset);
  return asset;
}

function getOpenedFile() {
  const [fileName, , directoryUri] = openDatabaseAsync.mock.lastCall;
  return new File(directoryUri, fileName);
}

beforeEach(() => {
  jest.clearAllMocks();
  clearFileSystem();
  openDatabaseAsync.mockResolvedValue(database);
});

test('openDatabase opens relativePath in the document directory', async () => {
  await driver.openDatabase('backups/copy.sqlite');

  expect(getOpenedFile().uri).toBe('file:///mock/document/backups/copy.sqlite');
});

test('execute returns rows as arrays of values', async () => {
  const executor = await driver.openDatabase('user.sqlite');

  expect(await executor.execute('SELECT name, hp FROM monsters', [])).toEqual([['Goblin', 7]]);
});

test('execute binds parameters by position', async () => {
  const executor = await driver.openDatabase('user.sqlite');

  await executor.execute('SELECT ?, ?', ['Goblin', null]);

  expect(statement.executeForRawResultAsync).toHaveBeenCalledWith(['Goblin', null]);
});

test('execute finalizes a statement that fails', async () => {
  const executor = await driver.openDatabase('user.sqlite');
  statement.executeForRawResultAsync.mockRejectedValueOnce(new Error('disk is full'));

  await expect(executor.execute('COMMIT', [])).rejects.toThrow('disk is full');

  expect(statement.finalizeAsync).toHaveBeenCalledTimes(1);
});

describe('openContentPack', () => {
  let installedAsset;

  beforeEach(async () => {
    installedAsset = bundlePack('aaa', [1]);
    await driver.openContentPack('pirateborg');
  });

  test('loads the asset of systemId', () => {
    expect(Asset.fromModule.mock.calls).toEqual([[2]]);
  });

  test('makes the connection read-only', () => {
    expect(database.prepareAsync).toHaveBeenCalledWith('PRAGMA query_only = ON');
  });

  test('does not copy an unchanged pack again', async () => {
    await driver.openContentPack('pirateborg');

    expect(installedAsset.downloadAsync).toHaveBeenCalledTimes(1);
  });

  test('opens the new content after an update', async () => {
    bundlePack('bbb', [2]);

    await driver.openContentPack('pirateborg');

    expect(await getOpenedFile().bytes()).toEqual(Uint8Array.of(2));
  });

  test('deletes the previous copy after an update', async () => {
    bundlePack('bbb', [2]);

    await driver.openContentPack('pirateborg');

    const files = new Directory(Paths.cache, 'packs/pirateborg').list();
    expect(files.map((file) => file.name)).toEqual(['bbb.db']);
  });
});
