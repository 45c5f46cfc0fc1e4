import type { ImageSource } from '@tableside/core/services';
import { useForegroundChange } from '@tableside/ui/layout';
import { Button, Column, commonStyles, Notice, Row } from '@tableside/ui/primitives';
import { useMutation } from '@tanstack/react-query';
import Camera from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import { useState, type ReactNode } from 'react';
import { useErrorHandler, useServices } from '../hooks/index.ts';
import { OpenSettingsButton } from './OpenSettingsButton.tsx';

interface ImagePickerButtonsProps {
  /** The pressed button stays busy until a returned promise settles. */
  onPick: (uri: string) => Promise<void> | void;
}

/** Picks a picture from the camera or the photo library, and handles a refusal of the camera. */
export function ImagePickerButtons({ onPick }: ImagePickerButtonsProps): ReactNode {
  const services = useServices();
  const [isCameraDenied, setIsCameraDenied] = useState(false);

  // The user may have granted access in Settings.
  useForegroundChange((isInForeground) => {
    if (!isInForeground || !isCameraDenied) return;
    services.qrScanner
      .checkCameraAccess()
      .then((isGranted) => setIsCameraDenied(!isGranted), services.errorReporter.report);
  });

  async function pickFromSource(source: ImageSource): Promise<void> {
    const result = await services.imagePicker.pickImage(source);
    setIsCameraDenied(result.status === 'permissionDenied');
    if (result.status === 'picked') await onPick(result.uri);
  }

  const { mutate, isPending, variables } = useMutation({
    mutationFn: pickFromSource,
    onError: useErrorHandler(),
  });

  return (
    <Column>
      <Row wraps>
        {services.imagePicker.availableSources.includes('camera') && !isCameraDenied && (
          <Button
            label="Take photo"
            icon={Camera}
            isBusy={isPending && variables === 'camera'}
            style={commonStyles.grow}
            onPress={() => mutate('camera')}
          />
        )}
        <Button
          label={isCameraDenied ? 'Choose photo instead' : 'Choose photo'}
          icon={ImageIcon}
          isBusy={isPending && variables === 'library'}
          style={commonStyles.grow}
          onPress={() => mutate('library')}
        />
      </Row>
      {isCameraDenied && (
        <>
          <Notice level="warning" message="To take a photo, allow the camera in Settings." />
          <OpenSettingsButton />
        </>
      )}
    </Column>
  );
}
