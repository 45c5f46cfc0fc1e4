import { Icon, IconBadge, ListRow, Section } from '@tableside/ui/primitives';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import FileInput from 'lucide-react-native/icons/file-input';
import type { ReactNode } from 'react';
import { useUnlockGuard } from '../../hooks/index.ts';
import { useFileImport } from './useFileImport.ts';

export function ImportSection(): ReactNode {
  const { isReading, importFiles } = useFileImport();
  const guardEditor = useUnlockGuard();
  return (
    <Section title="Characters and monsters">
      <ListRow
        title="Import file"
        subtitle={isReading ? 'Reading…' : 'From D&D Beyond or Roll20'}
        leading={<IconBadge icon={FileInput} />}
        trailing={<Icon icon={ChevronRight} color="textMuted" />}
        onPress={isReading ? undefined : () => guardEditor(importFiles)}
      />
    </Section>
  );
}
