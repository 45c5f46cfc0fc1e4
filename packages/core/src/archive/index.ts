export * from './describeArchive.ts';
export * from './deviceTables.ts';
export * from './exportCampaign.ts';
export * from './exportTimes.ts';
export { ARCHIVE_EXTENSION, ARCHIVE_MIME_TYPE, type ProgressListener } from './format.ts';
export * from './importCampaign.ts';
export * from './readArchive.ts';
export type { ImportMode } from './storeCampaignRows.ts';
