import { getGameSystem } from '@tableside/core/gameSystems';
import { TRIAL_DAY_COUNT } from '@tableside/core/entitlement';
import { updateSettings } from '@tableside/core/settings';
import { Illustration } from '@tableside/ui/art';
import { useWindowLayout } from '@tableside/ui/layout';
import { Button, Column, commonStyles, Text } from '@tableside/ui/primitives';
import { createStyleHook } from '@tableside/ui/theme';
import Crown from 'lucide-react-native/icons/crown';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SystemPicker } from '../../components/SystemPicker.tsx';
import { useCommand, useWorkspace } from '../../hooks/index.ts';

const useStyles = createStyleHook(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.background },
  sideBySide: { flexDirection: 'row' },
  artwork: { flexGrow: 1, minHeight: 190 },
  form: { padding: 20, justifyContent: 'center' },
  sideForm: { width: 460, paddingHorizontal: 44 },
  shortForm: { paddingHorizontal: 20, paddingVertical: 8 },
  roleButtons: { gap: 8 },
  roleButton: { flexGrow: 1, flexShrink: 1 },
}));

export function FirstRunScreen(): ReactNode {
  const styles = useStyles();
  const { hasRail, isShort } = useWindowLayout();
  const insets = useSafeAreaInsets();
  const { defaultSystem } = useWorkspace().settings;
  const saveSettings = useCommand(updateSettings);
  const safeAreaMargins = {
    marginTop: hasRail ? insets.top : 0,
    marginRight: insets.right,
    marginBottom: insets.bottom,
  };

  return (
    <ScrollView
      bounces={false}
      style={styles.page}
      contentContainerStyle={[commonStyles.grow, hasRail && styles.sideBySide]}
    >
      <View style={styles.artwork}>
        <Illustration art={getGameSystem(defaultSystem).emblem} style={StyleSheet.absoluteFill} />
      </View>
      <Column
        gap={isShort ? 10 : 20}
        style={[
          styles.form,
          hasRail && styles.sideForm,
          isShort && styles.shortForm,
          safeAreaMargins,
        ]}
      >
        <View>
          <Text role="heading" variant="hero" maxFontSizeMultiplier={1.3}>
            Tableside
          </Text>
          {!isShort && (
            <Text color="textMuted">
              Run the game from here. The TV and your players see only what you send.
            </Text>
          )}
        </View>
        <SystemPicker
          label="What do you play most?"
          systemId={defaultSystem}
          onChange={(systemId) => saveSettings({ defaultSystem: systemId })}
        />
        <Column>
          <View style={[styles.roleButtons, isShort && styles.sideBySide]}>
            <Button
              label="I’m the game master"
              variant="primary"
              icon={Crown}
              style={styles.roleButton}
              onPress={() => saveSettings({ role: 'gm' })}
            />
            <Button
              label="I’m a player"
              icon={Smartphone}
              style={styles.roleButton}
              onPress={() => saveSettings({ role: 'player' })}
            />
          </View>
          <Text variant="caption" color="textMuted" isCentered>
            Fully unlocked for {TRIAL_DAY_COUNT} days. No account needed.
          </Text>
        </Column>
      </Column>
    </ScrollView>
  );
}
