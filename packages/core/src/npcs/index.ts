export * from './commands.ts';
export * from './npc.ts';
export * from './queries.ts';
export * from './tables.ts';
