import type { Refusal } from '@tableside/core/imports';
import { Sheet } from '@tableside/ui/layout';
import { Button, commonStyles, EmptyState, Notice } from '@tableside/ui/primitives';
import Puzzle from 'lucide-react-native/icons/puzzle';
import type { ReactNode } from 'react';
import type { BestiaryTarget } from './importRequest.tsx';
import { useFileImport } from './useFileImport.ts';

interface RefusalSheetProps extends Refusal {
  fileName: string;
  bestiary: BestiaryTarget;
  onClose: () => void;
}

export function RefusalSheet({
  fileName,
  title,
  reason,
  bestiary,
  onClose,
}: RefusalSheetProps): ReactNode {
  const { isReading, importFiles } = useFileImport(bestiary);
  return (
    <Sheet
      title="Nothing imported"
      subtitle={fileName}
      footer={
        <Button
          label="Choose another file"
          variant="primary"
          isBusy={isReading}
          style={commonStyles.fill}
          onPress={importFiles}
        />
      }
      onClose={onClose}
    >
      <EmptyState figure="scroll-unfurled" title={title} message={reason} />
      <Notice
        icon={Puzzle}
        message="The Tableside browser extension saves import files from D&D Beyond and Roll20."
      />
    </Sheet>
  );
}
