import { eq } from 'drizzle-orm';
import { artSchema } from '../art/index.ts';
import { defineCommand } from '../commands/index.ts';
import type { Reader } from '../database/index.ts';
import { clamp } from '../drawing/index.ts';
import { UserFacingError } from '../errors/index.ts';
import { imagePathSchema } from '../images/index.ts';
import { sanitizeHtml } from '../richText/index.ts';
import type { Handout, PlayerHandout } from './handout.ts';
import { layOutPages, MAX_HANDOUT_TITLE_LENGTH } from './pageLayout.ts';
import { shownHandoutTable } from './tables.ts';

export const MAX_HANDOUT_HTML_LENGTH = 200_000;

const EMPTY_FIELDS = { html: '', art: null, imagePath: null, pageIndex: 0, pageCount: 1 };

function normalizeTitle(title: string): string {
  const characters = [...title.replace(/\s+/g, ' ').trim()];
  if (characters.length <= MAX_HANDOUT_TITLE_LENGTH) return characters.join('');
  return `${characters.slice(0, MAX_HANDOUT_TITLE_LENGTH - 1).join('')}…`;
}

/** Copies field by field, so that nothing else on the caller's object reaches a player. */
export function createPlayerHandout(handout: Handout): PlayerHandout {
  switch (handout.kind) {
    case 'art': {
      const art = artSchema.parse(handout.art);
      return { ...EMPTY_FIELDS, kind: 'art', title: normalizeTitle(handout.name), art };
    }
    case 'image': {
      const title = normalizeTitle(handout.title ?? '');
      const imagePath = imagePathSchema.parse(handout.imagePath);
      return { ...EMPTY_FIELDS, kind: 'image', title, imagePath };
    }
    case 'document': {
      if (handout.html.length > MAX_HANDOUT_HTML_LENGTH) {
        throw new UserFacingError('This is too long for one handout. Send it in shorter parts.');
      }
      const content = {
        title: normalizeTitle(handout.title),
        html: sanitizeHtml(handout.html),
        art: handout.art ? artSchema.parse(handout.art) : null,
      };
      const pageCount = layOutPages(content).pages.length;
      return { ...EMPTY_FIELDS, kind: 'document', ...content, pageCount };
    }
  }
}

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

export const showHandout = defineCommand({
  topics: ['handout'],
  isAllowedWhenLocked: true,
  async execute({ transaction }, input: { campaignId: string; handout: Handout }): Promise<void> {
    const playerHandout = createPlayerHandout(input.handout);
    await transaction
      .insert(shownHandoutTable)
      .values({ campaignId: input.campaignId, ...playerHandout })
      .onConflictDoUpdate({ target: shownHandoutTable.campaignId, set: playerHandout });
  },
});

/** Stops at the first and the last page. */
export const turnHandoutPage = defineCommand({
  topics: ['handout'],
  isAllowedWhenLocked: true,
  async execute({ transaction }, input: { campaignId: string; step: 1 | -1 }): Promise<void> {
    const handout = await findShownHandout(transaction, input.campaignId);
    if (handout === null) return;
    await transaction
      .update(shownHandoutTable)
      .set({ pageIndex: clamp(handout.pageIndex + input.step, 0, handout.pageCount - 1) })
      .where(eq(shownHandoutTable.campaignId, input.campaignId));
  },
});

export const closeHandout = defineCommand({
  topics: ['handout'],
  isAllowedWhenLocked: true,
  async execute({ transaction }, campaignId: string): Promise<void> {
    await transaction.delete(shownHandoutTable).where(eq(shownHandoutTable.campaignId, campaignId));
  },
});
