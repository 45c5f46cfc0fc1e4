import { Button } from '@tableside/ui/primitives';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { Linking, Platform } from 'react-native';

/** Opens the app's page in the phone's settings. A desktop has no such page. */
export function OpenSettingsButton(): ReactNode {
  if (Platform.OS === 'web') return null;
  return (
    <Button label="Open Settings" icon={Settings} onPress={() => void Linking.openSettings()} />
  );
}
