import { useRef } from 'react';
import { useErrorHandler } from '../../../hooks/index.ts';

/**
 * The returned function runs `task` unless it is still running, and shows the user any failure.
 * After a double tap, the Undo of a second run would replace the Undo of the first.
 */
export function useSingleFlight(task: () => Promise<void>): () => void {
  const handleError = useErrorHandler();
  const isRunningRef = useRef(false);

  return () => {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    void task()
      .catch(handleError)
      .finally(() => (isRunningRef.current = false));
  };
}
