import type { FogElement } from '../../drawing/index.ts';
import { createId } from '../../random/index.ts';
import type { RandomSource } from '../../services/index.ts';
import type { Elements } from '../sceneLayers.ts';

/** An edit of the whole scene replaces the earlier fog, which it would override. */
export function addFog(
  elements: Elements,
  { mode, region }: Pick<FogElement, 'mode' | 'region'>,
  random: RandomSource,
): Elements {
  const fogElement: FogElement = { type: 'fog', id: createId(random), mode, region };
  if (region.kind !== 'all') return [...elements, fogElement];

  const otherElements = elements.filter(({ type }) => type !== 'fog');
  return mode === 'cover' ? [...otherElements, fogElement] : otherElements;
}
