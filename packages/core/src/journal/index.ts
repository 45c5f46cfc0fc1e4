export * from './journalEntry.ts';
export * from './queries.ts';
export * from './tables.ts';
