import { z } from 'zod';
import { imagePathSchema } from '../images/index.ts';
import { BACKDROP_IDS, PALETTE_IDS, type Art } from './art.ts';

export const artSchema: z.ZodType<Art, Art> = z.object({
  figure: z.string().regex(/^[a-z0-9-]{1,60}$/),
  palette: z.enum(PALETTE_IDS),
  backdrop: z.enum(BACKDROP_IDS),
  seed: z.int().nonnegative(),
  imagePath: imagePathSchema.nullable(),
});
