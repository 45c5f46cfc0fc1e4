import { eq } from 'drizzle-orm';
import type { Reader } from '../database/index.ts';
import type { PlayerHandout } from './handout.ts';
import { shownHandoutTable } from './tables.ts';

export async function findShownHandout(
  reader: Reader,
  campaignId: string,
): Promise<PlayerHandout | null> {
  const { kind, title, html, art, imagePath, pageIndex, pageCount } = shownHandoutTable;
  const [handout] = await reader
    .select({ kind, title, html, art, imagePath, pageIndex, pageCount })
    .from(shownHandoutTable)
    .where(eq(shownHandoutTable.campaignId, campaignId));
  return handout ?? null;
}
