import type { ExternalFile } from '@tableside/core/services';

export * from './dndBeyondCharacter.ts';
export * from './dndBeyondMonsters.ts';
export * from './roll20Sheets.ts';

export function formatImportFile(kind: string, data: unknown): string {
  return JSON.stringify({ v: 1, kind, data });
}

export function createTextFile(name: string, text: string): ExternalFile {
  const bytes = new TextEncoder().encode(text);
  return {
    uri: `file:///${name}`,
    name,
    mimeType: null,
    byteLength: bytes.length,
    readBytes: async () => bytes,
    readRange: async (offset, byteCount) => bytes.slice(offset, offset + byteCount),
  };
}
