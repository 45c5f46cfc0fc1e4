import { MAX_IMAGE_EDGE_PX } from '@tableside/core/images';
import { SwitchRow } from '@tableside/ui/forms';
import { Sheet } from '@tableside/ui/layout';
import { Button, Column, IconBadge, Text } from '@tableside/ui/primitives';
import CloudFog from 'lucide-react-native/icons/cloud-fog';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useState, type ReactNode } from 'react';
import { ImagePickerButtons } from '../../../components/ImagePickerButtons.tsx';
import { useErrorHandler, useServices } from '../../../hooks/index.ts';
import { useMapImport, type MapDestination } from './useMapImport.ts';

interface AddImageSheetProps {
  destination: MapDestination;
  onClose: () => void;
}

export function AddImageSheet({ destination, onClose }: AddImageSheetProps): ReactNode {
  const { documentPicker } = useServices();
  const { addPhoto, addFiles } = useMapImport();
  const handleError = useErrorHandler();
  const [isCovered, setIsCovered] = useState(false);

  function handlePhotoPick(uri: string): void {
    onClose();
    addPhoto(uri, { isCovered, destination });
  }

  async function chooseFiles(): Promise<void> {
    const files = await documentPicker.pickDocuments({ allowsMultiple: true });
    if (files.length === 0) return;
    onClose();
    addFiles(files, { isCovered, destination });
  }

  return (
    <Sheet
      title={destination === 'newScene' ? 'New scene from a map' : 'Add a map or picture'}
      onClose={onClose}
    >
      <SwitchRow
        title="Start covered"
        subtitle="Add it under fog, then reveal it room by room"
        leading={<IconBadge icon={CloudFog} />}
        isOn={isCovered}
        onChange={setIsCovered}
      />
      <Column>
        <ImagePickerButtons onPick={handlePhotoPick} />
        <Button
          label="Choose file"
          icon={FolderOpen}
          onPress={() => void chooseFiles().catch(handleError)}
        />
      </Column>
      <Text variant="caption" color="textMuted">
        Universal VTT maps (.dd2vtt, .uvtt) arrive with their grid aligned. Pictures larger than{' '}
        {MAX_IMAGE_EDGE_PX.map} px are scaled down.
      </Text>
    </Sheet>
  );
}
