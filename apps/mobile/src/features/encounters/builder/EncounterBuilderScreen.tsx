import { changeMonsterCount, formatGroups, type Encounter } from '@tableside/core/encounters';
import { Pane, SafeArea, ScrollArea, Sheet, useWindowLayout } from '@tableside/ui/layout';
import { Button, commonStyles, EmptyState, LoadingState } from '@tableside/ui/primitives';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useUnlockGuard } from '../../../hooks/index.ts';
import { useAppNavigation, type RootScreenProps } from '../../../navigation/routes.ts';
import { MonsterBrowser } from '../../bestiary/MonsterBrowser.tsx';
import { DifficultyCard } from '../difficulty/DifficultyCard.tsx';
import { RunEncounterButton } from '../RunEncounterButton.tsx';
import { useEncounters } from '../useEncounters.ts';
import { useRoster } from '../useRoster.ts';
import { EncounterFields } from './EncounterFields.tsx';
import { applyDefaultName, useEncounterDraft } from './useEncounterDraft.ts';

const TWO_COLUMN_BESTIARY_MIN_WIDTH = 1150;

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  builder: { flex: 1, maxWidth: 480 },
});

function EncounterBuilder({ encounter }: { encounter: Encounter | undefined }): ReactNode {
  const navigation = useAppNavigation();
  const guardEditor = useUnlockGuard();
  const { isWide, isShort } = useWindowLayout();
  const { width, fontScale } = useWindowDimensions();
  const hasTwoPanes = isWide || isShort;
  const [draft, changeDraft] = useEncounterDraft(encounter);
  const [isBrowsing, setIsBrowsing] = useState(false);
  const roster = useRoster(draft);
  if (!roster) return <LoadingState />;

  const closeBrowser = (): void => setIsBrowsing(false);
  const browser = (
    <MonsterBrowser
      columnCount={width >= TWO_COLUMN_BESTIARY_MIN_WIDTH * fontScale ? 2 : 1}
      onSelect={({ id }) => changeDraft({ entries: changeMonsterCount(draft.entries, id, 1) })}
    />
  );
  const isEmpty = roster.groups.length === 0;
  const addButton = !hasTwoPanes && (
    <Button
      label="Add monsters"
      variant={isEmpty ? 'primary' : 'secondary'}
      icon={Plus}
      onPress={() => guardEditor(() => setIsBrowsing(true))}
    />
  );
  const emptyState = (
    <EmptyState
      figure="crossed-swords"
      title="No monsters yet"
      message={hasTwoPanes ? 'Tap one in the Bestiary to add it.' : undefined}
    >
      {addButton}
    </EmptyState>
  );

  return (
    <View style={styles.panes}>
      <View style={hasTwoPanes ? styles.builder : commonStyles.fill}>
        <Pane
          title="Encounter"
          footer={
            <>
              <Button label="Done" style={commonStyles.fill} onPress={navigation.goBack} />
              <RunEncounterButton
                draft={applyDefaultName(draft)}
                roster={roster}
                style={commonStyles.fill}
              />
            </>
          }
          onBack={navigation.goBack}
        >
          <DifficultyCard roster={roster} />
          <ScrollArea>
            <EncounterFields
              draft={draft}
              roster={roster}
              addControl={isEmpty ? emptyState : addButton}
              onChange={changeDraft}
            />
          </ScrollArea>
        </Pane>
      </View>
      {hasTwoPanes && (
        <View style={commonStyles.fill}>
          <Pane title="Bestiary" subtitle="Each tap adds one">
            {browser}
          </Pane>
        </View>
      )}
      {isBrowsing && (
        <Sheet
          isFullHeight
          title="Add monsters"
          subtitle={formatGroups(roster) || 'Each tap adds one'}
          footer={
            <Button
              label="Done"
              variant="primary"
              style={commonStyles.fill}
              onPress={closeBrowser}
            />
          }
          onClose={closeBrowser}
        >
          <DifficultyCard roster={roster} />
          {browser}
        </Sheet>
      )}
    </View>
  );
}

export function EncounterBuilderScreen({ route }: RootScreenProps<'EncounterBuilder'>): ReactNode {
  const encounters = useEncounters();
  const { encounterId } = route.params;
  return (
    <SafeArea>
      {encounters ? (
        <EncounterBuilder
          key={encounterId}
          encounter={encounters.find(({ id }) => id === encounterId)}
        />
      ) : (
        <LoadingState />
      )}
    </SafeArea>
  );
}
