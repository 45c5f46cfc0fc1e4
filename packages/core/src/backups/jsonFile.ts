import { strFromU8, strToU8 } from 'fflate';
import type { z } from 'zod';
import type { FileStore } from '../services/index.ts';

/** Returns null if the file is missing or does not match `schema`. */
export function readJsonFile<Value>(
  fileStore: FileStore,
  relativePath: string,
  schema: z.ZodType<Value>,
): Promise<Value | null> {
  return fileStore
    .readFile(relativePath)
    .then((bytes) => schema.parse(JSON.parse(strFromU8(bytes))))
    .catch(() => null);
}

export function writeJsonFile(
  fileStore: FileStore,
  relativePath: string,
  value: unknown,
): Promise<void> {
  return fileStore.writeFile(relativePath, strToU8(JSON.stringify(value)));
}
