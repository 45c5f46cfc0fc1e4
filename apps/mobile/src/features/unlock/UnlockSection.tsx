import { Icon, IconBadge, ListRow, Section } from '@tableside/ui/primitives';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Hourglass from 'lucide-react-native/icons/hourglass';
import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactNode } from 'react';
import { useSlots } from '../../app/slots.ts';
import { useUnlockPromptStore } from '../../hooks/index.ts';
import { formatAccessStatus, useAccessStatus } from './accessStatus.ts';

export function UnlockSection(): ReactNode {
  const accessStatus = useAccessStatus();
  const unlockPromptStore = useUnlockPromptStore();
  const { backendNotice } = useSlots();
  const title = formatAccessStatus(accessStatus);

  return (
    <Section title="Your copy">
      {accessStatus.kind === 'unlocked' ? (
        <ListRow
          title={title}
          subtitle="Every feature is yours to keep"
          leading={<IconBadge icon={LockOpen} color="success" />}
        />
      ) : (
        <ListRow
          title={title}
          subtitle="Unlock or restore a purchase"
          leading={<IconBadge icon={Hourglass} color="accent" />}
          trailing={<Icon icon={ChevronRight} color="textMuted" />}
          onPress={() => unlockPromptStore.setState({ isOpen: true })}
        />
      )}
      {backendNotice}
    </Section>
  );
}
