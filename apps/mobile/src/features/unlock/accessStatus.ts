import { getAccessStatus, type AccessStatus } from '@tableside/core/entitlement';
import { formatCount } from '@tableside/core/text';
import { useStore } from 'zustand';
import { useAppCore } from '../../hooks/index.ts';

export function useAccessStatus(): AccessStatus {
  return getAccessStatus(useStore(useAppCore().entitlement.store));
}

export function formatAccessStatus(status: AccessStatus): string {
  switch (status.kind) {
    case 'trial':
      return `Trial · ${formatCount(status.remainingDayCount, 'day')} left`;
    case 'expired':
      return 'Trial ended';
    case 'unlocked':
      return 'Unlocked';
  }
}
