import { dequal } from 'dequal/lite';
import type { StoreApi } from 'zustand/vanilla';
import type { MapTiles, SceneContent } from '../../drawing/index.ts';
import { memoizeLastCall } from '../../memoize/index.ts';
import type { Unsubscribe } from '../../services/index.ts';
import { getTilePlans, type TilePlan, type TilePlans } from './tilePlans.ts';

export interface TileCutter {
  /**
   * Returns a JPEG, or a PNG if it needs transparency, in which the images are clipped hard to
   * `plan.revealedAreas`. Consecutive calls yield to the event loop.
   */
  cutTile(plan: TilePlan): Promise<Uint8Array>;
}

/** By tile key. A tile may be sent only while its `plan` is the current one. */
export type CutTiles = ReadonlyMap<string, { plan: TilePlan; bytes: Uint8Array }>;

interface TileState {
  liveSceneContent: SceneContent;
  cutTiles: CutTiles;
}

type TileStore = Pick<StoreApi<TileState>, 'getState' | 'subscribe'> & {
  setState(changes: Pick<TileState, 'cutTiles'>): void;
};

/** Returns the tiles that were cut from `plans`. Any other may contain pixels that are now covered. */
export const pickCurrentTiles = memoizeLastCall(
  (plans: TilePlans, cutTiles: CutTiles): MapTiles => {
    const tiles: Record<string, Uint8Array> = {};
    for (const [tileKey, plan] of plans) {
      const tile = cutTiles.get(tileKey);
      if (tile && dequal(tile.plan, plan)) tiles[tileKey] = tile.bytes;
    }
    return tiles;
  },
);

/** Keeps `cutTiles` current with the live scene, cutting one tile at a time. */
export function startTileCutting(
  store: TileStore,
  cutter: TileCutter,
  onError: (error: unknown) => void,
): Unsubscribe {
  const getPlans = (): TilePlans => getTilePlans(store.getState().liveSceneContent.elements);
  let activePlans: TilePlans | null = null;

  async function cutMissingTiles(plans: TilePlans): Promise<void> {
    const currentTiles = pickCurrentTiles(plans, store.getState().cutTiles);
    const cutTiles = new Map<string, { plan: TilePlan; bytes: Uint8Array }>();
    for (const [tileKey, plan] of plans) {
      const bytes = currentTiles[tileKey];
      if (bytes) cutTiles.set(tileKey, { plan, bytes });
    }

    const errors: unknown[] = [];
    for (const [tileKey, plan] of plans) {
      if (cutTiles.has(tileKey)) continue;
      const bytes = await cutter.cutTile(plan).catch((error: unknown) => void errors.push(error));
      if (plans !== activePlans) return;
      if (!bytes) continue;
      cutTiles.set(tileKey, { plan, bytes });
      store.setState({ cutTiles: new Map(cutTiles) });
    }
    if (errors.length > 0) onError(errors[0]);
  }

  function handleChange(): void {
    const plans = getPlans();
    if (plans === activePlans) return;
    activePlans = plans;
    cutMissingTiles(plans).catch(onError);
  }

  handleChange();
  const unsubscribe = store.subscribe(handleChange);
  return () => {
    unsubscribe();
    activePlans = null;
  };
}
