import { endCombat, findCombatant, isCreature, type Combat } from '@tableside/core/combat';
import type { GameSystem } from '@tableside/core/gameSystems';
import { formatCount } from '@tableside/core/text';
import { Pane, useWindowLayout } from '@tableside/ui/layout';
import {
  Button,
  commonStyles,
  EmptyState,
  IconButton,
  MAX_HEADER_FONT_SCALE,
  MaxFontScaleContext,
} from '@tableside/ui/primitives';
import { SCREEN_PADDING } from '@tableside/ui/theme';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import Swords from 'lucide-react-native/icons/swords';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useGameSystem, useUnlockGuard } from '../../../hooks/index.ts';
import { useAppNavigation } from '../../../navigation/routes.ts';
import { AddCombatantsSheet } from '../adding/AddCombatantsSheet.tsx';
import { CombatantSheet } from '../combatant/CombatantSheet.tsx';
import { FightMenuSheet } from '../fight/FightMenuSheet.tsx';
import { InitiativeSheet } from '../fight/InitiativeSheet.tsx';
import { LogSheet } from '../fight/LogSheet.tsx';
import { SummarySheet } from '../fight/SummarySheet.tsx';
import { DamageSheet } from '../gameSystems/index.tsx';
import { ChipRow } from '../rolls/ChipRow.tsx';
import { useRollAnnouncement } from '../rolls/useRollAnnouncement.ts';
import type { CombatState } from '../useCombat.ts';
import { useCombatCommand } from '../useCombatCommand.ts';
import { CombatantList } from './CombatantList.tsx';
import { SetupChips } from './SetupChips.tsx';
import { TrackerCards } from './TrackerCards.tsx';
import { TurnControls } from './TurnControls.tsx';

const styles = StyleSheet.create({
  columns: { flexDirection: 'row' },
  setupBar: { flexGrow: 0, flexShrink: 0 },
  setupChips: { gap: 6, paddingHorizontal: SCREEN_PADDING },
});

function formatSubtitle(
  { name, combatants, sideInitiative }: Combat,
  gameSystem: GameSystem,
): string {
  if (combatants.length === 0) return 'No fight in progress';
  const sideRule = gameSystem.combat.sideInitiative;
  if (sideRule && sideInitiative) return sideRule.describeRoll(sideInitiative.roll);
  if (name !== null) return name;
  const creatures = combatants.filter(isCreature);
  const hiddenCount = creatures.filter(({ revealed }) => !revealed).length;
  const visibility = hiddenCount === 0 ? 'all revealed' : `${hiddenCount} hidden`;
  return `${formatCount(creatures.length, 'combatant')} · ${visibility}`;
}

/** With `showsRolls` off, another pane shows the latest rolls. */
export function TrackerPane({
  state,
  showsRolls,
}: {
  state: CombatState;
  showsRolls: boolean;
}): ReactNode {
  const gameSystem = useGameSystem();
  const navigation = useAppNavigation();
  const isLandscape = useWindowLayout().isShort;
  const guardEditor = useUnlockGuard();
  const runEndCombat = useCombatCommand(endCombat);
  const [sheetName, setSheetName] = useState<'add' | 'menu' | 'initiative' | 'log' | null>(null);
  const [openedId, setOpenedId] = useState<string | null>(null);
  const [targetIds, setTargetIds] = useState<string[] | null>(null);
  const [endedCombat, setEndedCombat] = useState<Combat | null>(null);
  useRollAnnouncement();

  const { combat, canUndo, canRedo } = state;
  const openedCombatant = findCombatant(combat, openedId);
  const hasCombatants = combat.combatants.length > 0;
  const closeSheet = (): void => setSheetName(null);
  const openAddSheet = (): void => guardEditor(() => setSheetName('add'));
  const setupChips = (
    <SetupChips combat={combat} onOpenInitiative={() => setSheetName('initiative')} />
  );
  // Before the first round, the chips stay in view however many rows there are.
  const isSetupPinned = combat.round === 0 && !isLandscape;
  // In landscape they join the header, because a footer would take a quarter of the rows' height.
  const turnControls = (hasCombatants || canUndo || canRedo) && (
    <TurnControls
      state={state}
      onOpenMenu={() => setSheetName('menu')}
      onOpenLog={() => setSheetName('log')}
    />
  );

  function endFight(): void {
    closeSheet();
    runEndCombat({}, () => setEndedCombat(combat));
  }

  return (
    <Pane
      title={combat.round === 0 ? 'Combat' : `Round ${combat.round}`}
      subtitle={formatSubtitle(combat, gameSystem)}
      actions={
        <>
          {hasCombatants && (
            <>
              <IconButton
                label="Select targets"
                icon={ListChecks}
                onPress={() => setTargetIds([])}
              />
              <IconButton label="Add combatants" icon={Plus} onPress={openAddSheet} />
            </>
          )}
          {isLandscape && turnControls}
        </>
      }
      footer={!isLandscape && turnControls}
    >
      {hasCombatants ? (
        <View style={[commonStyles.fill, isLandscape && styles.columns]}>
          <CombatantList combat={combat} onOpenCombatant={setOpenedId} onOpenDamage={setTargetIds}>
            {!isSetupPinned && <ChipRow>{setupChips}</ChipRow>}
          </CombatantList>
          <TrackerCards state={state} showsRolls={showsRolls} onEndFight={endFight} />
          {isSetupPinned && (
            <ScrollView
              horizontal
              showsHorizontalScrollIndicator={false}
              style={styles.setupBar}
              contentContainerStyle={styles.setupChips}
            >
              <MaxFontScaleContext value={MAX_HEADER_FONT_SCALE}>{setupChips}</MaxFontScaleContext>
            </ScrollView>
          )}
        </View>
      ) : (
        <EmptyState figure="crossed-swords" title="Who is looking for a fight?">
          <Button label="Add combatants" variant="primary" icon={Plus} onPress={openAddSheet} />
          <Button
            label="Encounters"
            icon={Swords}
            onPress={() => navigation.navigate('Encounters')}
          />
        </EmptyState>
      )}
      {sheetName === 'add' && <AddCombatantsSheet combat={combat} onClose={closeSheet} />}
      {sheetName === 'menu' && (
        <FightMenuSheet
          combat={combat}
          onOpenSheet={setSheetName}
          onEndFight={endFight}
          onClose={closeSheet}
        />
      )}
      {sheetName === 'initiative' && <InitiativeSheet combat={combat} onClose={closeSheet} />}
      {sheetName === 'log' && <LogSheet onClose={closeSheet} />}
      {openedCombatant && (
        <CombatantSheet
          state={state}
          combatant={openedCombatant}
          onOpenDamage={setTargetIds}
          onClose={() => setOpenedId(null)}
        />
      )}
      {targetIds && (
        <DamageSheet
          combat={combat}
          initialTargetIds={targetIds}
          onClose={() => setTargetIds(null)}
        />
      )}
      {endedCombat && <SummarySheet combat={endedCombat} onClose={() => setEndedCombat(null)} />}
    </Pane>
  );
}
