import {
  DND5E_FEATURE_SECTIONS,
  type Dnd5eFeature,
  type Dnd5eFeatureField,
  type Dnd5eStatblock,
} from '@tableside/core/gameSystems';

export interface FeatureCorrection {
  /** Maps faulty feature text to its replacement. Each key must occur in the statblock. */
  replacedText?: Readonly<Record<string, string>>;
  /** Maps a feature's name to its replacement. Each key must name a feature. */
  renamed?: Readonly<Record<string, string>>;
  /** Each entry must name a feature. */
  removed?: readonly string[];
  added?: Partial<Record<Dnd5eFeatureField, readonly Dnd5eFeature[]>>;
}

function assertCorrectionApplies(statblock: Dnd5eStatblock, correction: FeatureCorrection): void {
  const { replacedText = {}, renamed = {}, removed = [] } = correction;
  const features = DND5E_FEATURE_SECTIONS.flatMap(({ field }) => statblock[field]);
  const unmatchedKey =
    Object.keys(replacedText).find((key) => !features.some(({ text }) => text.includes(key))) ??
    [...Object.keys(renamed), ...removed].find((key) => !features.some(({ name }) => name === key));
  if (unmatchedKey !== undefined) {
    throw new RangeError(`Correction "${unmatchedKey}" matches no feature of ${statblock.name}`);
  }
}

function correctFeature({ name, text }: Dnd5eFeature, correction: FeatureCorrection): Dnd5eFeature {
  let correctedText = text;
  for (const [faultyText, replacement] of Object.entries(correction.replacedText ?? {})) {
    correctedText = correctedText.replaceAll(faultyText, replacement);
  }
  return { name: correction.renamed?.[name] ?? name, text: correctedText };
}

export function applyFeatureCorrection(
  statblock: Dnd5eStatblock,
  correction: FeatureCorrection,
): Dnd5eStatblock {
  assertCorrectionApplies(statblock, correction);
  const corrected = { ...statblock };
  for (const { field } of DND5E_FEATURE_SECTIONS) {
    corrected[field] = statblock[field]
      .filter(({ name }) => !correction.removed?.includes(name))
      .map((feature) => correctFeature(feature, correction))
      .concat(correction.added?.[field] ?? []);
  }
  return corrected;
}
