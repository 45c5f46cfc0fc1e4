import { formatCombatantName, type Combatant } from '@tableside/core/combat';
import { DEFAULT_PIRATE_BORG_HIT, describeArmor, SHIP_SCALE } from '@tableside/core/gameSystems';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { DamageForm, type DamageSheetProps } from '../../damage/DamageForm.tsx';
import type { TargetDetails } from '../../damage/TargetRow.tsx';
import { useDamageDraft } from '../../damage/useDamageDraft.ts';
import { useHits } from '../../damage/useHits.ts';
import { ChipRow, ToggleChip } from '../../rolls/ChipRow.tsx';

const styles = StyleSheet.create({ scaleChips: { justifyContent: 'flex-end' } });

export function PirateBorgDamageSheet({
  combat,
  initialTargetIds,
  onClose,
}: DamageSheetProps): ReactNode {
  const draft = useDamageDraft(combat, initialTargetIds);
  const { sharedHit, getHit, changeSharedHit, changeHit } = useHits(DEFAULT_PIRATE_BORG_HIT);
  const hasShips = combat.combatants.some(
    ({ stats }) => stats.system === 'pirateborg' && stats.isShip,
  );

  function getTargetDetails(target: Combatant): TargetDetails {
    const { stats } = target;
    if (stats.system !== 'pirateborg') return {};
    const hit = getHit(target);
    const losesTier = hit.isCritical && stats.armorTier > 0;
    return {
      caption: describeArmor(stats) + (losesTier ? ', loses a tier' : ''),
      control: Boolean(stats.luck) && (
        <ToggleChip
          label="Luck"
          detail="−d6"
          aria-label={`${formatCombatantName(target)} spends Devil’s Luck`}
          isOn={hit.spendsLuck}
          onChange={(spendsLuck) => changeHit(target, { spendsLuck })}
        />
      ),
      extraControls: hasShips && (
        <ChipRow style={styles.scaleChips}>
          <ToggleChip
            label={stats.isShip ? 'Hit by a creature' : 'Hit by a ship'}
            detail={`${stats.isShip ? '÷' : '×'}${SHIP_SCALE}`}
            isOn={hit.isCrossScale}
            onChange={(isCrossScale) => changeHit(target, { isCrossScale })}
          />
        </ChipRow>
      ),
    };
  }

  return (
    <DamageForm
      combat={combat}
      draft={draft}
      getHit={getHit}
      getTargetDetails={getTargetDetails}
      onUseRoll={({ isCritical }) => changeSharedHit({ isCritical })}
      onClose={onClose}
    >
      <ToggleChip
        label="Crit or fumble"
        detail="×2"
        isOn={sharedHit.isCritical}
        onChange={(isCritical) => changeSharedHit({ isCritical })}
      />
      <ToggleChip
        label="Ignore armor"
        isOn={sharedHit.ignoresArmor}
        onChange={(ignoresArmor) => changeSharedHit({ ignoresArmor })}
      />
    </DamageForm>
  );
}
