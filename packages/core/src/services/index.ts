export type * from './desktopInput.ts';
export type * from './media.ts';
export * from './network.ts';
export * from './pixels.ts';
export * from './storage.ts';
export type * from './system.ts';
export { systemClock } from './systemClock.ts';
export { webSocketClient } from './webSocketClient.ts';
