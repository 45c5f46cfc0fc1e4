import { and, desc, eq, lt } from 'drizzle-orm';
import type { Reader, Transaction } from '../database/index.ts';
import { EMPTY_COMBAT, type Combat } from './combat.ts';
import { combatRevisionTable } from './tables.ts';

export const RETAINED_REVISION_COUNT = 100;

export interface CombatRevision {
  revision: number;
  combat: Combat;
  canUndo: boolean;
}

export async function getCombatRevision(
  reader: Reader,
  campaignId: string,
): Promise<CombatRevision> {
  const isInCampaign = eq(combatRevisionTable.campaignId, campaignId);
  const [row] = await reader
    .select({
      revision: combatRevisionTable.revision,
      combat: combatRevisionTable.combat,
      rowCount: reader.$count(combatRevisionTable, isInCampaign),
    })
    .from(combatRevisionTable)
    .where(isInCampaign)
    .orderBy(desc(combatRevisionTable.revision))
    .limit(1);
  if (!row) return { revision: 0, combat: EMPTY_COMBAT, canUndo: false };

  // Revision 0 is EMPTY_COMBAT and has no row.
  const canUndo = row.rowCount > 1 || row.revision === 1;
  return { revision: row.revision, combat: row.combat, canUndo };
}

export async function insertCombatRevision(
  transaction: Transaction,
  row: typeof combatRevisionTable.$inferInsert,
): Promise<void> {
  await transaction.insert(combatRevisionTable).values(row);
  // Old revisions are deleted in batches, which saves a statement on most actions.
  if (row.revision % RETAINED_REVISION_COUNT !== 0) return;
  await transaction
    .delete(combatRevisionTable)
    .where(
      and(
        eq(combatRevisionTable.campaignId, row.campaignId),
        lt(combatRevisionTable.revision, row.revision - RETAINED_REVISION_COUNT),
      ),
    );
}

export async function deleteCombatRevision(
  transaction: Transaction,
  campaignId: string,
  revision: number,
): Promise<void> {
  await transaction
    .delete(combatRevisionTable)
    .where(
      and(
        eq(combatRevisionTable.campaignId, campaignId),
        eq(combatRevisionTable.revision, revision),
      ),
    );
}
