export * from './appCore.ts';
export type * from './coreServices.ts';
