import type { Art } from '@tableside/core/art';
import { UserFacingError } from '@tableside/core/errors';
import { Illustration } from '@tableside/ui/art';
import { Sheet, useToast } from '@tableside/ui/layout';
import { Button, commonStyles, Text } from '@tableside/ui/primitives';
import { createStyleHook } from '@tableside/ui/theme';
import { useMutation } from '@tanstack/react-query';
import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactNode } from 'react';
import { useSlots } from '../../app/slots.ts';
import { useAppCore, useErrorHandler, useServices } from '../../hooks/index.ts';
import { formatAccessStatus, useAccessStatus } from './accessStatus.ts';

const UNLOCK_ART: Art = {
  figure: 'open-treasure-chest',
  palette: 'gold',
  backdrop: 'cavern',
  seed: 3,
  imagePath: null,
};

const useStyles = createStyleHook(({ borderRadius }) => ({
  artwork: { height: 160, borderRadius, overflow: 'hidden' },
}));

export function UnlockSheet({ onClose }: { onClose: () => void }): ReactNode {
  const styles = useStyles();
  const { entitlementClient } = useServices();
  const { entitlement } = useAppCore();
  const { backendNotice } = useSlots();
  const accessStatus = useAccessStatus();
  const showToast = useToast();
  const onError = useErrorHandler();

  async function saveUnlock(): Promise<void> {
    await entitlement.setUnlocked(true);
    showToast({ message: 'Tableside is unlocked. Thank you!' });
    onClose();
  }

  async function purchaseUnlock(): Promise<void> {
    if (await entitlementClient.purchaseUnlock()) await saveUnlock();
  }

  async function restoreUnlock(): Promise<void> {
    const hasPurchase = await entitlementClient.restoreUnlock();
    if (!hasPurchase) throw new UserFacingError('No earlier purchase was found.');
    await saveUnlock();
  }

  const purchase = useMutation({ mutationFn: purchaseUnlock, onError });
  const restore = useMutation({ mutationFn: restoreUnlock, onError });

  return (
    <Sheet
      title="Unlock Tableside"
      subtitle={formatAccessStatus(accessStatus)}
      onClose={onClose}
      footer={
        <>
          <Button label="Restore" isBusy={restore.isPending} onPress={restore.mutate} />
          <Button
            label="Unlock"
            variant="primary"
            icon={LockOpen}
            isBusy={purchase.isPending}
            style={commonStyles.fill}
            onPress={purchase.mutate}
          />
        </>
      }
    >
      <Illustration art={UNLOCK_ART} style={styles.artwork} />
      <Text>Pay once to keep creating and editing, on all your devices.</Text>
      <Text color="textMuted">
        Without it, everything you made stays readable, and you can still pair a display and finish
        a fight.
      </Text>
      {backendNotice}
    </Sheet>
  );
}
