import { updateSettings } from '@tableside/core/settings';
import { Confirmation } from '@tableside/ui/layout';
import { Icon, IconBadge, ListRow, Section } from '@tableside/ui/primitives';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Crown from 'lucide-react-native/icons/crown';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState, type ReactNode } from 'react';
import { useCommand, useWorkspace } from '../../hooks/index.ts';

export function RoleSection(): ReactNode {
  const { role } = useWorkspace().settings;
  const saveSettings = useCommand(updateSettings);
  const [isConfirming, setIsConfirming] = useState(false);
  const chevron = <Icon icon={ChevronRight} color="textMuted" />;

  return (
    <Section title="Role">
      {role === 'gm' ? (
        <ListRow
          title="Switch to Player Mode"
          subtitle="Join someone else’s table"
          leading={<IconBadge icon={Smartphone} />}
          trailing={chevron}
          onPress={() => setIsConfirming(true)}
        />
      ) : (
        <ListRow
          title="Switch to game master"
          subtitle="Run your own table from this device"
          leading={<IconBadge icon={Crown} />}
          trailing={chevron}
          onPress={() => saveSettings({ role: 'gm' })}
        />
      )}
      {isConfirming && (
        <Confirmation
          title="Switch to Player Mode?"
          message="Your display and players are disconnected until you switch back. Your campaigns stay as they are."
          confirmLabel="Switch"
          onConfirm={() => saveSettings({ role: 'player' })}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Section>
  );
}
