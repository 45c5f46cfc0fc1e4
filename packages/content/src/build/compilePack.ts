import { crc32 } from 'node:zlib';
import { artSchema, type Art } from '@tableside/core/art';
import { packMonsterTable, type Monster } from '@tableside/core/content';
import { statblockSchema, type GameSystemId } from '@tableside/core/gameSystems';
import { packConditionTable, packEntryTable, type Entry } from '@tableside/core/toolkit';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import { z } from 'zod';
import type { ArtSource, MonsterSource, PackSource } from '../packSource.ts';
import type { EntrySource, ToolkitSource } from '../toolkit/sources.ts';
import { entrySchema } from './entrySchema.ts';
import { createEntryId, createRecordId } from './recordId.ts';

const SEED_COUNT = 100_000;

export interface TableContent {
  table: SQLiteTable;
  rows: readonly SQLiteTable['$inferInsert'][];
}

export interface CompiledPack {
  tables: TableContent[];
  /** The figures that the pack's records name. */
  figures: string[];
}

function createTableContent<Table extends SQLiteTable>(
  table: Table,
  rows: readonly Table['$inferInsert'][],
): TableContent {
  return { table, rows };
}

function validateRecord<Value>(recordId: string, schema: z.ZodType<Value>, value: Value): Value {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  throw new TypeError(`Record ${recordId} is invalid:\n${z.prettifyError(result.error)}`);
}

function compileArt(recordId: string, art: ArtSource): Art {
  const seed = crc32(recordId) % SEED_COUNT;
  return validateRecord(recordId, artSchema, { ...art, seed, imagePath: null });
}

function compileMonster(systemId: GameSystemId, source: MonsterSource): Monster {
  const id = createRecordId(systemId, source.statblock.name);
  const statblock = validateRecord(id, statblockSchema, source.statblock);
  const { name, type, challenge } = statblock;
  return { id, name, type, challenge, art: compileArt(id, source.art), statblock };
}

export function compileEntry(systemId: GameSystemId, source: EntrySource): Entry {
  const id = createEntryId(systemId, source.kind, source.key ?? source.name);
  return validateRecord(id, entrySchema, { ...source, id });
}

function compileToolkit(systemId: GameSystemId, toolkit: ToolkitSource): TableContent[] {
  const entries = toolkit.entries.map((source, sortIndex) => {
    const pinIndex = toolkit.defaultPinNames.indexOf(source.name);
    const defaultPinIndex = pinIndex === -1 ? null : pinIndex;
    return { ...compileEntry(systemId, source), sortIndex, defaultPinIndex };
  });
  const conditions = toolkit.conditions.map((condition) => ({
    ...condition,
    id: createEntryId(systemId, 'condition', condition.name),
  }));
  return [
    createTableContent(packEntryTable, entries),
    createTableContent(packConditionTable, conditions),
  ];
}

/** Validates every record of `source` and converts it to a table row. */
export function compilePack(systemId: GameSystemId, source: PackSource): CompiledPack {
  const monsters = source.monsters.map((monster) => compileMonster(systemId, monster));
  return {
    tables: [
      createTableContent(packMonsterTable, monsters),
      ...compileToolkit(systemId, source.toolkit),
    ],
    figures: monsters.map((monster) => monster.art.figure),
  };
}
