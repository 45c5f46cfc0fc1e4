import type { AiResult, ScanRequest } from '@tableside/core/backendApi';
import { getGameSystem } from '@tableside/core/gameSystems';
import { z } from 'zod';
import { CHARACTER_READERS } from '../../scan/gameSystems/index.ts';
import { createCharacterResult, createStatblockResult } from '../../scan/scanResults.ts';
import { createAnswerFormat } from '../modelClient.ts';
import type { AskModel } from './common.ts';

const TRANSCRIPT_FORMAT = createAnswerFormat(
  z.object({ paragraphs: z.array(z.string().max(1000)).max(40) }),
);

/** A statblock is transcribed and then parsed, so the model has no field to fill in by guessing. */
export async function scanWithVision(
  { system, subject }: Pick<ScanRequest, 'system' | 'subject'>,
  imageJpeg: Buffer,
  askModel: AskModel,
): Promise<AiResult> {
  if (subject === 'statblock') {
    const { paragraphs } = await askModel({
      format: TRANSCRIPT_FORMAT,
      instructions:
        'You transcribe a monster statblock exactly, in reading order, with one item for each' +
        ' heading, entry or paragraph. Leave out what you cannot read.',
      prompt: 'Transcribe this statblock.',
      imageJpeg,
    });
    return createStatblockResult(system, paragraphs.join('\n'));
  }

  const values = await askModel({
    format: createAnswerFormat(CHARACTER_READERS[system].visionSchema),
    instructions:
      `You copy values from a ${getGameSystem(system).name} character sheet. Use null for every` +
      ' value that is absent or illegible. Never guess or calculate one.',
    prompt: 'Read this character sheet.',
    imageJpeg,
  });
  return createCharacterResult(system, values);
}
