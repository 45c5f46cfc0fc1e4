import {
  formatCombatantName,
  getCombatRules,
  isCreature,
  removeCombatants,
  type Combatant,
} from '@tableside/core/combat';
import { Portrait } from '@tableside/ui/art';
import { Sheet } from '@tableside/ui/layout';
import {
  Button,
  Column,
  commonStyles,
  IconButton,
  ListRow,
  Section,
} from '@tableside/ui/primitives';
import BookOpen from 'lucide-react-native/icons/book-open';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { HitPointMeter } from '../../../components/HitPointMeter.tsx';
import { useGameSystem } from '../../../hooks/index.ts';
import { ConditionSection } from '../conditions/ConditionSection.tsx';
import { SystemSections } from '../gameSystems/index.tsx';
import { ActionChips } from '../rolls/ActionChips.tsx';
import { RollResults } from '../rolls/RollResults.tsx';
import { useShownRolls } from '../rolls/useShownRolls.ts';
import { StatblockSheet } from '../statblock/StatblockSheet.tsx';
import { useCombatantMonster } from '../statblock/useCombatantMonster.ts';
import type { CombatState } from '../useCombat.ts';
import { useCombatCommand } from '../useCombatCommand.ts';
import { OrderSection } from './OrderSection.tsx';
import { VisibilitySection } from './VisibilitySection.tsx';

interface CombatantSheetProps {
  state: CombatState;
  combatant: Combatant;
  onOpenDamage: (targetIds: string[]) => void;
  onClose: () => void;
}

export function CombatantSheet({
  state,
  combatant,
  onOpenDamage,
  onClose,
}: CombatantSheetProps): ReactNode {
  const summaries = useGameSystem().summarizeStats(combatant.stats);
  const monster = useCombatantMonster(combatant);
  const runRemove = useCombatCommand(removeCombatants);
  const [isStatblockOpen, setIsStatblockOpen] = useState(false);
  const shownRolls = useShownRolls(state, combatant.id);
  const { combat } = state;
  const { id, art, number, hp, maxHp, tempHp } = combatant;

  return (
    <Sheet
      title={formatCombatantName(combatant)}
      subtitle={summaries.map((summary) => summary.accessibilityLabel).join(' · ') || undefined}
      leading={<Portrait art={art} number={number} size={44} />}
      actions={
        monster && (
          <IconButton
            label="Statblock"
            icon={BookOpen}
            variant="secondary"
            onPress={() => setIsStatblockOpen(true)}
          />
        )
      }
      footer={
        <Column style={commonStyles.fill}>
          <RollResults state={state} {...shownRolls} />
        </Column>
      }
      onClose={onClose}
    >
      {isCreature(combatant) && (
        <>
          <ListRow
            title="Hit points"
            subtitle="Damage or heal"
            trailing={<HitPointMeter hp={hp} maxHp={maxHp} tempHp={tempHp} />}
            onPress={() => onOpenDamage([id])}
          />
          {hp > 0 && (
            <Section title="Quick rolls">
              <ActionChips
                combatantIds={[id]}
                chips={getCombatRules(combatant).listChips(combatant, monster?.statblock ?? null)}
              />
            </Section>
          )}
          <SystemSections combatant={combatant} />
          <ConditionSection combat={combat} combatant={combatant} onAdd={onClose} />
          <VisibilitySection combatant={combatant} />
        </>
      )}
      <OrderSection combat={combat} combatant={combatant} />
      <Button
        label="Remove from fight"
        variant="secondaryDanger"
        icon={Trash}
        onPress={() => runRemove({ combatantIds: [id] }, onClose)}
      />
      {monster && isStatblockOpen && (
        <StatblockSheet
          combatant={combatant}
          monster={monster}
          onClose={() => setIsStatblockOpen(false)}
        />
      )}
    </Sheet>
  );
}
