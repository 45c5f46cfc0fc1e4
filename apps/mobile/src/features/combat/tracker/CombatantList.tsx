import {
  findActiveCombatant,
  moveCombatant,
  type Combat,
  type Combatant,
  type Side,
} from '@tableside/core/combat';
import { commonStyles, Text, useHaptics } from '@tableside/ui/primitives';
import { SCREEN_PADDING } from '@tableside/ui/theme';
import { Fragment, useCallback, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { useGameSystem } from '../../../hooks/index.ts';
import { useCombatCommand } from '../useCombatCommand.ts';
import { CombatantRow, DRAG_DELAY_MS, type CombatantRowHandlers } from './CombatantRow.tsx';
import { useActiveRowScroll } from './useActiveRowScroll.ts';

const ROW_GAP = 6;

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
  const haptics = useHaptics();
  const runMove = useCombatCommand(moveCombatant);
  const { activeCombatantId } = combat;
  const { scrollViewRef, listRef, activeRowRef } = useActiveRowScroll(activeCombatantId);
  const activeSide = findActiveCombatant(combat)?.side;
  const showsInitiative = combat.sideInitiative === null;

  const renderRow = useCallback(
    ({ item }: { item: Combatant }) => {
      const isActive = item.id === activeCombatantId;
      return (
        <View ref={isActive ? activeRowRef : undefined} collapsable={false}>
          <CombatantRow
            combatant={item}
            isActive={isActive}
            showsInitiative={showsInitiative}
            onOpenCombatant={onOpenCombatant}
            onOpenDamage={onOpenDamage}
          />
        </View>
      );
    },
    [activeCombatantId, activeRowRef, showsInitiative, onOpenCombatant, onOpenDamage],
  );

  return (
    <Animated.ScrollView ref={scrollViewRef} style={commonStyles.fill}>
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
            <Sortable.Grid
              data={combatants}
              renderItem={renderRow}
              rowGap={ROW_GAP}
              scrollableRef={scrollViewRef}
              dragActivationDelay={DRAG_DELAY_MS}
              activeItemScale={1.03}
              enableActiveItemSnap={false}
              overDrag="vertical"
              itemsLayoutTransitionMode="reorder"
              onDragStart={() => haptics.play('impact')}
              onDragEnd={({ key, toIndex }) => {
                const index = combat.combatants.findIndex((row) => row === combatants[toIndex]);
                runMove({ combatantId: key, index });
              }}
            />
          </Fragment>
        ))}
        {children}
      </View>
    </Animated.ScrollView>
  );
}
