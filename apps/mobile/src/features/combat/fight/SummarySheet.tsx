import {
  listLastingConditions,
  summarizeCombat,
  undoCombatAction,
  type Combat,
  type Combatant,
} from '@tableside/core/combat';
import { Portrait } from '@tableside/ui/art';
import { Sheet } from '@tableside/ui/layout';
import { Button, commonStyles, ListRow, Row, Section, Text } from '@tableside/ui/primitives';
import { createStyleHook } from '@tableside/ui/theme';
import Coins from 'lucide-react-native/icons/coins';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { HitPointMeter } from '../../../components/HitPointMeter.tsx';
import { useUnlockGuard } from '../../../hooks/index.ts';
import { RollLootSheet } from '../../loot/RollLootSheet.tsx';
import { useCombatCommand } from '../useCombatCommand.ts';
import { usePartyName } from '../usePartyName.ts';

const useStyles = createStyleHook(({ colors, borderRadius }) => ({
  figure: { flexGrow: 1, padding: 10, borderRadius, backgroundColor: colors.background },
  value: { fontSize: 24 },
}));

/** Returns "2 × Goblin, Ogre". */
function formatNames(combatants: readonly Combatant[]): string {
  const names = combatants.map(({ name }) => name);
  return [...new Set(names)]
    .map((name) => {
      const count = names.filter((other) => other === name).length;
      return count > 1 ? `${count} × ${name}` : name;
    })
    .join(', ');
}

/** Summarises `combat`, which has just ended. */
export function SummarySheet({
  combat,
  onClose,
}: {
  combat: Combat;
  onClose: () => void;
}): ReactNode {
  const styles = useStyles();
  const guardEditor = useUnlockGuard();
  const partyName = usePartyName();
  const runUndo = useCombatCommand<object>(undoCombatAction);
  const [isRollingLoot, setIsRollingLoot] = useState(false);
  const { figures, characters, defeatedEnemies, treasureTierIndex } = summarizeCombat(combat);

  return (
    <Sheet
      title="The fight is over"
      subtitle={combat.name ?? undefined}
      footer={
        <>
          <Button
            label="Roll loot"
            icon={Coins}
            style={commonStyles.fill}
            onPress={() => guardEditor(() => setIsRollingLoot(true))}
          />
          <Button label="Done" variant="primary" style={commonStyles.fill} onPress={onClose} />
        </>
      }
      onClose={onClose}
    >
      <Row wraps gap={6}>
        {figures.map(({ label, value }) => (
          <View key={label} accessible aria-label={`${label}: ${value}`} style={styles.figure}>
            <Text variant="numeral" color="accent" isCentered style={styles.value}>
              {value}
            </Text>
            <Text variant="caption" color="textMuted" isCentered>
              {label}
            </Text>
          </View>
        ))}
      </Row>
      {defeatedEnemies[0] && (
        <ListRow
          title="Defeated"
          subtitle={formatNames(defeatedEnemies)}
          leading={<Portrait art={defeatedEnemies[0].art} size={44} isDimmed />}
        />
      )}
      {characters.length > 0 && (
        <Section title={`Saved to the ${partyName}`}>
          {characters.map((character) => (
            <ListRow
              key={character.id}
              title={character.name}
              subtitle={listLastingConditions(character).join(', ') || 'No conditions'}
              leading={<Portrait art={character.art} size={44} />}
              trailing={<HitPointMeter hp={character.hp} maxHp={character.maxHp} />}
            />
          ))}
        </Section>
      )}
      <Button
        label="Resume the fight"
        variant="quiet"
        icon={Undo2}
        onPress={() => runUndo({}, onClose)}
      />
      {isRollingLoot && (
        <RollLootSheet
          suggestedTierIndex={treasureTierIndex}
          onClose={() => setIsRollingLoot(false)}
        />
      )}
    </Sheet>
  );
}
