export * from './commands.ts';
export * from './encounter.ts';
export * from './queries.ts';
export * from './roster.ts';
export * from './tables.ts';
