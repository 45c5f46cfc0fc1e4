import { formatCombatantName, type Combatant } from '@tableside/core/combat';
import {
  DEFAULT_DND5E_HIT,
  describeDefense,
  DND5E_ABILITIES,
  listDamageParts,
  type Dnd5eHit,
  type RolledDamage,
  type TypedDamage,
} from '@tableside/core/gameSystems';
import { Text } from '@tableside/ui/primitives';
import Shield from 'lucide-react-native/icons/shield';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { DamageForm, type DamageSheetProps } from '../../damage/DamageForm.tsx';
import type { TargetDetails } from '../../damage/TargetRow.tsx';
import { useDamageDraft } from '../../damage/useDamageDraft.ts';
import { useHits } from '../../damage/useHits.ts';
import { ToggleChip } from '../../rolls/ChipRow.tsx';
import { AddDamagePartButton, DamageTypeChip } from './DamageTypeControls.tsx';
import { DefenseChips } from './DefenseChips.tsx';
import { SaveResultChip } from './SaveResultChip.tsx';
import { SavingThrowChip } from './SavingThrowChip.tsx';
import { useAreaSave } from './useAreaSave.ts';

const styles = StyleSheet.create({ defenses: { textAlign: 'right' } });

function hasNonmagicalDefense({ stats }: Combatant, damage: TypedDamage): boolean {
  if (stats.system !== 'dnd5e') return false;
  const types = stats.defenses.flatMap((defense) =>
    defense.scope === 'nonmagical' ? defense.types : [],
  );
  return listDamageParts(damage).some(({ type }) => type !== null && types.includes(type));
}

export function Dnd5eDamageSheet({
  combat,
  initialTargetIds,
  onClose,
}: DamageSheetProps): ReactNode {
  const draft = useDamageDraft(combat, initialTargetIds);
  const hits = useHits(DEFAULT_DND5E_HIT);
  const { areaSave, rollSaves, rollMissingSave } = useAreaSave(combat, hits);
  const [isOverrideOffered, setIsOverrideOffered] = useState(false);
  const { targets, damage, setDamage } = draft;
  const { sharedHit, changeSharedHit, changeHit } = hits;

  function getHit(target: Combatant): Dnd5eHit {
    return { ...hits.getHit(target), type: damage.type, earlierParts: damage.earlierParts };
  }

  function applyRoll({ isCritical, save }: RolledDamage): void {
    changeSharedHit({ isCritical });
    const ability = DND5E_ABILITIES.find((name) => name === save?.ability);
    if (!save || !ability) return;
    rollSaves(
      { ability, dc: save.dc, success: save.isHalfOnSuccess ? 'saved' : 'evaded' },
      targets,
    );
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
            types={listDamageParts(damage).map(({ type }) => type)}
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
      combat={combat}
      draft={draft}
      amountAction={<AddDamagePartButton damage={damage} onChange={setDamage} />}
      getHit={getHit}
      getTargetDetails={getTargetDetails}
      onUseRoll={applyRoll}
      onAddTarget={rollMissingSave}
      onClose={onClose}
    >
      <DamageTypeChip damage={damage} onChange={setDamage} />
      {targets.some((target) => hasNonmagicalDefense(target, damage)) && (
        <ToggleChip
          label="Magical"
          isOn={sharedHit.isMagical}
          onChange={(isMagical) => changeSharedHit({ isMagical })}
        />
      )}
      <SavingThrowChip save={areaSave} onRoll={(save) => rollSaves(save, targets)} />
      <ToggleChip
        label="Defences"
        icon={Shield}
        isOn={isOverrideOffered}
        onChange={setIsOverrideOffered}
      />
    </DamageForm>
  );
}
