export * from './drawCommands.ts';
export type * from './elements.ts';
export * from './geometry.ts';
