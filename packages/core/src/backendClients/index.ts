export type * from './backendClients.ts';
export * from './buildSettings.ts';
export * from './checkoutStore.ts';
export * from './createBackendClients.ts';
export * from './httpApi.ts';
