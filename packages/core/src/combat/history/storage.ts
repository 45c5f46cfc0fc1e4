import { and, between, desc, eq, gte, isNotNull, lt, max, sql, type SQL } from 'drizzle-orm';
import type { Reader, Transaction } from '../../database/index.ts';
import { EMPTY_COMBAT, type Combat } from '../combat.ts';
import { combatRevisionTable as table } from '../tables.ts';
import type { LogEntry } from './log.ts';
import type { PartyChange } from './partyChanges.ts';

/** The least number of actions that can be undone. */
export const RETAINED_REVISION_COUNT = 100;
const LOGGED_REVISION_COUNT = 2000;

export interface CombatRevision {
  revision: number;
  combat: Combat;
  canRedo: boolean;
}

function filterRevisions(campaignId: string, ...conditions: SQL[]): SQL | undefined {
  return and(eq(table.campaignId, campaignId), ...conditions);
}

/** Reads the current fight in one statement. Revision 0 is `EMPTY_COMBAT` and has no row. */
export async function getCombatRevision(
  reader: Reader,
  campaignId: string,
): Promise<CombatRevision> {
  const currentRevision = reader
    .select({ revision: max(table.revision) })
    .from(table)
    .where(filterRevisions(campaignId, eq(table.isUndone, false)));
  const rows = await reader
    .select({ revision: table.revision, isUndone: table.isUndone, combat: table.combat })
    .from(table)
    .where(filterRevisions(campaignId, gte(table.revision, sql`coalesce(${currentRevision}, 0)`)))
    .orderBy(table.revision)
    .limit(2);

  const currentRow = rows.find(({ isUndone }) => !isUndone);
  return {
    revision: currentRow?.revision ?? 0,
    combat: currentRow?.combat ?? EMPTY_COMBAT,
    canRedo: rows.some(({ isUndone }) => isUndone),
  };
}

/** Tells whether the state before `revision` is still stored. */
export async function canUndoRevision(
  reader: Reader,
  campaignId: string,
  revision: number,
): Promise<boolean> {
  if (revision <= 1) return revision === 1;
  const isPrevious = eq(table.revision, revision - 1);
  const filter = filterRevisions(campaignId, isPrevious, isNotNull(table.combat));
  return (await reader.$count(table, filter)) > 0;
}

/** Lists the log of the current or most recent fight, oldest first, without undone actions. */
export async function listLogEntries(reader: Reader, campaignId: string): Promise<LogEntry[]> {
  const rows = await reader
    .select({ log: table.log })
    .from(table)
    .where(filterRevisions(campaignId, eq(table.isUndone, false)))
    .orderBy(desc(table.revision));
  const startIndex = rows.findIndex(({ log }) => log[0]?.kind === 'start');
  const fightRows = startIndex === -1 ? rows : rows.slice(0, startIndex + 1);
  return fightRows.reverse().flatMap(({ log }) => log);
}

export async function deleteUndoneRevisions(
  transaction: Transaction,
  campaignId: string,
): Promise<void> {
  await transaction.delete(table).where(filterRevisions(campaignId, eq(table.isUndone, true)));
}

export async function insertCombatRevision(
  transaction: Transaction,
  row: typeof table.$inferInsert,
): Promise<void> {
  const { campaignId, revision } = row;
  await transaction.insert(table).values(row);
  // Old revisions are pruned in batches, which saves two statements on most actions.
  if (revision % RETAINED_REVISION_COUNT !== 0) return;

  const firstLogged = revision - LOGGED_REVISION_COUNT;
  const isLogOnly = between(table.revision, firstLogged, revision - RETAINED_REVISION_COUNT - 1);
  await transaction
    .delete(table)
    .where(filterRevisions(campaignId, lt(table.revision, firstLogged)));
  await transaction
    .update(table)
    .set({ combat: null })
    .where(filterRevisions(campaignId, isLogOnly));
}

/** Returns what the action at `revision` wrote to the party. */
export async function setRevisionUndone(
  transaction: Transaction,
  campaignId: string,
  revision: number,
  isUndone: boolean,
): Promise<PartyChange[]> {
  const filter = filterRevisions(campaignId, eq(table.revision, revision));
  await transaction.update(table).set({ isUndone }).where(filter);
  const [row] = await transaction.select({ changes: table.partyChanges }).from(table).where(filter);
  return row?.changes ?? [];
}
