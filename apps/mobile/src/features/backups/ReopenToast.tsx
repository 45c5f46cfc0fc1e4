import { useToast } from '@tableside/ui/layout';
import { useEffect } from 'react';
import { useReopenControl } from './reopenContext.ts';

/** Tells the user how the restore or import ended for which the app was reopened. */
export function ReopenToast(): null {
  const { outcome } = useReopenControl();
  const showToast = useToast();
  useEffect(() => {
    if (outcome) showToast(outcome);
  }, [outcome, showToast]);
  return null;
}
