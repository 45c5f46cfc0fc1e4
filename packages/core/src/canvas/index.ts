export * from './elementStorage.ts';
export * from './playerScene.ts';
export * from './sceneEditor.ts';
export * from './scenes.ts';
export * from './tables.ts';
export * from './tools.ts';
