import { dequal } from 'dequal/lite';

/** Removes `dropCount` items from the front, keeps the next `keepCount`, and appends `items`. */
export interface ListPatch<Item> {
  dropCount: number;
  keepCount: number;
  items: readonly Item[];
}

/** Returns null if the lists are equal. The patch is small if `target` differs near its end. */
export function diffList<Item extends { id: string }>(
  sent: readonly Item[],
  target: readonly Item[],
): ListPatch<Item> | null {
  if (sent === target) return null;

  const firstIndex = sent.findIndex(({ id }) => id === target[0]?.id);
  const dropCount = Math.max(0, firstIndex);
  const changedIndex = target.findIndex((item, index) => !dequal(item, sent[dropCount + index]));
  const keepCount = changedIndex === -1 ? target.length : changedIndex;
  if (keepCount === sent.length && keepCount === target.length) return null;
  return { dropCount, keepCount, items: target.slice(keepCount) };
}

export function applyListPatch<Item>(
  list: readonly Item[],
  { dropCount, keepCount, items }: ListPatch<Item>,
): Item[] {
  return [...list.slice(dropCount, dropCount + keepCount), ...items];
}
