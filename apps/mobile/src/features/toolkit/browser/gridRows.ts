import type { EntrySummary } from '@tableside/core/toolkit';

const CELL_WIDTHS = {
  card: { min: 150, preferred: 200 },
  row: { min: 280, preferred: 400 },
};

export type CellKind = keyof typeof CELL_WIDTHS;

export function getColumnCount(cellKind: CellKind, listWidth: number, fontScale: number): number {
  const { min, preferred } = CELL_WIDTHS[cellKind];
  const maxCount = Math.floor(listWidth / (min * fontScale));
  return Math.max(1, Math.min(maxCount, Math.round(listWidth / preferred)));
}

/** One row of the browser. `heading` is set on the first row of a section. */
export interface GridRow {
  id: string;
  heading: string | undefined;
  entries: EntrySummary[];
}

/** Fills rows of `columnCount` entries, and starts a new row wherever the section changes. */
export function arrangeGridRows(
  entries: readonly EntrySummary[],
  columnCount: number,
  getSection: (entry: EntrySummary) => string | undefined,
): GridRow[] {
  const rows: GridRow[] = [];
  let previousSection: string | undefined;
  for (const entry of entries) {
    const section = getSection(entry);
    const heading = section === previousSection ? undefined : section;
    const row = rows.at(-1);
    if (row && heading === undefined && row.entries.length < columnCount) row.entries.push(entry);
    else rows.push({ id: `${section} ${entry.id}`, heading, entries: [entry] });
    previousSection = section;
  }
  return rows;
}
