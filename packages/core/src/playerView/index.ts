export * from './playerView.ts';
export * from './sessionContent.ts';
