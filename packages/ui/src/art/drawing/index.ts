export * from './context.ts';
export * from './plants.ts';
export * from './shapes.ts';
export * from './terrain.ts';
export * from './weather.ts';
