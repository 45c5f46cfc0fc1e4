import {
  listCombatantIds,
  moveCombatant,
  type Combat,
  type Combatant,
} from '@tableside/core/combat';
import type { ComponentRef, ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useActiveCampaign, useAppCore } from '../../../../hooks/index.ts';
import type { CombatantRowHandlers } from '../CombatantRow.tsx';
import { DraggableRow } from './DraggableRow.tsx';
import type { AutoScroll } from './useAutoScroll.ts';
import { useRowDrag } from './useRowDrag.ts';

export const ROW_GAP = 6;

const styles = StyleSheet.create({ rows: { gap: ROW_GAP } });

interface DraggableRowsProps extends CombatantRowHandlers {
  combat: Combat;
  /** Consecutive rows of `combat`. */
  combatants: readonly Combatant[];
  autoScroll: AutoScroll;
  activeRowRef: Ref<ComponentRef<typeof View>>;
}

export function DraggableRows({
  combat,
  combatants,
  autoScroll,
  activeRowRef,
  ...handlers
}: DraggableRowsProps): ReactNode {
  const { runCommand } = useAppCore();
  const campaignId = useActiveCampaign().id;
  const firstIndex = combat.combatants.findIndex((row) => row === combatants[0]);
  const { gesture, draggedId, offsets, setRowHeight } = useRowDrag({
    rowIds: listCombatantIds(combatants),
    rowGap: ROW_GAP,
    autoScroll,
    onMove: (combatantId, toIndex) =>
      runCommand(moveCombatant, { campaignId, combatantId, index: firstIndex + toIndex }),
  });

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={styles.rows}>
        {combatants.map((combatant, index) => {
          const isActive = combatant.id === combat.activeCombatantId;
          return (
            <DraggableRow
              key={combatant.id}
              ref={isActive ? activeRowRef : undefined}
              combatant={combatant}
              isActive={isActive}
              showsInitiative={combat.sideInitiative === null}
              offset={offsets[index]}
              isDragged={combatant.id === draggedId}
              onHeightChange={setRowHeight}
              {...handlers}
            />
          );
        })}
      </View>
    </GestureDetector>
  );
}
