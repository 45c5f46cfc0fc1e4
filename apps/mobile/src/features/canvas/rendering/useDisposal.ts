import { useEffect } from 'react';

/** Calls `callback` once Skia has drawn the current tree, which no longer uses what it frees. */
export function runAfterRedraw(callback: () => void): void {
  requestAnimationFrame(() => requestAnimationFrame(callback));
}

/** Frees a Skia object when it is replaced or the component unmounts. Returns `resource`. */
export function useDisposal<Resource extends { dispose(): void } | null>(
  resource: Resource,
): Resource {
  useEffect(() => () => runAfterRedraw(() => resource?.dispose()), [resource]);
  return resource;
}
