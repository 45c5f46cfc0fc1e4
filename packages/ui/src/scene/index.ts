export * from './PointerMark.tsx';
export * from './SceneOverlayItems.tsx';
export * from './sceneRenderer.ts';
export * from './SceneView.tsx';
