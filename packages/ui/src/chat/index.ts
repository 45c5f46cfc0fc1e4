export * from './ChatComposer.tsx';
export * from './CountBadge.tsx';
export * from './ImageViewer.tsx';
export * from './MessageList.tsx';
export * from './threadItem.ts';
export * from './ZoomArea.tsx';
