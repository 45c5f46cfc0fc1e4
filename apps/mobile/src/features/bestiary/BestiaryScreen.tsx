import { getGameSystem, type GameSystemId } from '@tableside/core/gameSystems';
import { formatCount } from '@tableside/core/text';
import { Pane, SafeArea, useWindowLayout } from '@tableside/ui/layout';
import { commonStyles, MaxFontScaleContext, Row } from '@tableside/ui/primitives';
import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useWorkspace } from '../../hooks/index.ts';
import { useAppNavigation } from '../../navigation/routes.ts';
import { ACTION_BAR_MAX_FONT_SCALE } from '../toolkit/ActionBar.tsx';
import { BestiaryAddButtons } from './BestiaryAddButtons.tsx';
import { MonsterBrowser } from './MonsterBrowser.tsx';
import { MonsterEditorProvider } from './monsterEditor.tsx';
import { MonsterPane } from './MonsterPane.tsx';
import { SystemChip } from './SystemChip.tsx';
import { useMonsters } from './useMonster.ts';

const TWO_COLUMN_MIN_WIDTH = 640;

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  listPane: { width: 410 },
});

/** The monster list. A wide window shows the selected monster beside it. */
export function BestiaryPanes({ initialMonsterId }: { initialMonsterId?: string }): ReactNode {
  const navigation = useAppNavigation();
  const { isWide } = useWindowLayout();
  const { width, fontScale } = useWindowDimensions();
  const columnCount = !isWide && width >= TWO_COLUMN_MIN_WIDTH * fontScale ? 2 : 1;
  const [systemId, setSystemId] = useState(useWorkspace().system);
  const [selectedId, setSelectedId] = useState(initialMonsterId);
  const monsters = useMonsters(systemId);
  const shownId = isWide ? (selectedId ?? monsters?.[0]?.id) : undefined;

  function selectSystem(nextSystemId: GameSystemId): void {
    setSystemId(nextSystemId);
    setSelectedId(undefined);
  }

  function openMonster({ id }: { id: string }): void {
    Keyboard.dismiss();
    if (isWide) setSelectedId(id);
    else navigation.navigate('Monster', { monsterId: id });
  }

  return (
    <SafeArea>
      <View style={styles.panes}>
        <View style={isWide ? styles.listPane : commonStyles.fill}>
          <Pane
            title="Bestiary"
            subtitle={
              monsters ? formatCount(monsters.length, 'monster') : getGameSystem(systemId).name
            }
            footer={
              <Row wraps style={commonStyles.fill}>
                <MaxFontScaleContext value={ACTION_BAR_MAX_FONT_SCALE}>
                  <BestiaryAddButtons systemId={systemId} onSaved={openMonster} />
                </MaxFontScaleContext>
              </Row>
            }
            onBack={navigation.goBack}
          >
            <MonsterBrowser
              key={systemId}
              systemId={systemId}
              systemChip={<SystemChip systemId={systemId} onChange={selectSystem} />}
              selectedId={shownId}
              columnCount={columnCount}
              onSelect={openMonster}
            />
          </Pane>
        </View>
        {shownId !== undefined && (
          <MonsterPane
            key={shownId}
            monsterId={shownId}
            onOpenCopy={openMonster}
            onDeleted={() => setSelectedId(undefined)}
          />
        )}
      </View>
    </SafeArea>
  );
}

export function BestiaryScreen(): ReactNode {
  return (
    <MonsterEditorProvider>
      <BestiaryPanes />
    </MonsterEditorProvider>
  );
}
