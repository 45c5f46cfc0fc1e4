import {
  findActiveCombatant,
  type Combat,
  type Combatant,
  type Side,
} from '@tableside/core/combat';
import { commonStyles, Text } from '@tableside/ui/primitives';
import { SCREEN_PADDING } from '@tableside/ui/theme';
import { Fragment, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useGameSystem } from '../../../hooks/index.ts';
import type { CombatantRowHandlers } from './CombatantRow.tsx';
import { DraggableRows, ROW_GAP } from './reordering/DraggableRows.tsx';
import { useAutoScroll } from './reordering/useAutoScroll.ts';
import { useActiveRowScroll } from './useActiveRowScroll.ts';

const styles = StyleSheet.create({
  list: { gap: ROW_GAP, paddingHorizontal: SCREEN_PADDING, paddingVertical: 4 },
  heading: { paddingHorizontal: 4, paddingTop: 6 },
});

interface RowGroup {
  side: Side | null;
  combatants: Combatant[];
}

function listRowGroups({ combatants, sideInitiative }: Combat): RowGroup[] {
  if (!sideInitiative) return [{ side: null, combatants: [...combatants] }];
  const sides = [...new Set(combatants.map(({ side }) => side))];
  return sides.map((side) => ({ side, combatants: combatants.filter((row) => row.side === side) }));
}

interface CombatantListProps extends CombatantRowHandlers {
  combat: Combat;
  /** Content after the last row. */
  children: ReactNode;
}

export function CombatantList({
  combat,
  onOpenCombatant,
  onOpenDamage,
  children,
}: CombatantListProps): ReactNode {
  const { sideLabels } = useGameSystem().combat;
  const { activeCombatantId } = combat;
  const { scrollViewRef, listRef, activeRowRef } = useActiveRowScroll(activeCombatantId);
  const activeSide = findActiveCombatant(combat)?.side;
  const autoScroll = useAutoScroll(scrollViewRef);

  return (
    <ScrollView
      ref={scrollViewRef}
      scrollEventThrottle={16}
      style={commonStyles.fill}
      onScroll={autoScroll.handleScroll}
    >
      <View ref={listRef} collapsable={false} style={styles.list}>
        {listRowGroups(combat).map(({ side, combatants }) => (
          <Fragment key={side}>
            {side && (
              <Text
                role="heading"
                variant="overline"
                color={side === activeSide ? 'accent' : 'textMuted'}
                style={styles.heading}
              >
                {sideLabels[side]}
              </Text>
            )}
            <DraggableRows
              combat={combat}
              combatants={combatants}
              autoScroll={autoScroll}
              activeRowRef={activeRowRef}
              onOpenCombatant={onOpenCombatant}
              onOpenDamage={onOpenDamage}
            />
          </Fragment>
        ))}
        {children}
      </View>
    </ScrollView>
  );
}
