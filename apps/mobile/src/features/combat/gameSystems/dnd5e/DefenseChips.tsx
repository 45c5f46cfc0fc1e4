import { formatCombatantName } from '@tableside/core/combat';
import {
  DND5E_DEFENSE_LEVELS,
  findLegendaryResistance,
  getDefenseLevel,
  type Dnd5eCombatant,
  type Dnd5eDamageType,
  type Dnd5eHit,
} from '@tableside/core/gameSystems';
import { Chip } from '@tableside/ui/primitives';
import Shield from 'lucide-react-native/icons/shield';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ChipRow, ToggleChip } from '../../rolls/ChipRow.tsx';

const LEVEL_LABELS = {
  normal: { label: 'No resistance', detail: '×1' },
  resistant: { label: 'Resistant', detail: '½' },
  immune: { label: 'Immune', detail: '×0' },
  vulnerable: { label: 'Vulnerable', detail: '×2' },
};

const styles = StyleSheet.create({ chips: { justifyContent: 'flex-end' } });

interface DefenseChipsProps {
  target: Dnd5eCombatant;
  hit: Dnd5eHit;
  /** The type of each part of the damage. */
  types: readonly (Dnd5eDamageType | null)[];
  /** Offers the override also for a target to which no defence applies. */
  isOverrideOffered: boolean;
  onChange: (changes: Partial<Dnd5eHit>) => void;
  onUseLegendaryResistance: (isUsed: boolean) => void;
}

/** The second line of a target's row. Each chip appears only where it can change the result. */
export function DefenseChips({
  target,
  hit,
  types,
  isOverrideOffered,
  onChange,
  onUseLegendaryResistance,
}: DefenseChipsProps): ReactNode {
  const { refType, hp, stats } = target;
  const resistanceCount = findLegendaryResistance(stats)?.remainingCount ?? 0;
  const distinctTypes = [...new Set(types)];

  function renderLevelChip(type: Dnd5eDamageType | null): ReactNode {
    const typeName = type ?? 'untyped';
    const level = getDefenseLevel(stats.defenses, type, hit);
    if (!isOverrideOffered && level === 'normal' && !hit.defenseOverrides[typeName]) return null;

    const { label, detail } = LEVEL_LABELS[level];
    const suffix = distinctTypes.length > 1 ? ` to ${typeName}` : '';
    const nextLevel = DND5E_DEFENSE_LEVELS[DND5E_DEFENSE_LEVELS.indexOf(level) + 1] ?? 'normal';
    return (
      <Chip
        key={typeName}
        label={label + suffix}
        detail={detail}
        aria-label={`Defence of ${formatCombatantName(target)}: ${level}${suffix}`}
        icon={Shield}
        onPress={() =>
          onChange({ defenseOverrides: { ...hit.defenseOverrides, [typeName]: nextLevel } })
        }
      />
    );
  }

  return (
    <ChipRow style={styles.chips}>
      {distinctTypes.map(renderLevelChip)}
      {resistanceCount > 0 && (hit.save === 'failed' || hit.usesLegendaryResistance) && (
        <ToggleChip
          label="Legendary Resistance"
          detail={String(resistanceCount)}
          isOn={hit.usesLegendaryResistance}
          onChange={onUseLegendaryResistance}
        />
      )}
      {refType === 'pc' && hp === 0 && (
        <ToggleChip
          label="Critical hit"
          isOn={hit.isCritical}
          onChange={(isCritical) => onChange({ isCritical })}
        />
      )}
    </ChipRow>
  );
}
