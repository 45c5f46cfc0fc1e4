import { addCombatants, createLairTemplate, isCreature, type Combat } from '@tableside/core/combat';
import { Sheet } from '@tableside/ui/layout';
import { Column, IconBadge, ListRow } from '@tableside/ui/primitives';
import Castle from 'lucide-react-native/icons/castle';
import Flag from 'lucide-react-native/icons/flag';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactNode } from 'react';
import { useGameSystem } from '../../../hooks/index.ts';
import { InitiativeRequestRow } from '../../session/InitiativeRequestRow.tsx';
import { useCombatCommand } from '../useCombatCommand.ts';
import { usePartyName } from '../usePartyName.ts';
import { VisibilityChips } from './VisibilityChips.tsx';

interface FightMenuSheetProps {
  combat: Combat;
  onOpenSheet: (sheetName: 'initiative' | 'log') => void;
  onEndFight: () => void;
  onClose: () => void;
}

export function FightMenuSheet({
  combat,
  onOpenSheet,
  onEndFight,
  onClose,
}: FightMenuSheetProps): ReactNode {
  const gameSystem = useGameSystem();
  const partyName = usePartyName();
  const runAdd = useCombatCommand(addCombatants);

  return (
    <Sheet title={combat.name ?? 'This fight'} onClose={onClose}>
      <VisibilityChips
        title="Everyone, on the display"
        combatants={combat.combatants}
        onChange={onClose}
      />
      <Column gap={6}>
        <ListRow
          title="Initiative"
          subtitle="Enter what the table rolled"
          leading={<IconBadge icon={ListOrdered} />}
          onPress={() => onOpenSheet('initiative')}
        />
        <InitiativeRequestRow />
        <ListRow
          title="Log"
          subtitle="Every roll, hit and condition so far"
          leading={<IconBadge icon={ScrollText} />}
          onPress={() => onOpenSheet('log')}
        />
        {gameSystem.combat.hasLairActions && combat.combatants.every(isCreature) && (
          <ListRow
            title="Add lair action"
            subtitle="A reminder at initiative 20, losing ties"
            leading={<IconBadge icon={Castle} />}
            onPress={() => runAdd({ templates: [createLairTemplate(gameSystem.id)] }, onClose)}
          />
        )}
        <ListRow
          title="End fight"
          subtitle={`The ${partyName} keeps its HP and lasting conditions`}
          leading={<IconBadge icon={Flag} color="danger" />}
          onPress={onEndFight}
        />
      </Column>
    </Sheet>
  );
}
