export * from './limits.ts';
export { startLanServer } from './startLanServer.ts';
export * from './types.ts';
