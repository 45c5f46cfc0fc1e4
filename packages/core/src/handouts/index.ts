export * from './commands.ts';
export * from './handout.ts';
export * from './pageLayout.ts';
export * from './playerHandout.ts';
export * from './queries.ts';
export * from './tables.ts';
