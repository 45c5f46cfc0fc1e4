import { Button, Column, Notice } from '@tableside/ui/primitives';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';

export function PhotoAccessNotice(): ReactNode {
  return (
    <Column>
      <Notice
        level="warning"
        message="Tableside isn’t allowed to open your photos. You can allow it in Settings."
      />
      <Button label="Open Settings" icon={Settings} onPress={() => void Linking.openSettings()} />
    </Column>
  );
}
