import {
  formatCombatantName,
  removeCombatants,
  setInitiative,
  setRevealed,
  type Combatant,
} from '@tableside/core/combat';
import { createIntegerSchema } from '@tableside/core/validation';
import { Portrait } from '@tableside/ui/art';
import { NumberField, SwitchRow } from '@tableside/ui/forms';
import { Sheet } from '@tableside/ui/layout';
import { Button, ListRow } from '@tableside/ui/primitives';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { HitPointMeter } from '../../components/HitPointMeter.tsx';
import { useActiveCampaign, useCommand } from '../../hooks/index.ts';

const initiativeSchema = createIntegerSchema(-20, 99);

interface CombatantSheetProps {
  combatant: Combatant;
  onOpenDamage: (combatantId: string) => void;
  onClose: () => void;
}

export function CombatantSheet({
  combatant,
  onOpenDamage,
  onClose,
}: CombatantSheetProps): ReactNode {
  const campaignId = useActiveCampaign().id;
  const saveRevealed = useCommand(setRevealed);
  const saveInitiative = useCommand(setInitiative);
  const runRemove = useCommand(removeCombatants);
  const [typedInitiative, setTypedInitiative] = useState<number | null>(combatant.initiative);
  const { id: combatantId, art, number, revealed, hp, maxHp, tempHp } = combatant;

  function changeInitiative(value: number | null): void {
    setTypedInitiative(value);
    const initiative = initiativeSchema.safeParse(value).data;
    if (initiative !== undefined) saveInitiative({ campaignId, combatantId, initiative });
  }

  return (
    <Sheet
      title={formatCombatantName(combatant)}
      leading={<Portrait art={art} number={number} size={44} />}
      onClose={onClose}
    >
      <SwitchRow
        title="Reveal to players"
        subtitle="They see the name, portrait and health band, never the numbers"
        isOn={revealed}
        onChange={(isOn) =>
          saveRevealed({ campaignId, combatantIds: [combatantId], revealed: isOn })
        }
      />
      <ListRow
        title="Hit points"
        subtitle="Damage or heal"
        trailing={<HitPointMeter hp={hp} maxHp={maxHp} tempHp={tempHp} />}
        onPress={() => onOpenDamage(combatantId)}
      />
      <NumberField
        isSigned
        label="Initiative"
        value={typedInitiative}
        error={initiativeSchema.safeParse(typedInitiative).error?.issues[0]?.message}
        onChange={changeInitiative}
      />
      <Button
        label="Remove from fight"
        variant="secondaryDanger"
        icon={Trash}
        onPress={() => runRemove({ campaignId, combatantIds: [combatantId] }, onClose)}
      />
    </Sheet>
  );
}
