import type { Combatant } from '@tableside/core/combat';
import type { Hit } from '@tableside/core/gameSystems';
import { useState } from 'react';

export interface Hits<SystemHit extends Hit> {
  /** What applies to every target that has no change of its own. */
  sharedHit: SystemHit;
  getHit: (target: Combatant) => SystemHit;
  changeSharedHit: (changes: Partial<SystemHit>) => void;
  changeHit: (target: Combatant, changes: Partial<SystemHit>) => void;
}

/** Holds the circumstances of the damage that is being entered. */
export function useHits<SystemHit extends Hit>(defaultHit: SystemHit): Hits<SystemHit> {
  const [sharedHit, setSharedHit] = useState(defaultHit);
  const [changesById, setChangesById] = useState<Record<string, Partial<SystemHit>>>({});

  return {
    sharedHit,
    getHit: ({ id }) => ({ ...sharedHit, ...changesById[id] }),
    changeSharedHit: (changes) => setSharedHit({ ...sharedHit, ...changes }),
    changeHit: ({ id }, changes) =>
      setChangesById((previous) => ({ ...previous, [id]: { ...previous[id], ...changes } })),
  };
}
