import type { AssistantExchange } from '@tableside/core/assistant';
import type { LootRoll } from '@tableside/core/loot';
import { Sheet } from '@tableside/ui/layout';
import { useState, type ReactNode } from 'react';
import { AiLootSource } from '../assistant/AiLootSource.tsx';
import { ReviewSheet } from '../assistant/results/ReviewSheet.tsx';
import { LootReviewSheet } from './LootReviewSheet.tsx';
import { TableLootSource } from './TableLootSource.tsx';

/** Lists the sources of loot. The result of either opens the review step. */
export function RollLootSheet({ onClose }: { onClose: () => void }): ReactNode {
  const [roll, setRoll] = useState<LootRoll | null>(null);
  const [exchange, setExchange] = useState<AssistantExchange | null>(null);
  if (exchange) {
    return <ReviewSheet exchange={exchange} onBack={() => setExchange(null)} onClose={onClose} />;
  }
  if (roll) return <LootReviewSheet roll={roll} onBack={() => setRoll(null)} onClose={onClose} />;

  return (
    <Sheet title="Roll loot" subtitle="You review the result before it is added" onClose={onClose}>
      <TableLootSource onRoll={setRoll} />
      <AiLootSource onAnswer={setExchange} />
    </Sheet>
  );
}
