import {
  listCombatantIds,
  revealOnTurn,
  setRevealed,
  type Combatant,
} from '@tableside/core/combat';
import { Chip, Section } from '@tableside/ui/primitives';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { ChipRow } from '../rolls/ChipRow.tsx';
import { useCombatCommand } from '../useCombatCommand.ts';

interface VisibilityChipsProps {
  title: string;
  combatants: readonly Combatant[];
  onChange: () => void;
}

export function VisibilityChips({ title, combatants, onChange }: VisibilityChipsProps): ReactNode {
  const saveRevealed = useCombatCommand(setRevealed);
  const runRevealOnTurn = useCombatCommand(revealOnTurn);
  const combatantIds = listCombatantIds(combatants);

  return (
    <Section title={title}>
      <ChipRow>
        <Chip
          label="Reveal"
          icon={Eye}
          onPress={() => saveRevealed({ combatantIds, revealed: true }, onChange)}
        />
        <Chip
          label="On their turn"
          icon={Hourglass}
          onPress={() => runRevealOnTurn({ combatantIds }, onChange)}
        />
        <Chip
          label="Hide"
          icon={EyeOff}
          onPress={() => saveRevealed({ combatantIds, revealed: false }, onChange)}
        />
      </ChipRow>
    </Section>
  );
}
