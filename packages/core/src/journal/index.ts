export * from './autosave.ts';
export * from './commands.ts';
export * from './journalEntry.ts';
export * from './journalHtml.ts';
export * from './queries.ts';
export * from './tables.ts';
