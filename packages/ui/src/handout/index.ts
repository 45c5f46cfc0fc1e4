export * from './DocumentRenderer.tsx';
export * from './documentRendererContext.ts';
export * from './HandoutThumbnail.tsx';
export * from './HandoutViews.tsx';
