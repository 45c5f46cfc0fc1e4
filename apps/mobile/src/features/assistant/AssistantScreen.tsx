import { Pane, SafeArea, Screen, ScrollArea, useWindowLayout } from '@tableside/ui/layout';
import {
  Button,
  commonStyles,
  Header,
  IconBadge,
  IconButton,
  ListRow,
  SegmentBar,
  Text,
} from '@tableside/ui/primitives';
import { createStyleHook, SCREEN_PADDING } from '@tableside/ui/theme';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView, useKeyboardState } from 'react-native-keyboard-controller';
import { useActiveCampaign, useServices } from '../../hooks/index.ts';
import type { RootScreenProps } from '../../navigation/routes.ts';
import { QuickActions } from '../displayBar/QuickActions.tsx';
import { BalanceRow } from './BalanceRow.tsx';
import { Chat } from './Chat.tsx';
import { CHAT_MODE_DETAILS, CHAT_MODES, type ChatMode } from './chatModes.ts';
import { DifficultyField, type RequestedDifficulty } from './DifficultyField.tsx';
import { NoBackendState } from './NoBackendState.tsx';

const MODE_SEGMENTS = CHAT_MODES.map((value) => ({ value, label: CHAT_MODE_DETAILS[value].label }));

const useStyles = createStyleHook(({ colors }) => ({
  panes: { flex: 1, flexDirection: 'row' },
  sidePane: { width: '46%', maxWidth: 410, borderRightWidth: 1, borderColor: colors.border },
  chatPane: { flex: 1, width: '100%', maxWidth: 760, alignSelf: 'center' },
  header: { borderBottomWidth: 1, borderColor: colors.border },
  balance: { paddingHorizontal: SCREEN_PADDING, paddingBottom: 8 },
  // The row stays mounted, because its sign-in sheet also opens the keyboard.
  hiddenBalance: { display: 'none' },
}));

export function AssistantScreen({ navigation }: RootScreenProps<'Assistant'>): ReactNode {
  const styles = useStyles();
  const { hasBackend } = useServices();
  const { hasRail, isShort } = useWindowLayout();
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
  const [mode, setMode] = useState<ChatMode>('rules');
  const [difficulty, setDifficulty] = useState<RequestedDifficulty>('medium');
  const paneProps = {
    title: 'Assistant',
    subtitle: useActiveCampaign().name,
    onBack: navigation.goBack,
  };

  if (!hasBackend) {
    return (
      <Screen {...paneProps}>
        <NoBackendState>
          <Button label="Back to the Toolkit" variant="primary" onPress={navigation.goBack} />
        </NoBackendState>
      </Screen>
    );
  }

  const modeBar = <SegmentBar segments={MODE_SEGMENTS} value={mode} onChange={setMode} />;
  const difficultyField = mode === 'encounter' && (
    <DifficultyField value={difficulty} onChange={setDifficulty} />
  );
  const modeRows = CHAT_MODES.map((rowMode) => {
    const { label, description, icon } = CHAT_MODE_DETAILS[rowMode];
    return (
      <ListRow
        key={rowMode}
        title={label}
        subtitle={description}
        leading={<IconBadge icon={icon} color={rowMode === mode ? 'accent' : 'text'} />}
        isSelected={rowMode === mode}
        onPress={() => setMode(rowMode)}
      />
    );
  });

  // The chat keeps its position in the tree, so rotating the device keeps the typed text.
  return (
    <SafeArea>
      <KeyboardAvoidingView behavior="padding" style={hasRail ? styles.panes : commonStyles.fill}>
        {hasRail ? (
          <View style={styles.sidePane}>
            <Pane {...paneProps}>
              {isShort && modeBar}
              <ScrollArea gap={isShort ? 12 : 6}>
                {isShort && <Text color="textMuted">{CHAT_MODE_DETAILS[mode].description}</Text>}
                <BalanceRow />
                {isShort ? difficultyField : modeRows}
              </ScrollArea>
            </Pane>
          </View>
        ) : (
          <View style={styles.header}>
            <Header
              title={paneProps.title}
              subtitle={paneProps.subtitle}
              leading={<IconButton label="Back" icon={ChevronLeft} onPress={navigation.goBack} />}
            >
              <QuickActions />
            </Header>
            <View style={isKeyboardVisible ? styles.hiddenBalance : styles.balance}>
              <BalanceRow />
            </View>
          </View>
        )}
        <View style={commonStyles.fill}>
          <View style={hasRail ? styles.chatPane : commonStyles.fill}>
            <Chat
              mode={mode}
              difficulty={difficulty}
              modeBar={!hasRail && !isKeyboardVisible && modeBar}
              difficultyField={!isShort && difficultyField}
            />
          </View>
        </View>
      </KeyboardAvoidingView>
    </SafeArea>
  );
}
