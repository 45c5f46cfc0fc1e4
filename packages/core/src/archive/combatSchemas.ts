// These check the structure that the host reads at start-up. Checksums detect any other damage.
import { z } from 'zod';
import { artSchema } from '../art/index.ts';
import { GAME_SYSTEM_IDS } from '../gameSystems/index.ts';

const statsSchema = z.object({ system: z.enum(GAME_SYSTEM_IDS) });
const turnSchema = z.object({ round: z.int(), activeCombatantId: z.string().nullable() });

const combatantSchema = z.object({
  id: z.string(),
  name: z.string(),
  art: artSchema,
  stats: statsSchema,
  hp: z.number(),
  maxHp: z.number(),
  initiative: z.number(),
  conditions: z.array(z.object({ name: z.string() })),
  revealed: z.boolean(),
  alias: z.object({ name: z.string(), art: artSchema }).nullable(),
});

export const combatSchema = turnSchema.extend({
  combatants: z.array(combatantSchema),
  playerTurn: turnSchema,
  rolls: z.array(z.object({ title: z.string(), parts: z.array(z.object({})) })),
});

export const logSchema = z.array(z.object({ kind: z.string(), text: z.string() }));

const characterStateSchema = z.object({
  hp: z.number(),
  conditions: z.array(z.string()),
  stats: statsSchema,
});

export const partyChangesSchema = z.array(
  z.object({ characterId: z.string(), before: characterStateSchema, after: characterStateSchema }),
);
