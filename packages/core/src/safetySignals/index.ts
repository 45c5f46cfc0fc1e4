export * from './safetySignalLog.ts';
export * from './storage.ts';
export * from './tables.ts';
