export * from './contexts.ts';
export * from './unlockPrompt.tsx';
export * from './useCommand.ts';
export * from './useCurrentTime.ts';
export * from './useErrorHandler.ts';
export * from './useKeepAwake.ts';
export * from './useTopicQuery.ts';
