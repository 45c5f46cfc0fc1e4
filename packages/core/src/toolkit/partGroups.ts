import type { GeneratorResult, RolledPart } from './generator.ts';

/** The parts of a result, by where they are shown. Each part is in one group. */
export interface PartGroups {
  namePart: RolledPart | undefined;
  numericParts: RolledPart[];
  textParts: RolledPart[];
  secretParts: RolledPart[];
}

export function groupParts({ parts }: GeneratorResult): PartGroups {
  const publicParts = parts.filter(({ isSecret }) => !isSecret);
  const namePart = publicParts.find(({ label }) => label === 'Name');
  return {
    namePart,
    numericParts: publicParts.filter(({ isNumeric }) => isNumeric),
    textParts: publicParts.filter((part) => part !== namePart && !part.isNumeric),
    secretParts: parts.filter(({ isSecret }) => isSecret),
  };
}
