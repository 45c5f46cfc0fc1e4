import { artSchema } from '../art/index.ts';
import { UserFacingError } from '../errors/index.ts';
import { imagePathSchema } from '../images/index.ts';
import { sanitizeHtml } from '../richText/index.ts';
import type { Handout, PlayerHandout } from './handout.ts';
import { layOutPages, MAX_HANDOUT_TITLE_LENGTH } from './pageLayout.ts';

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
