import { endCombat, setRevealed, undoCombatAction, type Combat } from '@tableside/core/combat';
import { Sheet, useToast } from '@tableside/ui/layout';
import { Column, IconBadge, ListRow } from '@tableside/ui/primitives';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { useActiveCampaign, useCommand } from '../../hooks/index.ts';

export function CombatMenuSheet({
  combat,
  onClose,
}: {
  combat: Combat;
  onClose: () => void;
}): ReactNode {
  const campaignId = useActiveCampaign().id;
  const saveRevealed = useCommand(setRevealed);
  const runEndCombat = useCommand(endCombat);
  const runUndo = useCommand(undoCombatAction);
  const showToast = useToast();

  function hideCombatants(): void {
    const combatantIds = combat.combatants.map(({ id }) => id);
    saveRevealed({ campaignId, combatantIds, revealed: false }, onClose);
  }

  function endFight(): void {
    runEndCombat({ campaignId }, () => {
      onClose();
      showToast({
        message: 'The fight is over',
        action: { label: 'Undo', onPress: () => runUndo({ campaignId }) },
      });
    });
  }

  return (
    <Sheet title="This fight" onClose={onClose}>
      <Column gap={6}>
        <ListRow
          title="Hide everyone"
          subtitle="Take the turn order off the display"
          leading={<IconBadge icon={EyeOff} />}
          onPress={hideCombatants}
        />
        <ListRow
          title="End fight"
          subtitle="Clear the tracker"
          leading={<IconBadge icon={Flag} color="danger" />}
          onPress={endFight}
        />
      </Column>
    </Sheet>
  );
}
