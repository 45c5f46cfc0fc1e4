import { BackendError } from '@tableside/core/backendApi';
import { z } from 'zod';
import type { Config } from '../config.ts';
import { createConcurrencyLimit } from './concurrencyLimit.ts';
import { postJson } from './postJson.ts';

/** The constraint on a model's output, as sent to the server and as checked afterwards. */
export interface AnswerFormat<Answer> {
  schema: z.ZodType<Answer>;
  jsonSchema: object;
}

export interface ModelQuery<Answer> {
  format: AnswerFormat<Answer>;
  instructions: string;
  prompt: string;
  imageJpeg?: Buffer;
}

export type QueryModel = <Answer>(
  query: ModelQuery<Answer>,
  signal: AbortSignal,
) => Promise<Answer>;

/**
 * Every string and array in `schema` needs a maximum length, so that the output ends. llama.cpp
 * ignores a whole schema that has a pattern with `\d` or a string limit in the thousands.
 */
export function createAnswerFormat<Answer>(schema: z.ZodType<Answer>): AnswerFormat<Answer> {
  return { schema, jsonSchema: z.toJSONSchema(schema) };
}

const completionSchema = z.object({
  choices: z.tuple([
    z.object({ finish_reason: z.literal('stop'), message: z.object({ content: z.string() }) }),
  ]),
});

function createMessages({
  format,
  instructions,
  prompt,
  imageJpeg,
}: ModelQuery<unknown>): object[] {
  // A server applies the schema while sampling, but does not show it to the model.
  const systemText = `${instructions}\n\nAnswer in JSON with this schema: ${JSON.stringify(format.jsonSchema)}`;
  const imageContent = imageJpeg && [
    { type: 'text', text: prompt },
    {
      type: 'image_url',
      image_url: { url: `data:image/jpeg;base64,${imageJpeg.toString('base64')}` },
    },
  ];
  return [
    { role: 'system', content: systemText },
    { role: 'user', content: imageContent ?? prompt },
  ];
}

function parseCompletion<Answer>(responseText: string, schema: z.ZodType<Answer>): Answer {
  try {
    const [{ message }] = completionSchema.parse(JSON.parse(responseText)).choices;
    return schema.parse(JSON.parse(message.content));
  } catch (cause) {
    throw new BackendError('invalidAnswer', { cause });
  }
}

export type ModelConfig = Pick<Config, 'MODEL_NAME' | 'MODEL_API_KEY' | 'MODEL_CONCURRENCY'>;

/** Creates a client for the OpenAI-compatible server at `modelUrl`, with or without its "/v1". */
export function createModelClient(modelUrl: string, config: ModelConfig): QueryModel {
  const completionsUrl = new URL(`${modelUrl.replace(/(?:\/v1)?\/?$/, '')}/v1/chat/completions`);
  const headers = config.MODEL_API_KEY ? { Authorization: `Bearer ${config.MODEL_API_KEY}` } : {};
  // Model servers queue requests without a bound instead of refusing them.
  const runLimited = createConcurrencyLimit(config.MODEL_CONCURRENCY);

  async function fetchCompletion(query: ModelQuery<unknown>, signal: AbortSignal): Promise<string> {
    const body = {
      model: config.MODEL_NAME,
      messages: createMessages(query),
      response_format: {
        type: 'json_schema',
        json_schema: { name: 'answer', strict: true, schema: query.format.jsonSchema },
      },
    };
    try {
      return await postJson(completionsUrl, body, { headers, signal });
    } catch (cause) {
      throw new BackendError('busy', { cause });
    }
  }

  return async (query, signal) =>
    parseCompletion(await runLimited(() => fetchCompletion(query, signal)), query.format.schema);
}
