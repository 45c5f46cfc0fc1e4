import { AI_TOKEN_COSTS, PRODUCT_TOKEN_COUNTS, TOKEN_PACK_IDS } from '@tableside/core/backendApi';
import { formatCount } from '@tableside/core/text';
import { Sheet } from '@tableside/ui/layout';
import { Button, Column, IconBadge, ListRow, Notice, Text } from '@tableside/ui/primitives';
import Coins from 'lucide-react-native/icons/coins';
import Crown from 'lucide-react-native/icons/crown';
import Gem from 'lucide-react-native/icons/gem';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSlots } from '../../app/slots.ts';
import { useAuthSession } from '../account/backendQueries.ts';
import { PurchaseNotice } from './PurchaseNotice.tsx';
import { usePurchase } from './usePurchase.ts';

const PACKS = {
  tokens_50: { name: 'A pouch', icon: Coins },
  tokens_200: { name: 'A coffer', icon: Gem },
  tokens_600: { name: 'A hoard', icon: Crown },
};

const styles = StyleSheet.create({ price: { minWidth: 84 } });

interface TokenStoreSheetProps {
  /** The cost of the action that the balance did not cover. */
  requiredTokenCount?: number;
  onClose: () => void;
}

export function TokenStoreSheet({
  requiredTokenCount = 0,
  onClose,
}: TokenStoreSheetProps): ReactNode {
  const tokenBalance = useAuthSession()?.tokenBalance ?? 0;
  const { backendNotice } = useSlots();
  const purchase = usePurchase();

  return (
    <Sheet
      title="Buy tokens"
      subtitle={`You have ${formatCount(tokenBalance, 'token')}`}
      onClose={onClose}
    >
      <PurchaseNotice status={purchase.status} error={purchase.error} />
      {tokenBalance < requiredTokenCount && purchase.status === undefined && (
        <Notice
          level="warning"
          icon={Coins}
          message={`Not enough tokens. That costs ${formatCount(requiredTokenCount, 'token')}.`}
        />
      )}
      <Column gap={6}>
        {TOKEN_PACK_IDS.map((productId) => {
          const title = `${PRODUCT_TOKEN_COUNTS[productId]} tokens`;
          const price = purchase.getPrice(productId);
          return (
            <ListRow
              key={productId}
              title={title}
              subtitle={PACKS[productId].name}
              leading={<IconBadge icon={PACKS[productId].icon} color="accent" />}
              actions={
                <Button
                  isCompact
                  label={price ?? 'Buy'}
                  aria-label={price ? `Buy ${title} for ${price}` : `Buy ${title}`}
                  variant="primary"
                  disabled={price === undefined || purchase.activeProductId !== null}
                  isBusy={purchase.isLoadingPrices || purchase.activeProductId === productId}
                  style={styles.price}
                  onPress={() => purchase.buyProduct(productId)}
                />
              }
            />
          );
        })}
      </Column>
      <Text variant="caption" color="textMuted">
        {`A request costs ${formatCount(AI_TOKEN_COSTS.rules, 'token')} and a scan costs ${AI_TOKEN_COSTS.scan}. A failed one costs nothing. Tokens never expire.`}
      </Text>
      {backendNotice}
    </Sheet>
  );
}
