import { sql } from 'drizzle-orm';
import { listTables, type Reader } from '../database/index.ts';
import { findImagePaths, IMAGE_DIRECTORY } from '../images/index.ts';

/** Returns every image path that occurs in a text column of any table, also inside JSON. */
export async function listReferencedImages(reader: Reader): Promise<Set<string>> {
  const imagePaths = new Set<string>();
  for (const table of await listTables(reader)) {
    const selections = table.columns
      .filter(({ isText }) => isText)
      .map(({ name }) => sql.identifier(name))
      .map(
        (column) =>
          sql`SELECT ${column} FROM ${sql.identifier(table.name)} WHERE instr(${column}, ${`${IMAGE_DIRECTORY}/`})`,
      );
    if (selections.length === 0) continue;

    const rows = await reader.values<[string]>(sql.join(selections, sql` UNION ALL `));
    for (const imagePath of rows.flatMap(([text]) => findImagePaths(text))) {
      imagePaths.add(imagePath);
    }
  }
  return imagePaths;
}
