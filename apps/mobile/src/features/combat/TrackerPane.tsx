import type { Combat } from '@tableside/core/combat';
import { formatCount } from '@tableside/core/text';
import { Pane } from '@tableside/ui/layout';
import { Button, EmptyState, IconButton } from '@tableside/ui/primitives';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useUnlockGuard } from '../../hooks/index.ts';
import { AddCombatantsSheet } from './adding/AddCombatantsSheet.tsx';
import { CombatantList } from './CombatantList.tsx';
import { CombatantSheet } from './CombatantSheet.tsx';
import { CombatMenuSheet } from './CombatMenuSheet.tsx';
import { DamageSheet } from './damage/DamageSheet.tsx';
import { TurnControls } from './TurnControls.tsx';

function formatSubtitle({ combatants }: Combat): string {
  if (combatants.length === 0) return 'No fight in progress';
  const hiddenCount = combatants.filter(({ revealed }) => !revealed).length;
  const visibility = hiddenCount === 0 ? 'all revealed' : `${hiddenCount} hidden`;
  return `${formatCount(combatants.length, 'combatant')} · ${visibility}`;
}

export function TrackerPane({ combat, canUndo }: { combat: Combat; canUndo: boolean }): ReactNode {
  const guardEditor = useUnlockGuard();
  const [isAdding, setIsAdding] = useState(false);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [openedId, setOpenedId] = useState<string | null>(null);
  const [targetId, setTargetId] = useState<string | null>(null);

  const openedCombatant = combat.combatants.find(({ id }) => id === openedId);
  const target = combat.combatants.find(({ id }) => id === targetId);
  const hasCombatants = combat.combatants.length > 0;
  const openAddSheet = (): void => guardEditor(() => setIsAdding(true));

  return (
    <Pane
      title={combat.round === 0 ? 'Combat' : `Round ${combat.round}`}
      subtitle={formatSubtitle(combat)}
      actions={
        hasCombatants && (
          <>
            <IconButton label="Fight options" icon={Ellipsis} onPress={() => setIsMenuOpen(true)} />
            <IconButton label="Add combatants" icon={Plus} onPress={openAddSheet} />
          </>
        )
      }
      footer={hasCombatants && <TurnControls combat={combat} canUndo={canUndo} />}
    >
      {hasCombatants ? (
        <CombatantList combat={combat} onOpenCombatant={setOpenedId} onOpenDamage={setTargetId} />
      ) : (
        <EmptyState figure="crossed-swords" title="Who is looking for a fight?">
          <Button label="Add combatants" variant="primary" icon={Plus} onPress={openAddSheet} />
        </EmptyState>
      )}
      {isAdding && <AddCombatantsSheet combat={combat} onClose={() => setIsAdding(false)} />}
      {isMenuOpen && <CombatMenuSheet combat={combat} onClose={() => setIsMenuOpen(false)} />}
      {openedCombatant && (
        <CombatantSheet
          combatant={openedCombatant}
          onOpenDamage={setTargetId}
          onClose={() => setOpenedId(null)}
        />
      )}
      {target && <DamageSheet target={target} onClose={() => setTargetId(null)} />}
    </Pane>
  );
}
