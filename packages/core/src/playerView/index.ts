export * from './playerView.ts';
