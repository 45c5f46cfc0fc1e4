import { formatRollDetail, type LoggedRoll } from '@tableside/core/dice';
import { DieShape } from '@tableside/ui/dice';
import { Sheet } from '@tableside/ui/layout';
import {
  Button,
  Column,
  ListRow,
  MaxFontScaleContext,
  type ListRowProps,
} from '@tableside/ui/primitives';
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

/** In a lower window, the header shows the result in place of the tray. */
const TRAY_MIN_WINDOW_HEIGHT = 600;
// Larger labels would push the dice out of view.
const MAX_FONT_SCALE = 1.3;

function summarizeRoll(result: LoggedRoll): Pick<ListRowProps, 'title' | 'subtitle' | 'leading'> {
  const details = result.parts.map(({ roll }) => formatRollDetail(roll));
  const sideCount = result.parts[0]?.roll.dice[0]?.sideCount ?? 0;
  return {
    title: `${result.label}: ${formatRollTotals(result)}`,
    subtitle: [result.combatantName, ...details].filter(Boolean).join(' · '),
    leading: <DieShape sideCount={sideCount} label="" size={32} />,
  };
}

function HistoryRow({ result }: { result: LoggedRoll }): ReactNode {
  const summary = summarizeRoll(result);
  return (
    <ListRow
      {...summary}
      actions={<ShowPlayersButton label={`Show players ${summary.title}`} result={result} />}
    />
  );
}

function DiceSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { rolls } = useStore(useAppCore().rollLog.store);
  const rollDice = useRollDice();
  const [isHistoryOpen, setIsHistoryOpen] = useState(false);
  const { width, height } = useWindowDimensions();
  const hasTray = height >= TRAY_MIN_WINDOW_HEIGHT;
  const [latestRoll] = rolls;
  const headerProps = latestRoll && !hasTray ? summarizeRoll(latestRoll) : { title: 'Dice' };
  const rollExpression = (expression: string): void => rollDice({ label: 'Roll', expression });

  return (
    <>
      <Sheet
        {...headerProps}
        actions={
          latestRoll && (
            <MaxFontScaleContext value={MAX_FONT_SCALE}>
              {!hasTray && <ShowPlayersButton result={latestRoll} />}
              <Button
                isCompact
                label="History"
                icon={Clock}
                variant="quiet"
                onPress={() => setIsHistoryOpen(true)}
              />
            </MaxFontScaleContext>
          )
        }
        footer={<ExpressionField onRoll={rollExpression} />}
        onClose={onClose}
      >
        <MaxFontScaleContext value={MAX_FONT_SCALE}>
          {hasTray && <DiceTray result={latestRoll} />}
          <DicePad isSingleRow={!hasTray && width > height} onRoll={rollExpression} />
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
