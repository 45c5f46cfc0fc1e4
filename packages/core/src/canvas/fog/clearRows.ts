import type { FogElement } from '../../drawing/index.ts';
import { hasSameItems, memoizeByReference } from '../../memoize/index.ts';
import { rasterizeFogElement, type FogStrip, type Lattice } from './rasterizeRegion.ts';
import {
  intersectSpans,
  roundSpansInward,
  subtractSpans,
  uniteSpans,
  type Spans,
} from './spans.ts';

export interface ClearRowCache {
  /** Returns the cells without fog in each row. It recomputes only the rows that have changed. */
  listRows(fog: readonly FogElement[]): Spans[];
}

/** Returns the cells of `fullRow` in which no fog remains after `strips` are applied in order. */
function listClearCells(strips: readonly FogStrip[], row: number, fullRow: Spans): Spans {
  const boundaryHeights = new Set<number>();
  for (const { top, bottom } of strips) boundaryHeights.add(top).add(bottom);
  boundaryHeights.delete(row + 1);

  let clearSpans = fullRow;
  for (const y of boundaryHeights) {
    let spans = fullRow;
    for (const strip of strips) {
      const applySpans = strip.mode === 'reveal' ? uniteSpans : subtractSpans;
      if (strip.top <= y && y < strip.bottom) spans = applySpans(spans, strip.spans);
    }
    clearSpans = intersectSpans(clearSpans, spans);
  }
  return roundSpansInward(clearSpans);
}

export function createClearRowCache(lattice: Lattice): ClearRowCache {
  const { startRow, endRow, startColumn, endColumn } = lattice;
  const listStrips = memoizeByReference((element: FogElement) =>
    rasterizeFogElement(element, lattice),
  );
  let cachedRows: { strips: FogStrip[]; clearSpans: Spans }[] = [];

  return {
    listRows(fog) {
      const stripsByRow = Array.from({ length: endRow - startRow }, (): FogStrip[] => []);
      for (const element of fog) {
        for (const strip of listStrips(element))
          stripsByRow[Math.floor(strip.top) - startRow]?.push(strip);
      }

      cachedRows = stripsByRow.map((strips, index) => {
        const cachedRow = cachedRows[index];
        if (cachedRow && hasSameItems(cachedRow.strips, strips)) return cachedRow;
        return {
          strips,
          clearSpans: listClearCells(strips, startRow + index, [startColumn, endColumn]),
        };
      });
      return cachedRows.map(({ clearSpans }) => clearSpans);
    },
  };
}
