import { getDiceRange, tryParseDiceExpression } from '@tableside/core/dice';
import { DOCUMENT_KINDS, ENTRY_ICONS, type Entry, type RollTable } from '@tableside/core/toolkit';
import { nameSchema } from '@tableside/core/validation';
import { z } from 'zod';

function coversDiceExactly({ dice, rows }: RollTable): boolean {
  const expression = tryParseDiceExpression(dice);
  if (expression === null) return false;
  const range = getDiceRange(expression);
  const isContiguous = rows.every(
    ({ min, max }, index) => min <= max && min === (rows[index - 1]?.max ?? range.min - 1) + 1,
  );
  return isContiguous && rows.at(-1)?.max === range.max;
}

const textSchema = z.string().min(1);

const rowSchema = z.object({
  min: z.int(),
  max: z.int(),
  text: textSchema,
  quantity: textSchema.optional(),
  value: textSchema.optional(),
  monsterId: textSchema.optional(),
  entryId: textSchema.optional(),
});

const tableSchema = z
  .object({ dice: textSchema, rows: z.array(rowSchema) })
  .refine(coversDiceExactly, 'rows must cover each total of dice exactly once');

const partSchema = z.object({
  label: textSchema,
  isSecret: z.boolean().optional(),
  isNumeric: z.boolean().optional(),
  bonusLabel: textSchema.optional(),
  tables: z.array(tableSchema),
});

const generatorSchema = z
  .object({
    variants: z
      .object({ label: textSchema, names: z.array(textSchema).min(2), isRolled: z.boolean() })
      .nullable(),
    parts: z.array(partSchema).min(1),
  })
  .refine(
    ({ variants, parts }) =>
      parts.every(({ tables }) => [1, variants?.names.length].includes(tables.length)),
    'each part must have one table, or one per variant',
  )
  .refine(
    ({ parts }) => new Set(parts.map(({ label }) => label)).size === parts.length,
    'part labels must be unique',
  );

const summarySchema = z.object({
  id: textSchema,
  name: nameSchema,
  summary: textSchema,
  icon: z.enum(ENTRY_ICONS),
  facets: z.record(textSchema, z.array(textSchema)),
  keywords: z.string(),
});

export const entrySchema: z.ZodType<Entry> = z.discriminatedUnion('kind', [
  summarySchema.extend({ kind: z.enum(DOCUMENT_KINDS), content: textSchema }),
  summarySchema.extend({ kind: z.literal('table'), content: tableSchema }),
  summarySchema.extend({ kind: z.literal('generator'), content: generatorSchema }),
]);
