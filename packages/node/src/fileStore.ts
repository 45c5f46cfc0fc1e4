import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { appendFile, mkdir, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import type { FileStore } from '@tableside/core/services';

export function resolveInDirectory(rootDirectory: string, relativePath: string): string {
  const absolutePath = path.resolve(rootDirectory, relativePath);
  if (!`${absolutePath}${path.sep}`.startsWith(`${path.resolve(rootDirectory)}${path.sep}`)) {
    throw new RangeError(`relativePath "${relativePath}" is outside rootDirectory`);
  }
  return absolutePath;
}

export function createNodeFileStore(rootDirectory: string): FileStore {
  function resolvePath(relativePath: string): string {
    return resolveInDirectory(rootDirectory, relativePath);
  }

  async function resolveTargetPath(relativePath: string): Promise<string> {
    const filePath = resolvePath(relativePath);
    await mkdir(path.dirname(filePath), { recursive: true });
    return filePath;
  }

  return {
    async readFile(relativePath) {
      const { buffer, byteOffset, byteLength } = await readFile(resolvePath(relativePath));
      return new Uint8Array(buffer, byteOffset, byteLength);
    },
    async writeFile(relativePath, bytes) {
      const filePath = await resolveTargetPath(relativePath);
      // rename() is atomic, so a crash leaves either the previous file or the complete new one.
      const temporaryPath = `${filePath}.${randomUUID()}.tmp`;
      try {
        await writeFile(temporaryPath, bytes, { flush: true });
        await rename(temporaryPath, filePath);
      } catch (error) {
        await rm(temporaryPath, { force: true });
        throw error;
      }
    },
    appendFile: async (relativePath, bytes) =>
      appendFile(await resolveTargetPath(relativePath), bytes),
    moveFile: async (sourcePath, targetPath) =>
      rename(resolvePath(sourcePath), await resolveTargetPath(targetPath)),
    deleteFile: async (relativePath) => rm(resolvePath(relativePath), { force: true }),
    async listFiles(relativeDirectory) {
      const directory = resolvePath(relativeDirectory);
      if (!existsSync(directory)) return [];
      const entries = await readdir(directory, { withFileTypes: true });
      return entries.filter((entry) => entry.isFile()).map((entry) => entry.name);
    },
    getUri: (relativePath) => pathToFileURL(resolvePath(relativePath)).href,
  };
}
