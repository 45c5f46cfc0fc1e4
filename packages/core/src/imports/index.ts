export type { Dnd5eMonsterDraft } from './statblockText/gameSystems/dnd5e/parseDnd5eText.ts';
export type { PirateBorgMonsterDraft } from './statblockText/gameSystems/pirateBorg/parsePirateBorgText.ts';
export * from './statblockText/parseStatblockText.ts';
