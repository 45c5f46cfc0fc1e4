import { useToast } from '@tableside/ui/layout';
import { Linking } from 'react-native';
import { useServices } from '../../../hooks/index.ts';

/** The returned function resolves to a photo's URI, or to null. It explains a refusal itself. */
export function usePhotoPicker(): () => Promise<string | null> {
  const { imagePicker } = useServices();
  const showToast = useToast();

  return async () => {
    const result = await imagePicker.pickImage('library');
    if (result.status === 'permissionDenied') {
      showToast({
        isError: true,
        message: 'Tableside isn’t allowed to open your photos.',
        action: { label: 'Open Settings', onPress: () => void Linking.openSettings() },
      });
    }
    return result.status === 'picked' ? result.uri : null;
  };
}
