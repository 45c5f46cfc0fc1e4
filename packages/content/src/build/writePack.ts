import { createDatabase } from '@tableside/core/database';
import { openNodeExecutor } from '@tableside/node';
import { sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { getTableConfig, type SQLiteColumn, type SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { TableContent } from './compilePack.ts';

function formatColumnDefinition(column: SQLiteColumn): string {
  const columnName = column.keyAsName ? toSnakeCase(column.name) : column.name;
  const clauses = [`"${columnName}"`, column.getSQLType()];
  if (column.primary) clauses.push('PRIMARY KEY');
  if (column.notNull) clauses.push('NOT NULL');
  return clauses.join(' ');
}

function createTableStatement(table: SQLiteTable): SQL {
  const columnDefinitions = getTableConfig(table).columns.map(formatColumnDefinition);
  return sql`CREATE TABLE ${table} (${sql.raw(columnDefinitions.join(', '))})`;
}

/** Writes `tables` to a new SQLite database at `filePath`. */
export async function writePack(filePath: string, tables: readonly TableContent[]): Promise<void> {
  const database = createDatabase(openNodeExecutor(filePath));
  try {
    await database.runTransaction(async (transaction) => {
      for (const { table, rows } of tables) {
        await transaction.run(createTableStatement(table));
        for (const row of rows) await transaction.insert(table).values(row);
      }
    });
  } finally {
    await database.close();
  }
}
