import { dismissAlert } from '@tableside/core/alerts';
import { Button } from '@tableside/ui/primitives';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { useCommand } from '../../../hooks/index.ts';
import { useTableState } from '../../displayBar/tableHooks.ts';

/** It renders nothing unless an alert is active. */
export function DismissAlertButton(): ReactNode {
  const alertId = useTableState((state) => state.alert?.id);
  const runDismiss = useCommand(dismissAlert);
  if (alertId === undefined) return null;
  return <Button label="Dismiss alert" icon={BellOff} onPress={() => runDismiss(alertId)} />;
}
