import {
  divideAmount,
  formatMoney,
  revertLootChange,
  selectUnclaimedCoins,
  splitCoins,
  sumLootAmounts,
  type LootItem,
} from '@tableside/core/loot';
import { isCharacterDead, type PlayerCharacter } from '@tableside/core/party';
import { formatCount } from '@tableside/core/text';
import { Portrait } from '@tableside/ui/art';
import { SwitchRow } from '@tableside/ui/forms';
import { Sheet, useToast } from '@tableside/ui/layout';
import { Button, Column, commonStyles, Text } from '@tableside/ui/primitives';
import { useState, type ReactNode } from 'react';
import { useActiveCampaign, useAppCore, useCommand, useGameSystem } from '../../hooks/index.ts';
import { useSingleFlight } from '../campaigns/records/useSingleFlight.ts';

interface SplitCoinsSheetProps {
  items: readonly LootItem[];
  party: readonly PlayerCharacter[];
  onClose: () => void;
}

export function SplitCoinsSheet({ items, party, onClose }: SplitCoinsSheetProps): ReactNode {
  const campaignId = useActiveCampaign().id;
  const { currency } = useGameSystem().party;
  const { runCommand } = useAppCore();
  const runRevert = useCommand(revertLootChange);
  const showToast = useToast();
  const [characterIds, setCharacterIds] = useState(
    party.filter((character) => !isCharacterDead(character)).map(({ id }) => id),
  );

  const coinAmount = sumLootAmounts(currency, selectUnclaimedCoins(currency, items));
  const { shareAmount, remainingAmount } = divideAmount(coinAmount, characterIds.length);
  const shareText = formatMoney(currency, shareAmount);

  function setHasShare(characterId: string, hasShare: boolean): void {
    const otherIds = characterIds.filter((id) => id !== characterId);
    setCharacterIds(hasShare ? [...otherIds, characterId] : otherIds);
  }

  const runSplit = useSingleFlight(async () => {
    const change = await runCommand(splitCoins, { campaignId, characterIds });
    onClose();
    showToast({
      message: `Each share is ${shareText}`,
      action: { label: 'Undo', onPress: () => runRevert(change) },
    });
  });

  return (
    <Sheet
      title="Split coins"
      subtitle={`${formatMoney(currency, coinAmount)} in unclaimed coins`}
      footer={
        <Button
          label={`Split into ${formatCount(characterIds.length, 'share')}`}
          variant="primary"
          disabled={shareAmount === 0}
          style={commonStyles.fill}
          onPress={runSplit}
        />
      }
      onClose={onClose}
    >
      <Column gap={6}>
        {party.map(({ id, sheet, art }) => (
          <SwitchRow
            key={id}
            title={sheet.name}
            subtitle={characterIds.includes(id) ? `Gets ${shareText}` : 'No share'}
            leading={<Portrait art={art} size={44} />}
            isOn={characterIds.includes(id)}
            onChange={(isOn) => setHasShare(id, isOn)}
          />
        ))}
      </Column>
      <Text variant="caption" color="textMuted" isCentered>
        {remainingAmount > 0
          ? `${formatMoney(currency, remainingAmount)} left over, which stays unclaimed`
          : 'Nothing is left over'}
      </Text>
    </Sheet>
  );
}
