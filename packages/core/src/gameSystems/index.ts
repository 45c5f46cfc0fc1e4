export * from './dnd5e/abilities.ts';
export * from './dnd5e/character.ts';
export * from './dnd5e/statblock.ts';
export type * from './gameSystem.ts';
export * from './gameSystemId.ts';
export * from './pirateBorg/armor.ts';
export * from './pirateBorg/character.ts';
export * from './pirateBorg/statblock.ts';
export * from './registry.ts';
