export * from './commands.ts';
export * from './linkedCharacter.ts';
export * from './queries.ts';
export * from './tables.ts';
