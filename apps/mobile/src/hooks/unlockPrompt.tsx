import { useState, type ReactNode } from 'react';
import { createStore, type StoreApi } from 'zustand';
import { createRequiredContext, useAppCore } from './contexts.ts';

const [UnlockPromptContext, useUnlockPromptStore] =
  createRequiredContext<StoreApi<{ isOpen: boolean }>>('UnlockPromptContext');

export { useUnlockPromptStore };

export function UnlockPromptProvider({ children }: { children: ReactNode }): ReactNode {
  const [store] = useState(() => createStore(() => ({ isOpen: false })));
  return <UnlockPromptContext value={store}>{children}</UnlockPromptContext>;
}

/**
 * The returned function runs `openEditor`, or opens the unlock sheet after the trial, so that the
 * user does not fill in a form whose command would be refused.
 */
export function useUnlockGuard(): (openEditor: () => void) => void {
  const { entitlement } = useAppCore();
  const store = useUnlockPromptStore();
  return (openEditor) => (entitlement.isLocked() ? store.setState({ isOpen: true }) : openEditor());
}
