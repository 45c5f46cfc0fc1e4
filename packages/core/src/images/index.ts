export * from './imagePath.ts';
export * from './importImage.ts';
