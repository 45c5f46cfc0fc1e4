import { Button, commonStyles } from '@tableside/ui/primitives';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useAppCore, useErrorHandler } from '../../../hooks/index.ts';
import { BlankButton } from '../../displayBar/BlankButton.tsx';
import { Banner } from '../Banner.tsx';

/** It names nobody, makes no sound and stays until it is acknowledged. */
export function XCardBanner(): ReactNode {
  const { safetySignalLog } = useAppCore().host;
  const handleError = useErrorHandler();
  const signals = useStore(safetySignalLog.store);
  const pendingCount = signals.filter(({ acknowledged }) => !acknowledged).length;
  if (pendingCount === 0) return null;

  return (
    <Banner
      icon={X}
      color="condition"
      title={
        pendingCount === 1 ? 'The X-card was raised' : `The X-card was raised ${pendingCount} times`
      }
      lines={['Someone would like to move on.']}
    >
      <BlankButton hasLabel />
      <Button
        isCompact
        label="Acknowledge"
        style={commonStyles.grow}
        onPress={() => void safetySignalLog.acknowledgeSignals().catch(handleError)}
      />
    </Banner>
  );
}
