export type * from './playerScene.ts';
export * from './playerView.ts';
export * from './sessionContent.ts';
