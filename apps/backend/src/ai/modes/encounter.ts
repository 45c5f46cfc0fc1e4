import { BackendError, type AiResult, type ModeRequest } from '@tableside/core/backendApi';
import type { Monster } from '@tableside/core/content';
import { getGameSystem } from '@tableside/core/gameSystems';
import { sumValues } from '@tableside/core/math';
import type { RollDie } from '@tableside/core/random';
import { z } from 'zod';
import type { GameContent } from '../gameContent.ts';
import { createAnswerFormat } from '../modelClient.ts';
import { sentencesSchema, shortNameSchema, type AskModel } from './common.ts';

const CANDIDATE_COUNT = 24;
const SORT_KEY_COUNT = 1_000_000;
const MAX_GROUP_COUNT = 3;
const MAX_GROUP_SIZE = 10;
const GROUP_SIZES = Array.from({ length: MAX_GROUP_SIZE }, (_, index) => index + 1);

type Group = Monster & { count: number };
type HasTargetDifficulty = (groups: readonly Group[]) => boolean;

/** Lists creatures that can make the target difficulty alone, those that match `prompt` first. */
function listCandidates(
  { creatures, searchCreatures }: GameContent,
  prompt: string,
  hasTargetDifficulty: HasTargetDifficulty,
  rollDie: RollDie,
): Monster[] {
  const shuffledCreatures = creatures
    .map((creature) => ({ creature, sortKey: rollDie(SORT_KEY_COUNT) }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ creature }) => creature);

  const candidates: Monster[] = [];
  for (const creature of new Set([
    ...searchCreatures(prompt, creatures.length),
    ...shuffledCreatures,
  ])) {
    const canFit = GROUP_SIZES.some((count) => hasTargetDifficulty([{ ...creature, count }]));
    if (canFit) candidates.push(creature);
    if (candidates.length === CANDIDATE_COUNT) break;
  }
  return candidates;
}

/** Returns the variation of `groups` with the target difficulty whose counts differ least. */
function fitGroupSizes(groups: Group[], hasTargetDifficulty: HasTargetDifficulty): Group[] | null {
  let variations: Group[][] = [[]];
  for (const group of groups) {
    variations = variations.flatMap((variation) => [
      variation,
      ...GROUP_SIZES.map((count) => [...variation, { ...group, count }]),
    ]);
  }

  // Dropping a group counts as the largest change.
  const measureDistance = (variation: Group[]): number =>
    sumValues(
      groups.map(({ id, count }) => {
        const variedCount = variation.find((group) => group.id === id)?.count;
        return variedCount === undefined ? MAX_GROUP_SIZE : Math.abs(variedCount - count);
      }),
    );

  const closest = variations
    .map((variation) => ({ variation, distance: measureDistance(variation) }))
    .sort((first, second) => first.distance - second.distance)
    .find(({ variation }) => hasTargetDifficulty(variation));
  return closest?.variation ?? null;
}

/** The model chooses among bestiary creatures. The app's own calculation sets their numbers. */
export async function generateEncounter(
  { system, prompt, difficulty, party }: ModeRequest<'encounter'>,
  content: GameContent,
  askModel: AskModel,
  rollDie: RollDie,
): Promise<AiResult> {
  const gameSystem = getGameSystem(system);
  const hasTargetDifficulty: HasTargetDifficulty = (groups) =>
    gameSystem.rateEncounter(groups, party).difficulty === difficulty;

  const candidates = listCandidates(content, prompt, hasTargetDifficulty, rollDie);
  if (candidates.length === 0) throw new BackendError('noFittingEncounter');

  const groupSchema = z.object({
    creature: z.enum(candidates.map(({ name }) => name)),
    count: z.int().min(1).max(MAX_GROUP_SIZE),
  });
  const answer = await askModel({
    format: createAnswerFormat(
      z.object({
        groups: z.array(groupSchema).min(1).max(MAX_GROUP_COUNT),
        name: shortNameSchema,
        description: sentencesSchema.describe('The scene and the tactics, without any numbers'),
      }),
    ),
    instructions: [
      `You plan a ${difficulty} ${gameSystem.name} fight for ${party.length} characters.` +
        ' Choose the creatures that suit the request from this list:',
      ...candidates.map(
        ({ name, type, challenge }) =>
          `${name} (${type}, ${gameSystem.formatChallenge(challenge)})`,
      ),
    ].join('\n'),
    prompt: prompt || 'Any encounter.',
  });

  const chosenGroups = candidates.flatMap((candidate) => {
    const count = answer.groups.find(({ creature }) => creature === candidate.name)?.count;
    return count === undefined ? [] : { ...candidate, count };
  });
  const groups = fitGroupSizes(chosenGroups, hasTargetDifficulty);
  if (groups === null) throw new BackendError('noFittingEncounter');

  const entries = groups.map(({ id, count }) => ({ monsterId: id, count }));
  return {
    kind: 'encounter',
    name: answer.name,
    description: answer.description,
    entries,
    difficulty,
  };
}
