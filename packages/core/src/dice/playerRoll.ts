import { formatRollDetail, type RollResult } from './rollRequest.ts';

export const SHARED_ROLL_DURATION_MS = 8_000;

export interface PlayerRollPart {
  total: number;
  caption: string;
  detail: string;
  /** The first die's side count, which selects the shape that is drawn. */
  sideCount: number;
}

/** It has no id, because a counter would tell players how many rolls were hidden. */
export interface PlayerRoll {
  label: string;
  parts: PlayerRollPart[];
}

export function createPlayerRoll({ label, parts }: RollResult): PlayerRoll {
  return {
    label,
    parts: parts.map(({ roll, caption = '' }) => ({
      total: roll.total,
      caption,
      detail: formatRollDetail(roll),
      sideCount: roll.dice[0]?.sideCount ?? 0,
    })),
  };
}
