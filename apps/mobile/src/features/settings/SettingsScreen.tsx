import { updateSettings } from '@tableside/core/settings';
import { MAX_COLUMN_WIDTH, Screen, ScrollArea, useWindowLayout } from '@tableside/ui/layout';
import { Column, commonStyles } from '@tableside/ui/primitives';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SystemPicker } from '../../components/SystemPicker.tsx';
import { useCommand, useWorkspace } from '../../hooks/index.ts';
import type { RootScreenProps } from '../../navigation/routes.ts';
import { AccountSection } from '../account/AccountSection.tsx';
import { BackupSection } from '../backups/BackupSection.tsx';
import { ImportSection } from '../imports/ImportSection.tsx';
import { AboutSection } from '../licences/AboutSection.tsx';
import { UnlockSection } from '../unlock/UnlockSection.tsx';
import { RoleSection } from './RoleSection.tsx';

const MAX_TWO_COLUMN_WIDTH = 1040;
const SECTION_GAP = 16;

const styles = StyleSheet.create({
  oneColumn: { gap: SECTION_GAP },
  twoColumns: { flexDirection: 'row', gap: 24 },
});

export function SettingsScreen({ navigation }: RootScreenProps<'Settings'>): ReactNode {
  const { settings } = useWorkspace();
  const saveSettings = useCommand(updateSettings);
  const { isWide } = useWindowLayout();
  const isGm = settings.role === 'gm';

  return (
    <Screen
      title="Settings"
      maxWidth={isWide ? MAX_TWO_COLUMN_WIDTH : MAX_COLUMN_WIDTH}
      onBack={navigation.goBack}
    >
      <ScrollArea>
        <View style={isWide ? styles.twoColumns : styles.oneColumn}>
          <Column gap={SECTION_GAP} style={isWide && commonStyles.fill}>
            <SystemPicker
              isSection
              label="Default system"
              systemId={settings.defaultSystem}
              onChange={(defaultSystem) => saveSettings({ defaultSystem })}
            />
            {isGm && <UnlockSection />}
            {isGm && <AccountSection />}
            {isGm && <ImportSection />}
          </Column>
          <Column gap={SECTION_GAP} style={isWide && commonStyles.fill}>
            {isGm && <BackupSection />}
            <RoleSection />
            <AboutSection />
          </Column>
        </View>
      </ScrollArea>
    </Screen>
  );
}
