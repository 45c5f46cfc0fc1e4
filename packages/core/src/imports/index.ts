export type { CharacterSheetDraft } from './drafts/characterSheetDraft.ts';
export type {
  Dnd5eMonsterDraft,
  MonsterDraft,
  PirateBorgMonsterDraft,
} from './drafts/monsterDraft.ts';
export * from './gameSystems/summarizeRecord.ts';
export { getProficiencyBonus } from './importFile/dnd5eRules.ts';
export { ImportFileError } from './importFile/importFileError.ts';
export * from './importFile/importRecord.ts';
export * from './importFile/parseImportFile.ts';
export * from './review/existingRecords.ts';
export * from './review/formValues.ts';
export * from './review/importItems.ts';
export * from './review/suggestArt.ts';
export * from './statblockText/parseStatblockText.ts';
