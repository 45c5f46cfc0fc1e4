import type { Monster } from '../content/index.ts';
import type { DocumentHandout } from '../handouts/index.ts';
import { serializeRichText } from '../richText/index.ts';
import { describeStatblock } from './gameSystems/index.ts';

export function createStatblockHandout({
  statblock,
  art,
}: Pick<Monster, 'statblock' | 'art'>): DocumentHandout {
  const html = serializeRichText(describeStatblock(statblock));
  return { kind: 'document', title: statblock.name, html, art };
}
