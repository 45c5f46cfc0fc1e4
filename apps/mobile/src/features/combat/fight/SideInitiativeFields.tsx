import type { SideInitiativeRule } from '@tableside/core/gameSystems';
import { createDieRoller } from '@tableside/core/random';
import { ChoiceField } from '@tableside/ui/forms';
import { Button } from '@tableside/ui/primitives';
import Dices from 'lucide-react-native/icons/dices';
import type { ReactNode } from 'react';
import { useGameSystem, useServices } from '../../../hooks/index.ts';

interface SideInitiativeFieldsProps {
  rule: SideInitiativeRule;
  /** Null while each combatant has its own initiative. */
  sideRoll: number | null;
  onChange: (sideRoll: number | null) => void;
}

export function SideInitiativeFields({
  rule,
  sideRoll,
  onChange,
}: SideInitiativeFieldsProps): ReactNode {
  const { initiativeLabel } = useGameSystem().combat;
  const rollDie = createDieRoller(useServices().random);
  const { dieSideCount } = rule;
  const faces = Array.from({ length: dieSideCount }, (_, index) => index + 1);

  return (
    <>
      <ChoiceField
        label="Turn order"
        options={[
          { value: true, label: `Sides, one d${dieSideCount}` },
          { value: false, label: `Each, ${initiativeLabel}` },
        ]}
        value={sideRoll !== null}
        onChange={(usesSides) => onChange(usesSides ? (sideRoll ?? rollDie(dieSideCount)) : null)}
      />
      {sideRoll !== null && (
        <>
          <ChoiceField
            label={`The d${dieSideCount}`}
            hint={rule.describeRoll(sideRoll)}
            options={faces.map((face) => ({ value: face, label: String(face) }))}
            value={sideRoll}
            onChange={onChange}
          />
          <Button label="Roll again" icon={Dices} onPress={() => onChange(rollDie(dieSideCount))} />
        </>
      )}
    </>
  );
}
