import { Mutex } from 'async-mutex';
import { and, eq, inArray, sql } from 'drizzle-orm';
import { defineCommand, type RunCommand } from '../commands/index.ts';
import { splitIntoBatches, type Reader } from '../database/index.ts';
import type { CanvasElement } from '../drawing/index.ts';
import { canvasElementTable } from './tables.ts';

type ElementRow = typeof canvasElementTable.$inferSelect;

interface ElementChanges {
  sceneId: string;
  changedRows: ElementRow[];
  deletedIds: string[];
}

const saveElementChanges = defineCommand({
  // Screens and the host subscribe to the SceneEditor instead of querying these rows.
  topics: [],
  // The SceneEditor checks the lock when an edit begins, so an edit in progress is not lost.
  isAllowedWhenLocked: true,
  async execute({ transaction }, changes: ElementChanges): Promise<void> {
    const { id, sceneId } = canvasElementTable;
    for (const ids of splitIntoBatches(changes.deletedIds)) {
      await transaction
        .delete(canvasElementTable)
        .where(and(eq(sceneId, changes.sceneId), inArray(id, ids)));
    }
    for (const rows of splitIntoBatches(changes.changedRows)) {
      await transaction
        .insert(canvasElementTable)
        .values(rows)
        .onConflictDoUpdate({
          target: [sceneId, id],
          set: { zIndex: sql`excluded.z_index`, element: sql`excluded.element` },
        });
    }
  },
});

/** Returns a row for each element. A stored `zIndex` is kept while it is still in ascending order. */
function createRows(
  sceneId: string,
  elements: readonly CanvasElement[],
  storedRows: ReadonlyMap<string, ElementRow>,
): Map<string, ElementRow> {
  const rows = new Map<string, ElementRow>();
  let zIndex = 0;
  for (const element of elements) {
    zIndex = Math.max(zIndex + 1, storedRows.get(element.id)?.zIndex ?? 0);
    rows.set(element.id, { sceneId, id: element.id, zIndex, element });
  }
  return rows;
}

export interface ElementStorage {
  readonly initialElements: readonly CanvasElement[];
  /** Writes what differs from the last successful save, so a failed save is repeated by the next. */
  saveElements(elements: readonly CanvasElement[]): Promise<void>;
}

export async function openElementStorage(
  reader: Reader,
  runCommand: RunCommand,
  sceneId: string,
): Promise<ElementStorage> {
  const initialRows = await reader
    .select()
    .from(canvasElementTable)
    .where(eq(canvasElementTable.sceneId, sceneId))
    .orderBy(canvasElementTable.zIndex);
  const mutex = new Mutex();
  let storedRows = new Map(initialRows.map((row) => [row.id, row]));

  function isChanged(row: ElementRow): boolean {
    const storedRow = storedRows.get(row.id);
    return storedRow?.element !== row.element || storedRow.zIndex !== row.zIndex;
  }

  return {
    initialElements: initialRows.map((row) => row.element),
    saveElements: (elements) =>
      mutex.runExclusive(async () => {
        const rows = createRows(sceneId, elements, storedRows);
        await runCommand(saveElementChanges, {
          sceneId,
          changedRows: [...rows.values()].filter(isChanged),
          deletedIds: [...storedRows.keys()].filter((id) => !rows.has(id)),
        });
        storedRows = rows;
      }),
  };
}
