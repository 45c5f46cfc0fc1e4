import { useState, type ReactNode } from 'react';
import { createStore, type StoreApi } from 'zustand';
import { createRequiredContext } from '../../hooks/index.ts';

const [HandoutBannerContext, useHandoutBannerStore] =
  createRequiredContext<StoreApi<{ isOpen: boolean }>>('HandoutBannerContext');

export { useHandoutBannerStore };

export function HandoutBannerProvider({ children }: { children: ReactNode }): ReactNode {
  const [store] = useState(() => createStore(() => ({ isOpen: false })));
  return <HandoutBannerContext value={store}>{children}</HandoutBannerContext>;
}
