import type { GameSystemId } from '@tableside/core/gameSystems';
import type { ComponentType } from 'react';
import { Dnd5eFields } from './Dnd5eFields.tsx';
import { PirateBorgFields } from './PirateBorgFields.tsx';

/** The inputs for the value at `statblock` in the enclosing `FormProvider`. */
export const STATBLOCK_FIELDS: Record<GameSystemId, ComponentType> = {
  dnd5e: Dnd5eFields,
  pirateborg: PirateBorgFields,
};
