import { sql, type SQL } from 'drizzle-orm';
import type { Reader } from './database.ts';

export interface ColumnInfo {
  name: string;
  isText: boolean;
  isNullable: boolean;
  isPrimaryKey: boolean;
}

export interface ForeignKeyInfo {
  columnName: string;
  parentTableName: string;
  parentColumnName: string;
  isCascading: boolean;
}

export interface TableInfo {
  name: string;
  columns: ColumnInfo[];
  foreignKeys: ForeignKeyInfo[];
}

/** Describes the tables as SQLite has them, so that it also works on an older schema version. */
export async function listTables(reader: Reader): Promise<TableInfo[]> {
  const columnRows = await reader.values<[string, string, string, number, number]>(sql`
    SELECT tables.name, columns.name, lower(columns.type), columns."notnull", columns.pk
    FROM sqlite_schema AS tables, pragma_table_info(tables.name) AS columns
    WHERE tables.type = 'table' AND tables.name NOT LIKE 'sqlite_%'`);
  const keyRows = await reader.values<[string, string, string, string, string]>(sql`
    SELECT tables.name, keys."from", keys."table", keys."to", keys.on_delete
    FROM sqlite_schema AS tables, pragma_foreign_key_list(tables.name) AS keys
    WHERE tables.type = 'table'`);

  const tables = new Map<string, TableInfo>(
    columnRows.map(([name]) => [name, { name, columns: [], foreignKeys: [] }]),
  );
  for (const [tableName, name, type, notNull, primaryKeyIndex] of columnRows) {
    tables.get(tableName)?.columns.push({
      name,
      isText: type === 'text',
      isNullable: notNull === 0,
      isPrimaryKey: primaryKeyIndex > 0,
    });
  }
  for (const [tableName, columnName, parentTableName, parentColumnName, onDelete] of keyRows) {
    tables.get(tableName)?.foreignKeys.push({
      columnName,
      parentTableName,
      parentColumnName,
      isCascading: onDelete === 'CASCADE',
    });
  }
  return [...tables.values()];
}

export function formatColumnList(columns: readonly ColumnInfo[]): SQL {
  return sql.join(
    columns.map(({ name }) => sql.identifier(name)),
    sql`, `,
  );
}
