import type { PlayerHandout } from '@tableside/core/handouts';

/** Names a handout for the GM. The page comes first, because a long title is truncated. */
export function formatHandoutTitle({ kind, title, pageIndex, pageCount }: PlayerHandout): string {
  const defaultTitle = kind === 'document' ? 'Handout' : 'Picture';
  const name = title === '' ? defaultTitle : title;
  return pageCount > 1 ? `${pageIndex + 1}/${pageCount} · ${name}` : name;
}
