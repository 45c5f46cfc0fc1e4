import type { LootRoll } from '@tableside/core/loot';
import { Sheet } from '@tableside/ui/layout';
import { useState, type ReactNode } from 'react';
import { AiLootSource } from '../assistant/AiLootSource.tsx';
import { LootReviewSheet } from './LootReviewSheet.tsx';
import { TableLootSource } from './TableLootSource.tsx';

/** Lists the sources of loot. Each passes its result to `onRoll`, which opens the review step. */
export function RollLootSheet({ onClose }: { onClose: () => void }): ReactNode {
  const [roll, setRoll] = useState<LootRoll | null>(null);
  if (roll) return <LootReviewSheet roll={roll} onBack={() => setRoll(null)} onClose={onClose} />;

  return (
    <Sheet title="Roll loot" subtitle="You review the result before it is added" onClose={onClose}>
      <TableLootSource onRoll={setRoll} />
      <AiLootSource onRoll={setRoll} />
    </Sheet>
  );
}
