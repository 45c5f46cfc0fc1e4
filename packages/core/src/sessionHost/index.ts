export * from './createPlayerView.ts';
export { createPlayerAlert } from './createSessionContent.ts';
export type { DisplayAsset, DisplayAssets } from './httpRoutes.ts';
export * from './messageChannel.ts';
export * from './sessionCommands.ts';
export * from './sessionHost.ts';
export type * from './tableState.ts';
export * from './tableStore.ts';
export * from './viewSender.ts';
