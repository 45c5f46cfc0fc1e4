export * from './commands.ts';
export * from './queries.ts';
export * from './tableBreak.ts';
export * from './tables.ts';
