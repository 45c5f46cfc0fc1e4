import type { AssistantExchange } from '@tableside/core/assistant';
import { Sheet } from '@tableside/ui/layout';
import { useState, type ReactNode } from 'react';
import { AiLootSource } from '../assistant/AiLootSource.tsx';
import { ReviewSheet } from '../assistant/results/ReviewSheet.tsx';
import { LootReviewSheet } from './LootReviewSheet.tsx';
import { TableLootSource, type TableRoll } from './TableLootSource.tsx';

interface RollLootSheetProps {
  suggestedTierIndex?: number;
  onClose: () => void;
}

/** Lists the sources of loot. The result of either opens the review step. */
export function RollLootSheet({ suggestedTierIndex, onClose }: RollLootSheetProps): ReactNode {
  const [tableRoll, setTableRoll] = useState<TableRoll | null>(null);
  const [exchange, setExchange] = useState<AssistantExchange | null>(null);
  if (exchange) {
    return <ReviewSheet exchange={exchange} onBack={() => setExchange(null)} onClose={onClose} />;
  }
  if (tableRoll) {
    return <LootReviewSheet {...tableRoll} onBack={() => setTableRoll(null)} onClose={onClose} />;
  }

  return (
    <Sheet title="Roll loot" subtitle="You review the result before it is added" onClose={onClose}>
      <TableLootSource suggestedTierIndex={suggestedTierIndex} onRoll={setTableRoll} />
      <AiLootSource onAnswer={setExchange} />
    </Sheet>
  );
}
