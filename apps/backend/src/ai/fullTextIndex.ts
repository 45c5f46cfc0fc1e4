import { DatabaseSync } from 'node:sqlite';

const TITLE_WEIGHT = 8;
const STOP_WORDS = new Set(
  `a about an and any are as at be by can could do does for from get has have happen happens how i if
  in is it many much my of on or rule rules s should some someone t that the their there they this to
  what when where which while who with work works would you`.split(/\s+/),
);

/** Returns up to `limit` items that share a word with `query`, the most relevant first. */
export type SearchFullText<Item> = (query: string, limit: number) => Item[];

/** Indexes `items` in SQLite's FTS5, which stems English words and ranks by BM25. */
export function createFullTextIndex<Item>(
  items: readonly Item[],
  getDocument: (item: Item) => { title: string; text: string },
): SearchFullText<Item> {
  const database = new DatabaseSync(':memory:');
  database.exec(`create virtual table documents using fts5(title, text, tokenize = 'porter')`);
  const insert = database.prepare('insert into documents (rowid, title, text) values (?, ?, ?)');
  database.exec('begin');
  for (const [index, item] of items.entries()) {
    const { title, text } = getDocument(item);
    insert.run(BigInt(index), title, text);
  }
  database.exec('commit');

  const select = database.prepare(
    `select rowid from documents where documents match ?
     order by bm25(documents, ${TITLE_WEIGHT}, 1) limit ?`,
  );

  return (query, limit) => {
    const words = [...new Set(query.toLowerCase().match(/[\p{L}\p{N}]+/gu))].filter(
      (word) => !STOP_WORDS.has(word),
    );
    if (words.length === 0) return [];
    // Quoting keeps a word such as "near" from being read as an FTS5 operator.
    const expression = words.map((word) => `"${word}"`).join(' OR ');
    return select.all(expression, limit).flatMap(({ rowid }) => items[Number(rowid)] ?? []);
  };
}
