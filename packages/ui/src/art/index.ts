export * from './ArtProvider.tsx';
export * from './Figure.tsx';
export * from './Illustration.tsx';
export * from './palettes.ts';
export * from './Portrait.tsx';
