import { BackendError, scannedCharacterSchema, type AiResult } from '@tableside/core/backendApi';
import { UserFacingError } from '@tableside/core/errors';
import type { GameSystemId } from '@tableside/core/gameSystems';
import { parseStatblockText, type MonsterDraft } from '@tableside/core/imports';

/** With fewer fields read than this, a scan is not worth its tokens. */
const MIN_CHARACTER_FIELD_COUNT = 2;

function countValues(fields: object): number {
  return Object.values(fields).reduce<number>(
    (count, value) =>
      count +
      (value instanceof Object ? countValues(value as object) : Number(value !== undefined)),
    0,
  );
}

/** A value that is null or outside its range stays unread. */
export function createCharacterResult(system: GameSystemId, values: object): AiResult {
  const identity = { kind: 'character', system };
  const result = scannedCharacterSchema.parse({ ...values, ...identity });
  if (countValues(result) - countValues(identity) < MIN_CHARACTER_FIELD_COUNT) {
    throw new BackendError('unreadableImage');
  }
  return result;
}

function parseScannedText(text: string): MonsterDraft {
  try {
    return parseStatblockText(text);
  } catch (cause) {
    throw cause instanceof UserFacingError ? new BackendError('unreadableImage', { cause }) : cause;
  }
}

export function createStatblockResult(system: GameSystemId, text: string): AiResult {
  const draft = parseScannedText(text);
  if (draft.system !== system) throw new BackendError('wrongSystem');
  return { kind: 'monsterDraft', draft };
}
