import { updateSettings } from '@tableside/core/settings';
import { MAX_COLUMN_WIDTH, Screen, ScrollArea } from '@tableside/ui/layout';
import type { ReactNode } from 'react';
import { SystemPicker } from '../../components/SystemPicker.tsx';
import { useCommand, useWorkspace } from '../../hooks/index.ts';
import type { RootScreenProps } from '../../navigation/routes.ts';
import { AccountSection } from '../account/AccountSection.tsx';
import { ImportSection } from '../imports/ImportSection.tsx';
import { BackupSection } from '../backups/BackupSection.tsx';
import { AboutSection } from '../licences/AboutSection.tsx';
import { UnlockSection } from '../unlock/UnlockSection.tsx';
import { RoleSection } from './RoleSection.tsx';

export function SettingsScreen({ navigation }: RootScreenProps<'Settings'>): ReactNode {
  const { settings } = useWorkspace();
  const saveSettings = useCommand(updateSettings);

  return (
    <Screen title="Settings" maxWidth={MAX_COLUMN_WIDTH} onBack={navigation.goBack}>
      <ScrollArea gap={16}>
        <SystemPicker
          label="Default system"
          systemId={settings.defaultSystem}
          onChange={(defaultSystem) => saveSettings({ defaultSystem })}
        />
        {settings.role === 'gm' && <UnlockSection />}
        {settings.role === 'gm' && <AccountSection />}
        {settings.role === 'gm' && <ImportSection />}
        {settings.role === 'gm' && <BackupSection />}
        <RoleSection />
        <AboutSection />
      </ScrollArea>
    </Screen>
  );
}
