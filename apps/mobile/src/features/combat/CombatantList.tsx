import type { Combat } from '@tableside/core/combat';
import { SCREEN_PADDING } from '@tableside/ui/theme';
import { useEffect, useRef, type ComponentRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { CombatantRow, type CombatantRowHandlers } from './CombatantRow.tsx';
import { RevealChips } from './RevealChips.tsx';

// Keeps about two earlier rows visible above the active one.
const ACTIVE_ROW_OFFSET = 150;

const styles = StyleSheet.create({
  list: { gap: 6, paddingHorizontal: SCREEN_PADDING, paddingVertical: 4 },
});

export function CombatantList({
  combat,
  ...rowHandlers
}: CombatantRowHandlers & { combat: Combat }): ReactNode {
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const listRef = useRef<ComponentRef<typeof View>>(null);
  const activeRowRef = useRef<ComponentRef<typeof View>>(null);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (!listRef.current) return;
    activeRowRef.current?.measureLayout(listRef.current, (_x, y) => {
      scrollViewRef.current?.scrollTo({ y: y - ACTIVE_ROW_OFFSET, animated: !isMotionReduced });
    });
  }, [combat.activeCombatantId, isMotionReduced]);

  return (
    <ScrollView ref={scrollViewRef}>
      <View ref={listRef} collapsable={false} style={styles.list}>
        {combat.combatants.map((combatant) => {
          const isActive = combatant.id === combat.activeCombatantId;
          return (
            <View key={combatant.id} ref={isActive ? activeRowRef : undefined} collapsable={false}>
              <CombatantRow combatant={combatant} isActive={isActive} {...rowHandlers} />
            </View>
          );
        })}
        <RevealChips combat={combat} />
      </View>
    </ScrollView>
  );
}
