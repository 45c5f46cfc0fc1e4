import type { CharacterSheetDraft } from '../drafts/characterSheetDraft.ts';
import type { MonsterDraft } from '../drafts/monsterDraft.ts';

export type ImportRecord =
  | { kind: 'character'; character: CharacterSheetDraft }
  | { kind: 'monster'; monster: MonsterDraft };

export function getRecordName(record: ImportRecord): string {
  const { name } = record.kind === 'character' ? record.character : record.monster;
  return name ?? `Unnamed ${record.kind}`;
}
