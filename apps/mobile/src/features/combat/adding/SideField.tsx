import type { Side } from '@tableside/core/combat';
import { ChoiceField } from '@tableside/ui/forms';
import type { ReactNode } from 'react';
import { useGameSystem } from '../../../hooks/index.ts';

const SIDES = ['enemies', 'party'] as const;

export function SideField({
  side,
  onChange,
}: {
  side: Side;
  onChange: (side: Side) => void;
}): ReactNode {
  const { sideLabels } = useGameSystem().combat;
  const options = SIDES.map((value) => ({ value, label: sideLabels[value] }));
  return <ChoiceField label="Side" options={options} value={side} onChange={onChange} />;
}
