import { useEffect, useEffectEvent } from 'react';

const OPEN_PAGE_STATE = 'openPage';

/** Adds a history entry, so that the browser's back action closes an overlay and stays at the table. */
export function HistoryBackHandler({ onBack }: { onBack: () => void }): null {
  const handleBack = useEffectEvent(onBack);
  useEffect(() => {
    const handlePopState = (): void => handleBack();
    if (history.state !== OPEN_PAGE_STATE) history.pushState(OPEN_PAGE_STATE, '');
    window.addEventListener('popstate', handlePopState);
    return () => window.removeEventListener('popstate', handlePopState);
  }, []);
  return null;
}
