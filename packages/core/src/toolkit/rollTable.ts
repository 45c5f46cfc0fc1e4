import { rollDice } from '../dice/index.ts';
import type { RollDie } from '../random/index.ts';

/** A row applies to the totals from `min` to `max`, inclusive. */
export interface TableRow {
  min: number;
  max: number;
  text: string;
}

/** Its rows are in ascending order and cover each total of `dice` once. */
export interface RollTable<Row extends TableRow = TableRow> {
  dice: string;
  rows: readonly Row[];
}

export interface TableRoll<Row extends TableRow = TableRow> {
  total: number;
  row: Row;
}

export function findTableRoll<Row extends TableRow>(
  { rows }: RollTable<Row>,
  total: number,
): TableRoll<Row> | null {
  const row = rows.find(({ min, max }) => min <= total && total <= max);
  return row ? { total, row } : null;
}

export function rollOnTable<Row extends TableRow>(
  table: RollTable<Row>,
  rollDie: RollDie,
): TableRoll<Row> {
  const { total } = rollDice(table.dice, rollDie);
  const roll = findTableRoll(table, total);
  if (roll === null) throw new RangeError(`total ${total} of dice ${table.dice} matches no row`);
  return roll;
}

export function formatRowRange({ min, max }: Pick<TableRow, 'min' | 'max'>): string {
  return min === max ? String(min) : `${min}–${max}`;
}
