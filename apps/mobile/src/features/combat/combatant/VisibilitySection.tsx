import { revealOnTurn, setRevealed, type Combatant } from '@tableside/core/combat';
import { SwitchRow } from '@tableside/ui/forms';
import { Chip, Section } from '@tableside/ui/primitives';
import Hourglass from 'lucide-react-native/icons/hourglass';
import VenetianMask from 'lucide-react-native/icons/venetian-mask';
import { useState, type ReactNode } from 'react';
import { ChipRow, ToggleChip } from '../rolls/ChipRow.tsx';
import { useCombatCommand } from '../useCombatCommand.ts';
import { AliasSheet } from './AliasSheet.tsx';

export function VisibilitySection({ combatant }: { combatant: Combatant }): ReactNode {
  const saveRevealed = useCombatCommand(setRevealed);
  const runRevealOnTurn = useCombatCommand(revealOnTurn);
  const [isEditingAlias, setIsEditingAlias] = useState(false);
  const { revealed, isRevealedOnTurn, alias } = combatant;
  const combatantIds = [combatant.id];

  return (
    <Section title="What players see">
      <SwitchRow
        title="Reveal to players"
        subtitle="Name, portrait and health band, never the numbers"
        isOn={revealed}
        onChange={(isOn) => saveRevealed({ combatantIds, revealed: isOn })}
      />
      <ChipRow>
        <Chip
          label={alias ? `Alias: ${alias.name}` : 'Give an alias'}
          icon={VenetianMask}
          onPress={() => setIsEditingAlias(true)}
        />
        {!revealed && (
          <ToggleChip
            label="Reveal on its turn"
            icon={Hourglass}
            isOn={isRevealedOnTurn}
            onChange={(isOn) =>
              isOn
                ? runRevealOnTurn({ combatantIds })
                : saveRevealed({ combatantIds, revealed: false })
            }
          />
        )}
      </ChipRow>
      {isEditingAlias && (
        <AliasSheet combatant={combatant} onClose={() => setIsEditingAlias(false)} />
      )}
    </Section>
  );
}
