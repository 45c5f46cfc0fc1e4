import { setRevealed, type Combat, type Combatant } from '@tableside/core/combat';
import { Chip, Row } from '@tableside/ui/primitives';
import Eye from 'lucide-react-native/icons/eye';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useActiveCampaign, useCommand } from '../../hooks/index.ts';

export function RevealChips({ combat }: { combat: Combat }): ReactNode {
  const campaignId = useActiveCampaign().id;
  const saveRevealed = useCommand(setRevealed);
  const hiddenCombatants = combat.combatants.filter(({ revealed }) => !revealed);
  const hiddenCharacters = hiddenCombatants.filter(({ refType }) => refType === 'pc');
  if (hiddenCombatants.length === 0) return null;

  function revealCombatants(combatants: Combatant[]): void {
    saveRevealed({ campaignId, combatantIds: combatants.map(({ id }) => id), revealed: true });
  }

  return (
    <Row wraps gap={6}>
      {hiddenCharacters.length > 0 && (
        <Chip
          label="Reveal party"
          icon={Users}
          onPress={() => revealCombatants(hiddenCharacters)}
        />
      )}
      <Chip label="Reveal all" icon={Eye} onPress={() => revealCombatants(hiddenCombatants)} />
    </Row>
  );
}
