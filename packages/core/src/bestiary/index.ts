export * from './commands.ts';
export * from './gameSystems/index.ts';
export * from './monster.ts';
export * from './monsterFilter.ts';
export * from './monsterHandouts.ts';
export * from './queries.ts';
export * from './statblockRolls.ts';
export * from './tables.ts';
