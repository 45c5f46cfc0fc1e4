export * from './SceneView.tsx';
