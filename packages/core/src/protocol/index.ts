export * from './applyViewMessage.ts';
export * from './canvasOperations.ts';
export * from './clientMessages.ts';
export * from './constants.ts';
export * from './deadlines.ts';
export * from './getNextViewMessage.ts';
export type * from './hostMessages.ts';
export * from './sceneMessages.ts';
