import type { Art } from '@tableside/core/art';
import { consumeScanImage, type AssistantExchange } from '@tableside/core/assistant';
import type { ScanRequest } from '@tableside/core/backendApi';
import type { ImportedImage } from '@tableside/core/images';
import { Illustration } from '@tableside/ui/art';
import { Sheet, useWindowLayout } from '@tableside/ui/layout';
import { commonStyles, IconBadge, LoadingState, Row, Text } from '@tableside/ui/primitives';
import { createStyleHook } from '@tableside/ui/theme';
import Crop from 'lucide-react-native/icons/crop';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactNode } from 'react';
import { useSlots } from '../../../app/slots.ts';
import { ImageImportButtons } from '../../../components/ImageImportButtons.tsx';
import { useActiveCampaign, useErrorHandler, useServices } from '../../../hooks/index.ts';
import { FailureNotice } from '../FailureNotice.tsx';
import { NoBackendState } from '../NoBackendState.tsx';
import { ReviewSheet } from '../results/ReviewSheet.tsx';
import { useAiAccess } from '../useAiAccess.tsx';
import { useAiRequest } from '../useAiRequest.ts';

export const SCAN_LABELS = { character: 'Scan sheet', statblock: 'Scan statblock' };

const SCAN_ART: Art = {
  figure: 'scroll-unfurled',
  palette: 'azure',
  backdrop: 'mountains',
  seed: 5,
  imagePath: null,
};

const TIPS = [
  { icon: Crop, text: 'Lay the page flat and fill the frame.' },
  { icon: ListChecks, text: 'You check every field before saving.' },
  { icon: ShieldCheck, text: 'Our server doesn’t keep the photo.' },
];

const useStyles = createStyleHook(({ borderRadius }) => ({
  illustration: { height: 120, borderRadius },
}));

interface ScanSheetProps {
  subject: ScanRequest['subject'];
  onClose: () => void;
}

/** Takes a photo, has it read, and opens the review form. */
export function ScanSheet({ subject, onClose }: ScanSheetProps): ReactNode {
  const styles = useStyles();
  const { isShort } = useWindowLayout();
  const { system } = useActiveCampaign();
  const { hasBackend, fileStore } = useServices();
  const { backendNotice } = useSlots();
  const handleError = useErrorHandler();
  const access = useAiAccess('scan');
  const [exchange, setExchange] = useState<AssistantExchange | null>(null);
  const { pendingRequest, failure, sendRequest } = useAiRequest(setExchange);
  if (exchange !== null) return <ReviewSheet exchange={exchange} onClose={onClose} />;
  if (!hasBackend) {
    return (
      <Sheet title={SCAN_LABELS[subject]} onClose={onClose}>
        <NoBackendState />
      </Sheet>
    );
  }

  function scanImage({ imagePath }: ImportedImage): void {
    consumeScanImage(fileStore, imagePath).then(
      (image) => sendRequest({ mode: 'scan', system, subject, image }),
      handleError,
    );
  }

  return (
    <Sheet title={SCAN_LABELS[subject]} subtitle={`Costs ${access.costLabel}`} onClose={onClose}>
      {!isShort && !failure && <Illustration art={SCAN_ART} style={styles.illustration} />}
      {pendingRequest?.mode === 'scan' ? (
        <LoadingState message="Reading the page…" />
      ) : (
        <>
          {failure && <FailureNotice failure={failure} />}
          {TIPS.map(({ icon, text }) => (
            <Row key={text} gap={12}>
              <IconBadge icon={icon} size={36} color="accent" />
              <Text style={commonStyles.fill}>{text}</Text>
            </Row>
          ))}
          {access.isDisabled ? (
            access.notice
          ) : (
            <ImageImportButtons usage="handout" onImport={scanImage} />
          )}
          {backendNotice}
        </>
      )}
    </Sheet>
  );
}
