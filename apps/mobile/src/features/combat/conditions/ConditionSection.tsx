import {
  findCombatant,
  formatCombatantName,
  removeCondition,
  type Combat,
  type Combatant,
  type ConditionExpiry,
} from '@tableside/core/combat';
import { Button, IconButton, ListRow, Section } from '@tableside/ui/primitives';
import { createStyleHook } from '@tableside/ui/theme';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useCombatCommand } from '../useCombatCommand.ts';
import { ConditionRulesText } from './ConditionRulesText.tsx';
import { ConditionSheet } from './ConditionSheet.tsx';

const useStyles = createStyleHook(({ colors, borderRadius }) => ({
  condition: { borderRadius, backgroundColor: colors.surfaceRaised },
  rules: { paddingHorizontal: 12, paddingBottom: 12 },
}));

function describeExpiry(combat: Combat, expiry: ConditionExpiry | null): string {
  const combatant = expiry && findCombatant(combat, expiry.combatantId);
  if (!expiry || !combatant) return 'Until removed';
  const { boundary, turnCount } = expiry;
  const boundaryText = `the ${boundary} of ${formatCombatantName(combatant)}’s`;
  if (turnCount > 1) return `${turnCount} rounds, ending at ${boundaryText} turn`;
  return `Until ${boundaryText} ${turnCount === 0 ? 'turn' : 'next turn'}`;
}

export function ConditionSection({
  combat,
  combatant,
  onAdd,
}: {
  combat: Combat;
  combatant: Combatant;
  onAdd: () => void;
}): ReactNode {
  const styles = useStyles();
  const runRemove = useCombatCommand(removeCondition);
  const [isAdding, setIsAdding] = useState(false);

  return (
    <Section title="Conditions">
      {combatant.conditions.map(({ name, expiry }) => (
        <View key={name} style={styles.condition}>
          <ListRow
            title={name}
            subtitle={describeExpiry(combat, expiry)}
            actions={
              <IconButton
                label={`Remove ${name}`}
                icon={X}
                onPress={() => runRemove({ combatantIds: [combatant.id], name })}
              />
            }
          />
          <ConditionRulesText name={name} style={styles.rules} />
        </View>
      ))}
      <Button label="Add condition" icon={Plus} onPress={() => setIsAdding(true)} />
      {isAdding && (
        <ConditionSheet
          combat={combat}
          targets={[combatant]}
          onAdd={onAdd}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Section>
  );
}
