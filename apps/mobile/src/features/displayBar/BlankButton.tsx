import { Button, IconButton } from '@tableside/ui/primitives';
import MonitorOff from 'lucide-react-native/icons/monitor-off';
import type { ReactNode } from 'react';
import { useAppCore, useErrorHandler } from '../../hooks/index.ts';
import { useTableState } from './tableHooks.ts';

export function BlankButton({ hasLabel }: { hasLabel: boolean }): ReactNode {
  const { host } = useAppCore();
  const handleError = useErrorHandler();
  const isBlanked = useTableState((state) => state.isBlanked);
  const props = {
    label: 'Blank',
    icon: MonitorOff,
    role: 'switch',
    'aria-checked': isBlanked,
    variant: isBlanked ? 'danger' : 'secondary',
    onPress: (): void => void host.setBlanked(!isBlanked).catch(handleError),
  } as const;

  return hasLabel ? <Button isCompact {...props} /> : <IconButton {...props} />;
}
