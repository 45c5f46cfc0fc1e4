import { formatCombatantName, type Combatant } from '@tableside/core/combat';
import {
  DEFAULT_DND5E_HIT,
  describeDefense,
  DND5E_ABILITIES,
  DND5E_DAMAGE_TYPES,
  rollAreaSave,
  type Dnd5eAreaSave,
  type Dnd5eHit,
  type RolledDamage,
} from '@tableside/core/gameSystems';
import { createDieRoller } from '@tableside/core/random';
import { Text } from '@tableside/ui/primitives';
import Shield from 'lucide-react-native/icons/shield';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useServices } from '../../../../hooks/index.ts';
import { DamageForm, type DamageSheetProps } from '../../damage/DamageForm.tsx';
import type { TargetDetails } from '../../damage/TargetRow.tsx';
import { useHits } from '../../damage/useHits.ts';
import { ToggleChip } from '../../rolls/ChipRow.tsx';
import { DamageTypeChip } from './DamageTypeChip.tsx';
import { DefenseChips } from './DefenseChips.tsx';
import { SaveResultChip } from './SaveResultChip.tsx';
import { SavingThrowChip } from './SavingThrowChip.tsx';

const styles = StyleSheet.create({ defenses: { textAlign: 'right' } });

function hasNonmagicalDefense({ stats }: Combatant, { type }: Dnd5eHit): boolean {
  if (stats.system !== 'dnd5e' || type === null) return false;
  return stats.defenses.some(({ scope, types }) => scope === 'nonmagical' && types.includes(type));
}

export function Dnd5eDamageSheet(props: DamageSheetProps): ReactNode {
  const rollDie = createDieRoller(useServices().random);
  const { sharedHit, getHit, changeSharedHit, changeHit } = useHits(DEFAULT_DND5E_HIT);
  const [areaSave, setAreaSave] = useState<Dnd5eAreaSave | null>(null);
  const [isOverrideOffered, setIsOverrideOffered] = useState(false);
  const { combatants } = props.combat;

  /** Every monster rolls, so that a target that is selected afterwards already has its result. */
  function rollSaves(save: Dnd5eAreaSave): void {
    setAreaSave(save);
    for (const combatant of combatants) {
      const { stats } = combatant;
      if (stats.system === 'dnd5e')
        changeHit(combatant, rollAreaSave({ ...combatant, stats }, save, rollDie));
    }
  }

  function applyRoll({ type, isCritical, save }: RolledDamage): void {
    changeSharedHit({ type: DND5E_DAMAGE_TYPES.find((name) => name === type) ?? null, isCritical });
    const ability = DND5E_ABILITIES.find((name) => name === save?.ability);
    if (!save || !ability) return;
    rollSaves({ ability, dc: save.dc, success: save.isHalfOnSuccess ? 'saved' : 'evaded' });
  }

  function getSave(hasSaved: boolean): Dnd5eHit['save'] {
    if (hasSaved) return areaSave?.success ?? 'saved';
    return areaSave ? 'failed' : null;
  }

  function getTargetDetails(target: Combatant): TargetDetails {
    const { stats } = target;
    if (stats.system !== 'dnd5e') return {};
    const hit = getHit(target);
    return {
      control: (
        <SaveResultChip
          targetName={formatCombatantName(target)}
          save={hit.save}
          total={hit.saveTotal}
          onChange={(hasSaved) =>
            changeHit(target, { save: getSave(hasSaved), usesLegendaryResistance: false })
          }
        />
      ),
      extraControls: (
        <>
          {hit.type === null && stats.defenses.length > 0 && (
            <Text variant="caption" color="info" style={styles.defenses}>
              {stats.defenses.map(describeDefense).join('. ')}
            </Text>
          )}
          <DefenseChips
            target={{ ...target, stats }}
            hit={hit}
            isOverrideOffered={isOverrideOffered}
            onChange={(changes) => changeHit(target, changes)}
            onUseLegendaryResistance={(isUsed) =>
              changeHit(target, { save: getSave(isUsed), usesLegendaryResistance: isUsed })
            }
          />
        </>
      ),
    };
  }

  return (
    <DamageForm
      {...props}
      getHit={getHit}
      getTargetDetails={getTargetDetails}
      onUseRoll={applyRoll}
    >
      <DamageTypeChip type={sharedHit.type} onChange={(type) => changeSharedHit({ type })} />
      {combatants.some((row) => hasNonmagicalDefense(row, sharedHit)) && (
        <ToggleChip
          label="Magical"
          isOn={sharedHit.isMagical}
          onChange={(isMagical) => changeSharedHit({ isMagical })}
        />
      )}
      <SavingThrowChip save={areaSave} onRoll={rollSaves} />
      <ToggleChip
        label="Resist"
        aria-label="Override resistances"
        icon={Shield}
        isOn={isOverrideOffered}
        onChange={setIsOverrideOffered}
      />
    </DamageForm>
  );
}
