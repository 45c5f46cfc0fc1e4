import { getCombatRules, type Combatant } from '@tableside/core/combat';
import { Text } from '@tableside/ui/primitives';
import { applyOpacity, createStyleHook } from '@tableside/ui/theme';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ActionChips } from '../rolls/ActionChips.tsx';
import { useCombatantMonster } from '../statblock/useCombatantMonster.ts';

const useStyles = createStyleHook(({ colors }) => ({
  chips: { marginTop: -4, paddingHorizontal: 12, paddingBottom: 8 },
  title: { paddingTop: 4 },
  activeChip: { backgroundColor: applyOpacity(colors.scrim, 0.36) },
}));

/** A monster's chips on its turn, and what it can do between turns otherwise. */
export function RowChips({
  combatant,
  isActive,
}: {
  combatant: Combatant;
  isActive: boolean;
}): ReactNode {
  const styles = useStyles();
  const monster = useCombatantMonster(combatant);
  if (monster === undefined) return null;

  const { listChips, listOffTurnChips, offTurnTitle } = getCombatRules(combatant);
  const chips = (isActive ? listChips : listOffTurnChips)(combatant, monster?.statblock ?? null);
  if (chips.length === 0) return null;

  return (
    <View style={styles.chips}>
      {!isActive && (
        <Text variant="overline" color="textMuted" style={styles.title}>
          {offTurnTitle}
        </Text>
      )}
      <ActionChips
        combatantIds={[combatant.id]}
        chips={chips}
        chipStyle={isActive && styles.activeChip}
      />
    </View>
  );
}
