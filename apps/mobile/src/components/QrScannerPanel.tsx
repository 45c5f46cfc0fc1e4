import { UserFacingError } from '@tableside/core/errors';
import { useForegroundChange, useWindowLayout } from '@tableside/ui/layout';
import { Button, commonStyles, EmptyState, LoadingState } from '@tableside/ui/primitives';
import { applyOpacity, createStyleHook } from '@tableside/ui/theme';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useErrorHandler, useServices } from '../hooks/index.ts';
import { OpenSettingsButton } from './OpenSettingsButton.tsx';

const CAMERA_ACCESS_QUERY_KEY = ['cameraAccess'];

const useStyles = createStyleHook(({ colors, borderRadius }) => ({
  viewfinder: {
    flex: 1,
    minHeight: 260,
    overflow: 'hidden',
    borderRadius,
    backgroundColor: colors.scrim,
  },
  target: {
    width: 220,
    height: 220,
    borderRadius,
    borderWidth: 3,
    borderColor: colors.accent,
    // The spread dims the picture outside the target.
    boxShadow: `0 0 0 600px ${applyOpacity(colors.scrim, 0.4)}`,
  },
  shortViewfinder: { minHeight: 150 },
  shortTarget: { width: 126, height: 126 },
}));

/** Prompts once, and returns undefined until the user has answered. */
function useCameraAccess(): boolean | undefined {
  const { qrScanner, errorReporter } = useServices();
  const queryClient = useQueryClient();
  const { data: hasAccess } = useQuery({
    queryKey: CAMERA_ACCESS_QUERY_KEY,
    queryFn: qrScanner.requestCameraAccess,
  });

  // The user may have granted access in Settings. Refetching the query would prompt again on Android.
  useForegroundChange((isInForeground) => {
    if (!isInForeground || hasAccess !== false) return;
    qrScanner
      .checkCameraAccess()
      .then((isGranted) => queryClient.setQueryData(CAMERA_ACCESS_QUERY_KEY, isGranted))
      .catch(errorReporter.report);
  });

  return hasAccess;
}

/** Reads a QR code with the camera or, if the camera is refused, from a photo. */
export function QrScannerPanel({ onScan }: { onScan: (text: string) => void }): ReactNode {
  const styles = useStyles();
  const { isShort } = useWindowLayout();
  const { qrScanner, imagePicker } = useServices();
  const hasCameraAccess = useCameraAccess();

  async function scanPhoto(): Promise<void> {
    const result = await imagePicker.pickImage('library');
    if (result.status !== 'picked') return;

    const text = await qrScanner.scanImage(result.uri);
    if (text === null) throw new UserFacingError('No QR code was found in that photo.');
    onScan(text);
  }

  const photoScan = useMutation({ mutationFn: scanPhoto, onError: useErrorHandler() });

  return (
    <>
      {hasCameraAccess === undefined && <LoadingState />}
      {hasCameraAccess === false && (
        <EmptyState
          figure="photo-camera"
          title="The camera is off"
          message="Use a photo of the QR code, or type the address beside it."
        >
          <OpenSettingsButton />
        </EmptyState>
      )}
      {hasCameraAccess && (
        <View
          aria-label="QR scanner"
          style={[commonStyles.center, styles.viewfinder, isShort && styles.shortViewfinder]}
        >
          <View style={StyleSheet.absoluteFill}>
            <qrScanner.CameraView onScan={onScan} />
          </View>
          <View style={[styles.target, isShort && styles.shortTarget]} />
        </View>
      )}
      <Button
        label="Choose photo instead"
        icon={ImageIcon}
        isBusy={photoScan.isPending}
        onPress={photoScan.mutate}
      />
    </>
  );
}
