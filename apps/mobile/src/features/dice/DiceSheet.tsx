import { formatRollDetail, type LoggedRoll } from '@tableside/core/dice';
import { DieShape } from '@tableside/ui/dice';
import { Sheet } from '@tableside/ui/layout';
import { Button, Column, ListRow, MaxFontScaleContext } from '@tableside/ui/primitives';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';
import { useAppCore } from '../../hooks/index.ts';
import { useDiceOverlayStore } from './diceContext.tsx';
import { DicePad } from './DicePad.tsx';
import { DiceTray } from './DiceTray.tsx';
import { ExpressionField } from './ExpressionField.tsx';
import { ShowPlayersButton } from './ShowPlayersButton.tsx';
import { formatRollTotals, useRollDice } from './useRollDice.ts';

/** In a lower window the tray follows the dice, and the header repeats the total. */
const TRAY_FIRST_MIN_HEIGHT = 600;
// Larger labels would push the dice out of view.
const MAX_FONT_SCALE = 1.3;

function HistoryRow({ result }: { result: LoggedRoll }): ReactNode {
  const title = `${result.label}: ${formatRollTotals(result)}`;
  const details = result.parts.map(({ roll }) => formatRollDetail(roll));
  return (
    <ListRow
      title={title}
      subtitle={[result.combatantName, ...details].filter(Boolean).join(' · ')}
      leading={
        <DieShape sideCount={result.parts[0]?.roll.dice[0]?.sideCount ?? 0} label="" size={32} />
      }
      actions={<ShowPlayersButton label={`Show players ${title}`} result={result} />}
    />
  );
}

function DiceSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { rolls } = useStore(useAppCore().rollLog.store);
  const rollDice = useRollDice();
  const [isHistoryOpen, setIsHistoryOpen] = useState(false);
  const { width, height } = useWindowDimensions();
  const isTrayFirst = height >= TRAY_FIRST_MIN_HEIGHT;
  const [latestRoll] = rolls;
  const rollExpression = (expression: string): void => rollDice({ label: 'Roll', expression });

  return (
    <>
      <Sheet
        title={latestRoll && !isTrayFirst ? `Dice: ${formatRollTotals(latestRoll)}` : 'Dice'}
        actions={
          rolls.length > 0 && (
            <Button
              isCompact
              label="History"
              icon={Clock}
              variant="quiet"
              onPress={() => setIsHistoryOpen(true)}
            />
          )
        }
        footer={<ExpressionField onRoll={rollExpression} />}
        onClose={onClose}
      >
        <MaxFontScaleContext value={MAX_FONT_SCALE}>
          {isTrayFirst && <DiceTray result={latestRoll} />}
          <DicePad isSingleRow={!isTrayFirst && width > height} onRoll={rollExpression} />
          {!isTrayFirst && <DiceTray result={latestRoll} />}
        </MaxFontScaleContext>
      </Sheet>
      {isHistoryOpen && (
        <Sheet title="Roll history" subtitle="Latest first" onClose={() => setIsHistoryOpen(false)}>
          <Column gap={6}>
            {rolls.map((result) => (
              <HistoryRow key={result.id} result={result} />
            ))}
          </Column>
        </Sheet>
      )}
    </>
  );
}

/** Opens the dice overlay above the current screen or sheet when a `DiceButton` asks for it. */
export function DiceSheetHost(): ReactNode {
  const store = useDiceOverlayStore();
  const isSheetOpen = useStore(store, (state) => state.isSheetOpen);
  return isSheetOpen && <DiceSheet onClose={() => store.setState({ isSheetOpen: false })} />;
}
