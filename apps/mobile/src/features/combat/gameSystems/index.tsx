import type { Combatant } from '@tableside/core/combat';
import type { GameSystemId } from '@tableside/core/gameSystems';
import type { ComponentType, ReactNode } from 'react';
import { useWorkspace } from '../../../hooks/index.ts';
import type { DamageSheetProps } from '../damage/DamageForm.tsx';
import { Dnd5eDamageSheet } from './dnd5e/Dnd5eDamageSheet.tsx';
import { Dnd5eSections } from './dnd5e/Dnd5eSections.tsx';
import { PirateBorgDamageSheet } from './pirateBorg/PirateBorgDamageSheet.tsx';
import { PirateBorgSections } from './pirateBorg/PirateBorgSections.tsx';

const DAMAGE_SHEETS: Record<GameSystemId, ComponentType<DamageSheetProps>> = {
  dnd5e: Dnd5eDamageSheet,
  pirateborg: PirateBorgDamageSheet,
};

export function DamageSheet(props: DamageSheetProps): ReactNode {
  const SystemDamageSheet = DAMAGE_SHEETS[useWorkspace().system];
  return <SystemDamageSheet {...props} />;
}

/** The sections of a combatant's sheet that only its game system has. */
export function SystemSections({ combatant }: { combatant: Combatant }): ReactNode {
  const { stats } = combatant;
  switch (stats.system) {
    case 'dnd5e':
      return <Dnd5eSections combatant={{ ...combatant, stats }} />;
    case 'pirateborg':
      return <PirateBorgSections combatant={{ ...combatant, stats }} />;
  }
}
