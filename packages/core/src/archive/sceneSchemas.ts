import { z } from 'zod';
import { createJsonSchema } from './jsonSchema.ts';

const rectangleSchema = z.object({
  x: z.number(),
  y: z.number(),
  width: z.number(),
  height: z.number(),
});

export const canvasElementSchema = z.object({ id: z.string(), type: z.string() });

export const SCENE_COLUMN_SCHEMAS = { viewport: createJsonSchema(rectangleSchema) };
