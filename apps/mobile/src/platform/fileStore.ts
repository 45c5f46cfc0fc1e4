import type { FileStore } from '@tableside/core/services';
import { Directory, File, Paths } from 'expo-file-system';
import { appendBytes, moveFile, replaceFile } from './files.ts';

function getUri(relativePath: string): string {
  if (relativePath.split('/').includes('..')) {
    throw new RangeError(`relativePath "${relativePath}" contains a ".." segment`);
  }
  return Paths.join(Paths.document, relativePath);
}

export const fileStore: FileStore = {
  getUri,
  readFile: async (relativePath) => new File(getUri(relativePath)).bytes(),
  async writeFile(relativePath, bytes) {
    const file = new File(getUri(relativePath));
    await replaceFile(file, (temporaryFile) => appendBytes(temporaryFile, bytes));
  },
  appendFile: async (relativePath, bytes) => appendBytes(new File(getUri(relativePath)), bytes),
  moveFile: async (sourcePath, targetPath) =>
    moveFile(new File(getUri(sourcePath)), new File(getUri(targetPath))),
  async deleteFile(relativePath) {
    const file = new File(getUri(relativePath));
    if (file.exists) file.delete();
  },
  async listFiles(relativeDirectory) {
    const directory = new Directory(getUri(relativeDirectory));
    const entries = directory.exists ? directory.list() : [];
    return entries.filter((entry) => entry instanceof File).map((file) => file.name);
  },
};
