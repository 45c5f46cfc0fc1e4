import type { RollDie } from '../random/index.ts';
import { formatNumber } from '../text/index.ts';
import { rollOnTable, type RollTable, type TableRow } from './rollTable.ts';
import { expandTemplate } from './template.ts';

const MAX_REROLL_ATTEMPTS = 10;

/** `text` and `quantity` are templates for `expandTemplate`. */
export interface GeneratorRow extends TableRow {
  quantity?: string;
  /** The price of one unit. */
  value?: string;
  monsterId?: string;
  entryId?: string;
}

export interface PartAttributes {
  /** Unique within a generator. */
  label: string;
  /** A secret part is omitted from handouts. */
  isSecret?: boolean;
  isNumeric?: boolean;
  /** The label of a numeric part that is added to this one. The sum is at least 1. */
  bonusLabel?: string;
}

export interface GeneratorPart extends PartAttributes {
  /** One table for all variants, or one for each. */
  tables: readonly RollTable<GeneratorRow>[];
}

/** A choice, such as a terrain or a class, that selects the tables of some parts. */
export interface GeneratorVariants {
  label: string;
  names: readonly string[];
  /** The variant is rolled with the rest of the result, and is a part of it. */
  isRolled: boolean;
}

export interface Generator {
  variants: GeneratorVariants | null;
  parts: readonly GeneratorPart[];
}

export interface RolledPart extends PartAttributes {
  text: string;
  quantity: number;
  value: string | null;
  monsterId: string | null;
  entryId: string | null;
}

export interface GeneratorResult {
  variantIndex: number;
  /** In the order of the generator's parts. */
  parts: readonly RolledPart[];
}

function rollPart(part: GeneratorPart, variantIndex: number, rollDie: RollDie): RolledPart {
  const { tables, ...attributes } = part;
  const table = tables[tables.length === 1 ? 0 : variantIndex];
  if (table === undefined) {
    throw new RangeError(`Part "${part.label}" has no table for variantIndex ${variantIndex}`);
  }
  const { row } = rollOnTable(table, rollDie);
  return {
    ...attributes,
    text: expandTemplate(row.text, rollDie),
    quantity: Number(expandTemplate(row.quantity ?? '1', rollDie)),
    value: row.value ?? null,
    monsterId: row.monsterId ?? null,
    entryId: row.entryId ?? null,
  };
}

function rollVariantIndex({ variants }: Generator, rollDie: RollDie): number {
  return variants?.isRolled ? rollDie(variants.names.length) - 1 : 0;
}

export function runGenerator(
  generator: Generator,
  rollDie: RollDie,
  variantIndex = rollVariantIndex(generator, rollDie),
): GeneratorResult {
  const parts = generator.parts.map((part) => rollPart(part, variantIndex, rollDie));
  return { variantIndex, parts };
}

function rerollMatchingParts(
  generator: Generator,
  { variantIndex, parts: previousParts }: GeneratorResult,
  isMatch: (part: GeneratorPart) => boolean,
  rollDie: RollDie,
): GeneratorResult {
  const parts = generator.parts.map((part, index) => {
    const previousPart = previousParts[index];
    return previousPart && !isMatch(part) ? previousPart : rollPart(part, variantIndex, rollDie);
  });
  return { variantIndex, parts };
}

/** Rolls again while the text is unchanged, because an unchanged part looks like a missed tap. */
export function rerollPart(
  generator: Generator,
  result: GeneratorResult,
  label: string,
  rollDie: RollDie,
): GeneratorResult {
  let nextResult = result;
  for (let attempt = 0; attempt < MAX_REROLL_ATTEMPTS; attempt += 1) {
    nextResult = rerollMatchingParts(generator, result, (part) => part.label === label, rollDie);
    if (getPartText(nextResult, label) !== getPartText(result, label)) break;
  }
  return nextResult;
}

/** Keeps the variant of `previousResult`, unless the generator rolls its variant. */
export function rerollAll(
  generator: Generator,
  previousResult: GeneratorResult | undefined,
  rollDie: RollDie,
): GeneratorResult {
  const variantIndex = generator.variants?.isRolled ? undefined : previousResult?.variantIndex;
  return runGenerator(generator, rollDie, variantIndex);
}

/** Rerolls the parts that depend on the variant, and keeps the others. */
export function changeVariant(
  generator: Generator,
  result: GeneratorResult,
  variantIndex: number,
  rollDie: RollDie,
): GeneratorResult {
  const isDependent = (part: GeneratorPart): boolean => part.tables.length > 1;
  return rerollMatchingParts(generator, { ...result, variantIndex }, isDependent, rollDie);
}

/** Returns a part as it is read out: with its bonus, quantity and price. */
export function getPartText(result: GeneratorResult, label: string): string {
  const part = result.parts.find((candidate) => candidate.label === label);
  if (part === undefined) throw new RangeError(`label "${label}" names no part of the result`);

  const { text, quantity, value, bonusLabel } = part;
  if (bonusLabel !== undefined) {
    return String(Math.max(1, Number(text) + getPartNumber(result, bonusLabel)));
  }
  if (quantity === 1) return value === null ? text : `${text} (${value})`;
  const countedText = `${formatNumber(quantity)} × ${text}`;
  return value === null ? countedText : `${countedText} (${value} each)`;
}

/** Returns the integer with which a part's text starts. */
export function getPartNumber(result: GeneratorResult, label: string): number {
  return Number.parseInt(getPartText(result, label).replace('−', '-'), 10);
}
