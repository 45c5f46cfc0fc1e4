export * from './alert.ts';
export * from './commands.ts';
export * from './queries.ts';
export * from './tables.ts';
