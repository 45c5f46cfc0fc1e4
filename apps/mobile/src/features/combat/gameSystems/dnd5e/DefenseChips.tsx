import { formatCombatantName } from '@tableside/core/combat';
import {
  DND5E_DEFENSE_LEVELS,
  findLegendaryResistance,
  getDefenseLevel,
  type Dnd5eCombatant,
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
  /** Offers the override also for a target to which no defence applies. */
  isOverrideOffered: boolean;
  onChange: (changes: Partial<Dnd5eHit>) => void;
  onUseLegendaryResistance: (isUsed: boolean) => void;
}

/** The second line of a target's row. Each chip appears only where it can change the result. */
export function DefenseChips({
  target,
  hit,
  isOverrideOffered,
  onChange,
  onUseLegendaryResistance,
}: DefenseChipsProps): ReactNode {
  const { refType, hp, stats } = target;
  const level = getDefenseLevel(stats.defenses, hit);
  const nextLevel = DND5E_DEFENSE_LEVELS.at(DND5E_DEFENSE_LEVELS.indexOf(level) + 1) ?? 'normal';
  const resistanceCount = findLegendaryResistance(stats)?.remainingCount ?? 0;

  return (
    <ChipRow style={styles.chips}>
      {(isOverrideOffered || level !== 'normal' || hit.defenseOverride !== null) && (
        <Chip
          {...LEVEL_LABELS[level]}
          aria-label={`Defence of ${formatCombatantName(target)}: ${level}`}
          icon={Shield}
          onPress={() => onChange({ defenseOverride: nextLevel })}
        />
      )}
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
