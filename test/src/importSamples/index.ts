export * from './dndBeyondCharacter.ts';
export * from './dndBeyondMonsters.ts';
export * from './roll20Sheets.ts';

export function formatImportFile(kind: string, data: unknown): string {
  return JSON.stringify({ v: 1, kind, data });
}
