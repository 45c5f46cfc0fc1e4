import path from 'node:path';
import { PACK_DIRECTORY } from '@tableside/content/packDirectory';
import { packMonsterTable, type Monster } from '@tableside/core/content';
import { createDatabase } from '@tableside/core/database';
import type { GameSystemId } from '@tableside/core/gameSystems';
import { convertHtmlToText } from '@tableside/core/richText';
import {
  findPackGenerator,
  packEntryTable,
  type EntryKind,
  type Generator,
} from '@tableside/core/toolkit';
import { openNodeExecutor } from '@tableside/node';
import { createFullTextIndex, type SearchFullText } from './fullTextIndex.ts';

/** Seven passages and an answer fit a context of 4,096 tokens. Ollama truncates a longer prompt. */
const MAX_PASSAGE_LENGTH = 1300;
/** Ends a passage at the last line break that fits, or else at the last space. */
const PASSAGE_PATTERN = new RegExp(
  `.{1,${MAX_PASSAGE_LENGTH}}(?:\\n|$)|.{1,${MAX_PASSAGE_LENGTH}} `,
  'gs',
);

export interface Passage {
  entryId: string;
  kind: EntryKind;
  name: string;
  keywords: string;
  text: string;
}

/** What the AI modes need from the content pack that the app also bundles. */
export interface GameContent {
  searchPassages: SearchFullText<Passage>;
  /** Every monster except the ships, whose HP has another scale. */
  creatures: readonly Monster[];
  searchCreatures: SearchFullText<Monster>;
  treasureGenerator: Generator;
}

async function loadPack(system: GameSystemId): Promise<GameContent> {
  const packPath = path.join(PACK_DIRECTORY, `${system}.db`);
  const { reader, close } = createDatabase(openNodeExecutor(packPath, { readOnly: true }));
  const entries = await reader.select().from(packEntryTable);
  const monsters = await reader.select().from(packMonsterTable);
  const treasureGenerator = await findPackGenerator(reader, system, 'treasure');
  await close();
  if (treasureGenerator === null)
    throw new Error(`packPath "${packPath}" has no treasure generator`);

  const passages = entries.flatMap(({ id, kind, name, keywords, content }) => {
    const texts =
      typeof content === 'string' ? convertHtmlToText(content).match(PASSAGE_PATTERN) : [];
    return (texts ?? []).map((text) => ({ entryId: id, kind, name, keywords, text: text.trim() }));
  });
  const creatures = monsters.filter(({ statblock }) => !('ship' in statblock && statblock.ship));

  return {
    searchPassages: createFullTextIndex(passages, ({ kind, name, keywords, text }) => ({
      title: `${name} ${keywords}`,
      // Hundreds of spells mention a term such as "concentration", which would bury its panel.
      text: kind === 'spell' || kind === 'item' ? '' : text,
    })),
    creatures,
    searchCreatures: createFullTextIndex(creatures, ({ name, type, art, statblock }) => ({
      title: `${name} ${type} ${art.backdrop}`,
      text: JSON.stringify(Object.values(statblock)),
    })),
    treasureGenerator,
  };
}

export type GameContentBySystem = Record<GameSystemId, GameContent>;

export async function loadGameContent(): Promise<GameContentBySystem> {
  return { dnd5e: await loadPack('dnd5e'), pirateborg: await loadPack('pirateborg') };
}
