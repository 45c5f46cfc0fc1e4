import type { DocumentRendererProps } from '@tableside/ui/handout';
import { useEffect, type ComponentType, type ReactNode } from 'react';
import { createStore, useStore } from 'zustand';
import { reloadWhenReachable, waitUntilReachable } from '../hostReachability.ts';

const PRELOAD_DELAY_MS = 3_000;

// Unlike React.lazy, a failed download leaves the rest of the picture on screen.
const rendererStore = createStore<{ Renderer?: ComponentType<DocumentRendererProps> }>(() => ({}));

function loadRenderer(): void {
  import('./documentRenderer.ts').then(
    ({ DocumentRenderer }) => rendererStore.setState({ Renderer: DocumentRenderer }),
    reloadWhenReachable,
  );
}

/** Downloads the renderer after the first picture, so that the first handout does not wait for it. */
export function scheduleDocumentRendererLoad(): void {
  setTimeout(() => void waitUntilReachable().then(loadRenderer), PRELOAD_DELAY_MS);
}

export function LazyDocumentRenderer(props: DocumentRendererProps): ReactNode {
  const { Renderer } = useStore(rendererStore);
  useEffect(loadRenderer, []);
  return Renderer && <Renderer {...props} />;
}
