export * from './backup.ts';
export * from './backupScheduler.ts';
export * from './deleteUnusedImages.ts';
export * from './prepareMigration.ts';
export * from './restore.ts';
