import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useUnlockPromptStore } from '../../hooks/index.ts';
import { UnlockSheet } from './UnlockSheet.tsx';

export function UnlockSheetHost(): ReactNode {
  const store = useUnlockPromptStore();
  const { isOpen } = useStore(store);
  return isOpen && <UnlockSheet onClose={() => store.setState({ isOpen: false })} />;
}
