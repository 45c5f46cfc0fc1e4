import { isDefeated, type Combat, type Combatant } from '@tableside/core/combat';
import { commonStyles, LoadingState } from '@tableside/ui/primitives';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { MissingMonster } from '../../bestiary/MissingMonster.tsx';
import { MonsterStatblock } from '../../bestiary/MonsterStatblock.tsx';
import { RollResults } from '../rolls/RollResults.tsx';
import { useShownRolls } from '../rolls/useShownRolls.ts';
import type { CombatState } from '../useCombat.ts';
import { StatblockActionBar } from './StatblockActionBar.tsx';
import { useCombatantMonster } from './useCombatantMonster.ts';

const styles = StyleSheet.create({
  // The end of a long statblock can be scrolled clear of the roll result.
  statblock: { paddingBottom: 190 },
  rolls: { position: 'absolute', left: 12, right: 12, bottom: 12 },
  actionBar: { paddingHorizontal: 8, paddingTop: 4 },
});

/** Returns the active monster, or else the next one that has a statblock. */
export function findFeaturedMonster({
  combatants,
  activeCombatantId,
}: Combat): Combatant | undefined {
  const activeIndex = Math.max(
    0,
    combatants.findIndex(({ id }) => id === activeCombatantId),
  );
  const monsters = [...combatants.slice(activeIndex), ...combatants.slice(0, activeIndex)].filter(
    ({ refType, refId }) => refType === 'monster' && refId !== null,
  );
  return monsters.find((monster) => !isDefeated(monster)) ?? monsters[0];
}

export function StatblockPane({
  state,
  combatant,
}: {
  state: CombatState;
  combatant: Combatant;
}): ReactNode {
  const monster = useCombatantMonster(combatant);
  const shownRolls = useShownRolls(state);

  return (
    <>
      <View style={commonStyles.fill}>
        {monster === undefined && <LoadingState />}
        {monster === null && <MissingMonster />}
        {monster && (
          <ScrollView key={monster.id} contentContainerStyle={commonStyles.grow}>
            <MonsterStatblock
              statblock={monster.statblock}
              art={monster.art}
              style={styles.statblock}
            />
          </ScrollView>
        )}
        <View style={styles.rolls}>
          <RollResults state={state} {...shownRolls} />
        </View>
      </View>
      {monster && <StatblockActionBar statblock={monster.statblock} style={styles.actionBar} />}
    </>
  );
}
