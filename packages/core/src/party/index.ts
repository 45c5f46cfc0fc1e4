export * from './character.ts';
export * from './commands.ts';
export * from './partialSheet.ts';
export * from './queries.ts';
export * from './rests.ts';
export * from './tables.ts';
