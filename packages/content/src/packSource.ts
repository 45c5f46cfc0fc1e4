import type { Art } from '@tableside/core/art';
import type { Statblock } from '@tableside/core/gameSystems';
import type { ToolkitSource } from './toolkit/sources.ts';

export type ArtSource = Pick<Art, 'figure' | 'palette' | 'backdrop'>;

export interface MonsterSource {
  statblock: Statblock;
  art: ArtSource;
}

/** One game system's content, by record kind. `compilePack` maps each kind to its table. */
export interface PackSource {
  monsters: readonly MonsterSource[];
  toolkit: ToolkitSource;
}
