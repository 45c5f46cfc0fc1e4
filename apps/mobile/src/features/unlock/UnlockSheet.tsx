import type { Art } from '@tableside/core/art';
import { UNLOCK_PRODUCT_ID } from '@tableside/core/backendApi';
import { Illustration } from '@tableside/ui/art';
import { Sheet, useToast, useWindowLayout } from '@tableside/ui/layout';
import { Button, Column, commonStyles, Icon, Notice, Row, Text } from '@tableside/ui/primitives';
import { createStyleHook } from '@tableside/ui/theme';
import { useMutation } from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useSlots } from '../../app/slots.ts';
import { useErrorHandler, useServices } from '../../hooks/index.ts';
import { useAuthSession } from '../account/backendQueries.ts';
import { SignInSheet } from '../account/SignInSheet.tsx';
import { formatAccessStatus, useAccessStatus } from './accessStatus.ts';
import { PurchaseNotice } from './PurchaseNotice.tsx';
import { usePurchase } from './usePurchase.ts';

const UNLOCK_ART: Art = {
  figure: 'open-treasure-chest',
  palette: 'gold',
  backdrop: 'cavern',
  seed: 3,
  imagePath: null,
};

const BENEFITS = [
  'Keep creating and editing, in both games',
  'Pay once. No subscription or account',
  'Covers your phone, tablet and computer',
];

const useStyles = createStyleHook(({ borderRadius }) => ({
  artwork: { height: 140, borderRadius, overflow: 'hidden' },
}));

export function UnlockSheet({ onClose }: { onClose: () => void }): ReactNode {
  const styles = useStyles();
  const { hasBackend, entitlementClient } = useServices();
  const { backendNotice } = useSlots();
  const accessStatus = useAccessStatus();
  const authSession = useAuthSession();
  const { isShort } = useWindowLayout();
  const showToast = useToast();
  const purchase = usePurchase();
  const restore = useMutation({
    mutationFn: entitlementClient.restorePurchases,
    onError: useErrorHandler(),
  });
  const [isSigningIn, setIsSigningIn] = useState(false);
  const price = purchase.getPrice(UNLOCK_PRODUCT_ID);

  // A purchase, a restore, a sign-in and a late payment all end here.
  const announceUnlock = useEffectEvent(() => {
    showToast({ message: 'Tableside is unlocked. Thank you!' });
    onClose();
  });
  useEffect(() => {
    if (accessStatus.kind === 'unlocked') announceUnlock();
  }, [accessStatus.kind]);

  return (
    <>
      <Sheet
        title="Unlock Tableside"
        subtitle={formatAccessStatus(accessStatus)}
        onClose={onClose}
        footer={
          <Row wraps style={commonStyles.fill}>
            <Button
              label="Restore"
              disabled={!hasBackend}
              isBusy={restore.isPending}
              onPress={() => restore.mutate()}
            />
            <Button
              label={price ? `Unlock for ${price}` : 'Unlock'}
              variant="primary"
              icon={LockOpen}
              disabled={price === undefined}
              isBusy={purchase.isLoadingPrices || purchase.activeProductId !== null}
              style={commonStyles.grow}
              onPress={() => purchase.buyProduct(UNLOCK_PRODUCT_ID)}
            />
          </Row>
        }
      >
        {!isShort && <Illustration art={UNLOCK_ART} style={styles.artwork} />}
        <PurchaseNotice status={purchase.status} error={purchase.error} />
        {restore.data === false && <Notice message="No earlier purchase was found." />}
        <Column>
          {BENEFITS.map((benefit) => (
            <Row key={benefit} gap={10}>
              <Icon icon={Check} color="accent" />
              <Text style={commonStyles.fill}>{benefit}</Text>
            </Row>
          ))}
        </Column>
        <Text variant="caption" color="textMuted">
          Sign in on each platform to share the unlock. If you don’t unlock, everything you made
          stays readable, and you can still pair a display and finish a fight.
        </Text>
        {hasBackend && authSession === null && (
          <Button
            isCompact
            label="Bought it elsewhere? Sign in"
            onPress={() => setIsSigningIn(true)}
          />
        )}
        {backendNotice}
      </Sheet>
      {isSigningIn && <SignInSheet onClose={() => setIsSigningIn(false)} />}
    </>
  );
}
