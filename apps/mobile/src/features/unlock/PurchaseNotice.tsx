import { Notice } from '@tableside/ui/primitives';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { getFailureMessage } from '../account/backendErrors.ts';
import type { Purchase } from './usePurchase.ts';

export function PurchaseNotice({ status, error }: Pick<Purchase, 'status' | 'error'>): ReactNode {
  switch (status) {
    case 'granted':
      return <Notice level="success" icon={CircleCheck} message="Purchase complete. Thank you!" />;
    case 'pending':
      return (
        <Notice
          icon={Hourglass}
          message="Waiting for the payment. Your purchase arrives by itself, so you can close this."
        />
      );
    case 'cancelled':
      return <Notice message="Purchase cancelled. You weren’t charged." />;
    case 'refunded':
      return <Notice level="warning" message="That purchase was refunded." />;
    case undefined:
      return error && <Notice level="warning" message={getFailureMessage(error)} />;
  }
}
