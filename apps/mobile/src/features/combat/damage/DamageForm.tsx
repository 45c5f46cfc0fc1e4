import {
  applyDamage,
  applyHealing,
  isCreature,
  isDefeated,
  listCombatantIds,
  predictHp,
  setTempHp,
  type Combat,
  type Combatant,
} from '@tableside/core/combat';
import type { Hit, RolledDamage } from '@tableside/core/gameSystems';
import { Sheet, useWindowLayout } from '@tableside/ui/layout';
import {
  Button,
  Chip,
  commonStyles,
  IconButton,
  MaxFontScaleContext,
} from '@tableside/ui/primitives';
import { createStyleHook } from '@tableside/ui/theme';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Heart from 'lucide-react-native/icons/heart';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Sword from 'lucide-react-native/icons/sword';
import { useState, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCombatCommand } from '../useCombatCommand.ts';
import { AmountEntry } from './AmountEntry.tsx';
import { formatTargets } from './formatTargets.ts';
import { TargetActionsSheet } from './TargetActionsSheet.tsx';
import { TargetRow, type TargetDetails } from './TargetRow.tsx';
import type { DamageDraft } from './useDamageDraft.ts';

/** The height of everything in the sheet but the target list, which scrolls on its own. */
const RESERVED_HEIGHT = 572;
const MIN_LIST_HEIGHT = 108;
// The list's height is limited, so that the keypad stays in view.
const MAX_LIST_FONT_SCALE = 1.3;

const useStyles = createStyleHook(({ colors }) => ({
  // The bar scrolls to the sheet's edges.
  optionBar: { flexGrow: 0, marginHorizontal: -16 },
  landscapeOptionBar: { marginRight: 0 },
  options: { gap: 6, paddingHorizontal: 16 },
  targets: { borderBottomWidth: 1, borderColor: colors.border },
  damageButton: { flex: 2 },
}));

export interface DamageSheetProps {
  combat: Combat;
  /** With none, the sheet opens on the list from which targets are selected. */
  initialTargetIds: readonly string[];
  onClose: () => void;
}

interface DamageFormProps extends Omit<DamageSheetProps, 'initialTargetIds'> {
  draft: DamageDraft;
  /** A button beside the amount. */
  amountAction?: ReactNode;
  getHit: (target: Combatant) => Hit;
  getTargetDetails: (target: Combatant) => TargetDetails;
  /** Called when the amount is taken from the latest roll. */
  onUseRoll: (damage: RolledDamage) => void;
  onAddTarget?: (target: Combatant) => void;
  /** The chips that apply to every target. */
  children: ReactNode;
}

/** The damage sheet, to which each game system adds its own options. */
export function DamageForm({
  combat,
  draft: { targets, toggleTarget, damage, setDamage },
  amountAction,
  getHit,
  getTargetDetails,
  onUseRoll,
  onAddTarget,
  onClose,
  children,
}: DamageFormProps): ReactNode {
  const styles = useStyles();
  const runDamage = useCombatCommand(applyDamage);
  const runHealing = useCombatCommand(applyHealing);
  const saveTempHp = useCombatCommand(setTempHp);
  const { isShort, isWide } = useWindowLayout();
  const insets = useSafeAreaInsets();
  const freeHeight = useWindowDimensions().height - insets.top - insets.bottom - RESERVED_HEIGHT;
  const [isSelecting, setIsSelecting] = useState(targets.length === 0);
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  const { amount } = damage;
  const isTarget = (row: Combatant): boolean => targets.includes(row);
  const candidates = combat.combatants.filter(
    (row) => isTarget(row) || (isCreature(row) && !isDefeated(row)),
  );
  const change = { combatantIds: listCombatantIds(targets), amount };
  const isIncomplete = amount === 0 || targets.length === 0;

  function toggleRow(row: Combatant): void {
    if (!isTarget(row)) onAddTarget?.(row);
    toggleTarget(row);
  }

  function dealDamage(): void {
    if (isIncomplete) return;
    const hits = Object.fromEntries(targets.map((target) => [target.id, getHit(target)]));
    runDamage({ ...change, hits }, onClose);
  }

  function healTargets(): void {
    if (!isIncomplete) runHealing(change, onClose);
  }

  function enterRoll(rolledDamage: RolledDamage): void {
    setDamage(rolledDamage);
    onUseRoll(rolledDamage);
  }

  return (
    <Sheet
      title={formatTargets(targets)}
      actions={
        <>
          <IconButton
            label="More actions"
            icon={Ellipsis}
            variant="secondary"
            disabled={targets.length === 0}
            onPress={() => setIsMenuOpen(true)}
          />
          <IconButton
            label="Change targets"
            aria-expanded={isSelecting}
            icon={ListChecks}
            variant={isSelecting ? 'primary' : 'secondary'}
            onPress={() => setIsSelecting(!isSelecting || targets.length === 0)}
          />
        </>
      }
      footer={
        <>
          <Button
            label="Heal"
            variant="secondarySuccess"
            icon={Heart}
            disabled={isIncomplete}
            style={commonStyles.fill}
            onPress={healTargets}
          />
          <Button
            label="Damage"
            variant="danger"
            icon={Sword}
            disabled={isIncomplete}
            style={styles.damageButton}
            onPress={dealDamage}
          />
        </>
      }
      onClose={onClose}
    >
      <AmountEntry
        damage={damage}
        action={amountAction}
        isCompact={freeHeight < MIN_LIST_HEIGHT}
        hasTargets={targets.length > 0}
        onChange={setDamage}
        onDamage={dealDamage}
        onHeal={healTargets}
        onSetTempHp={() => saveTempHp(change, onClose)}
      >
        <MaxFontScaleContext value={MAX_LIST_FONT_SCALE}>
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={isWide}
            style={[styles.optionBar, isShort && styles.landscapeOptionBar]}
            contentContainerStyle={styles.options}
          >
            {combat.rolls.map(
              ({ title, damage: rolledDamage }, index) =>
                rolledDamage && (
                  <Chip
                    key={index}
                    label={title}
                    detail={String(rolledDamage.amount)}
                    onPress={() => enterRoll(rolledDamage)}
                  />
                ),
            )}
            {children}
          </ScrollView>
          <ScrollView
            nestedScrollEnabled
            style={[styles.targets, { maxHeight: Math.max(MIN_LIST_HEIGHT, freeHeight) }]}
          >
            {(isSelecting ? candidates : targets).map((row) => (
              <TargetRow
                key={row.id}
                combatant={row}
                hpRange={isTarget(row) ? predictHp(row, amount, getHit(row)) : null}
                onToggle={isSelecting ? () => toggleRow(row) : undefined}
                {...(isTarget(row) && getTargetDetails(row))}
              />
            ))}
          </ScrollView>
        </MaxFontScaleContext>
      </AmountEntry>
      {isMenuOpen && (
        <TargetActionsSheet
          combat={combat}
          targets={targets}
          onChange={amount === 0 ? onClose : () => setIsMenuOpen(false)}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </Sheet>
  );
}
