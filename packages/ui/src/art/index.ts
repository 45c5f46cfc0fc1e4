export * from './ArtProvider.tsx';
export * from './Figure.tsx';
export * from './Illustration.tsx';
export { PALETTES, type Palette } from './palettes.ts';
export * from './Portrait.tsx';
