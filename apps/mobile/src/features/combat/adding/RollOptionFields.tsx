import type { Addition } from '@tableside/core/combat';
import { ChoiceField } from '@tableside/ui/forms';
import type { ReactNode } from 'react';

export type RollOptions = Required<Pick<Addition, 'isGroupInitiative' | 'isHpRolled'>>;

const INITIATIVE_OPTIONS = [
  { value: true, label: 'As a group' },
  { value: false, label: 'One roll each' },
];
const HP_OPTIONS = [
  { value: false, label: 'Average' },
  { value: true, label: 'Rolled' },
];

interface RollOptionFieldsProps {
  options: RollOptions;
  hasGroup: boolean;
  hasHitDice: boolean;
  onChange: (changes: Partial<RollOptions>) => void;
}

/** Chooses how monsters get their initiative and HP. It omits a choice that would have no effect. */
export function RollOptionFields({
  options,
  hasGroup,
  hasHitDice,
  onChange,
}: RollOptionFieldsProps): ReactNode {
  return (
    <>
      {hasGroup && (
        <ChoiceField
          label="Initiative"
          options={INITIATIVE_OPTIONS}
          value={options.isGroupInitiative}
          onChange={(isGroupInitiative) => onChange({ isGroupInitiative })}
        />
      )}
      {hasHitDice && (
        <ChoiceField
          label="Hit points"
          options={HP_OPTIONS}
          value={options.isHpRolled}
          onChange={(isHpRolled) => onChange({ isHpRolled })}
        />
      )}
    </>
  );
}
