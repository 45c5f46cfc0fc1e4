export * from './art.ts';
export * from './artSchema.ts';
export * from './figures.ts';
export * from './randomArt.ts';
