import { runEncounter } from '@tableside/core/combat';
import {
  formatEncounterName,
  listRosterTemplates,
  type EncounterDraft,
  type Roster,
} from '@tableside/core/encounters';
import { formatCount } from '@tableside/core/text';
import { Sheet } from '@tableside/ui/layout';
import { Button, Column, IconBadge, ListRow, type ButtonProps } from '@tableside/ui/primitives';
import Plus from 'lucide-react-native/icons/plus';
import Replace from 'lucide-react-native/icons/replace';
import Swords from 'lucide-react-native/icons/swords';
import { useState, type ReactNode } from 'react';
import { useUnlockGuard } from '../../hooks/index.ts';
import { useOpenTab } from '../../navigation/routes.ts';
import { useCombat } from '../combat/useCombat.ts';
import { useCombatCommand } from '../combat/useCombatCommand.ts';

interface RunEncounterButtonProps extends Pick<ButtonProps, 'isCompact' | 'style' | 'aria-label'> {
  draft: EncounterDraft;
  roster: Roster;
  onRun?: () => void;
}

/** Loads an encounter into Combat. If a fight is there already, it asks whether to add or replace. */
export function RunEncounterButton({
  draft,
  roster,
  onRun,
  ...buttonProps
}: RunEncounterButtonProps): ReactNode {
  const combat = useCombat()?.combat;
  const guardEditor = useUnlockGuard();
  const openTab = useOpenTab();
  const dispatchRun = useCombatCommand(runEncounter);
  const [isChoosing, setIsChoosing] = useState(false);

  function loadEncounter(isReplacing: boolean): void {
    const { isGroupInitiative, isHpRolled } = draft;
    const name = formatEncounterName(draft.name, roster);
    const templates = listRosterTemplates(roster);
    setIsChoosing(false);
    dispatchRun({ name, templates, isGroupInitiative, isHpRolled, isReplacing }, () => {
      onRun?.();
      openTab('Combat');
    });
  }

  return (
    <>
      <Button
        {...buttonProps}
        label="Run"
        variant="primary"
        icon={Swords}
        disabled={!combat || roster.groups.length === 0}
        onPress={() =>
          guardEditor(() =>
            combat?.combatants.length ? setIsChoosing(true) : loadEncounter(false),
          )
        }
      />
      {combat && isChoosing && (
        <Sheet
          title="A fight is under way"
          subtitle={`${combat.round === 0 ? 'Not started' : `Round ${combat.round}`} · ${formatCount(combat.combatants.length, 'combatant')}`}
          onClose={() => setIsChoosing(false)}
        >
          <Column gap={6}>
            <ListRow
              title="Add to the fight"
              subtitle="The monsters join as reinforcements"
              leading={<IconBadge icon={Plus} />}
              onPress={() => loadEncounter(false)}
            />
            <ListRow
              title="Replace the fight"
              subtitle="Characters keep their HP. You can undo this."
              leading={<IconBadge icon={Replace} color="warning" />}
              onPress={() => loadEncounter(true)}
            />
          </Column>
        </Sheet>
      )}
    </>
  );
}
