import type { ScanRequest } from '@tableside/core/backendApi';
import { Button, commonStyles } from '@tableside/ui/primitives';
import ScanText from 'lucide-react-native/icons/scan-text';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../../hooks/index.ts';
import { useAiAccess } from '../useAiAccess.tsx';
import { SCAN_LABELS, ScanSheet } from './ScanSheet.tsx';

const styles = StyleSheet.create({ notice: { width: '100%' } });

interface ScanButtonsProps {
  subjects: readonly ScanRequest['subject'][];
  isInAssistant?: boolean;
}

/** One button for each of `subjects`. The parent lays them out in a wrapping row. */
export function ScanButtons({ subjects, isInAssistant }: ScanButtonsProps): ReactNode {
  const { hasBackend } = useServices();
  const access = useAiAccess('scan', { isInAssistant });
  const [openSubject, setOpenSubject] = useState<ScanRequest['subject'] | null>(null);
  // A build without a backend would show the note for good, so there the sheet shows it instead.
  const isDisabled = hasBackend && access.isDisabled;

  function openScanSheet(subject: ScanRequest['subject']): void {
    if (hasBackend) access.guardAction(() => setOpenSubject(subject));
    else setOpenSubject(subject);
  }

  return (
    <>
      {subjects.map((subject) => (
        <Button
          key={subject}
          label={SCAN_LABELS[subject]}
          icon={ScanText}
          disabled={isDisabled}
          style={commonStyles.grow}
          onPress={() => openScanSheet(subject)}
        />
      ))}
      {isDisabled && <View style={styles.notice}>{access.notice}</View>}
      {access.prompt}
      {openSubject !== null && (
        <ScanSheet subject={openSubject} onClose={() => setOpenSubject(null)} />
      )}
    </>
  );
}
