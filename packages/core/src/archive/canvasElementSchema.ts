import { z } from 'zod';
import { SCENE_BACKGROUNDS } from '../drawing/index.ts';
import { imagePathSchema } from '../images/index.ts';

const point = z.object({ x: z.number(), y: z.number() });
const size = z.object({ width: z.number(), height: z.number() });
const frame = size.extend({ center: point, rotation: z.number() });
const vertices = z.array(z.array(z.number()).min(2));
const color = z.string();
const width = z.number();
const element = z.object({ id: z.string() });

const shapeGeometry = z.discriminatedUnion('kind', [
  z.object({ kind: z.enum(['line', 'arrow', 'rectangle', 'ellipse']) }),
  z.object({ kind: z.literal('polygon'), unitVertices: vertices }),
]);

const fogRegion = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('all') }),
  z.object({ kind: z.literal('polygon'), vertices }),
  z.object({ kind: z.literal('brush'), vertices, radius: z.number() }),
]);

export const canvasElementSchema = z.discriminatedUnion('type', [
  element.extend({
    type: z.literal('stroke'),
    tool: z.enum(['pen', 'highlighter']),
    color,
    width,
    points: vertices,
  }),
  element.extend({
    type: z.literal('shape'),
    geometry: shapeGeometry,
    frame,
    color,
    width,
    fillColor: color.nullable(),
  }),
  element.extend({ type: z.literal('text'), frame, text: z.string(), color }),
  element.extend({
    type: z.literal('image'),
    frame,
    imagePath: imagePathSchema,
    pixelSize: size,
    isShown: z.boolean(),
  }),
  element.extend({ type: z.literal('mapToken'), frame, combatantId: z.string() }),
  element.extend({ type: z.literal('fog'), mode: z.enum(['cover', 'reveal']), region: fogRegion }),
  element.extend({
    type: z.literal('settings'),
    background: z.enum(Object.keys(SCENE_BACKGROUNDS)),
    grid: z.object({ shape: z.string(), cellSize: z.number().positive(), origin: point }),
    viewport: point.extend(size.shape),
    displayWidthInches: z.number().nullable(),
  }),
]);
