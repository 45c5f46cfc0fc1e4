import type { LootRoll } from '@tableside/core/loot';
import { createDieRoller } from '@tableside/core/random';
import { runGenerator, type Generator } from '@tableside/core/toolkit';
import { Icon, IconBadge, ListRow, LoadingState, Section } from '@tableside/ui/primitives';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Dices from 'lucide-react-native/icons/dices';
import type { ReactNode } from 'react';
import { useServices } from '../../hooks/index.ts';
import { useGenerator, usePackEntries } from '../toolkit/packHooks.ts';

export interface TableRoll {
  roll: LootRoll;
  /** Rolls on the same table again. */
  rollLoot: () => LootRoll;
}

interface TableLootSourceProps {
  /** The table that suits the fight that has just ended. */
  suggestedTierIndex?: number;
  onRoll: (result: TableRoll) => void;
}

/** One row for each of the game system's treasure tables. */
export function TableLootSource({ suggestedTierIndex, onRoll }: TableLootSourceProps): ReactNode {
  const treasureGenerator = useGenerator('treasure');
  const packEntries = usePackEntries();
  const { random } = useServices();
  if (!treasureGenerator || !packEntries) return <LoadingState />;

  function rollTreasure(generator: Generator, tierIndex: number): void {
    function rollLoot(): LootRoll {
      const { parts } = runGenerator(generator, createDieRoller(random), tierIndex);
      const items = parts.map(({ text, quantity, value, entryId }) => ({
        name: text,
        qty: quantity,
        value,
        notes: packEntries?.find(({ id }) => id === entryId)?.summary,
      }));
      return { source: 'table', items };
    }
    onRoll({ roll: rollLoot(), rollLoot });
  }

  const tierNames = treasureGenerator.variants?.names ?? ['Treasure'];
  return (
    <Section title="From a table">
      {tierNames.map((tierName, tierIndex) => (
        <ListRow
          key={tierName}
          title={tierName}
          subtitle={tierIndex === suggestedTierIndex ? 'Suits this fight' : undefined}
          isSelected={tierIndex === suggestedTierIndex}
          leading={<IconBadge icon={Dices} color="accent" />}
          trailing={<Icon icon={ChevronRight} color="textMuted" />}
          onPress={() => rollTreasure(treasureGenerator, tierIndex)}
        />
      ))}
    </Section>
  );
}
