import { Button } from '@tableside/ui/primitives';
import Maximize from 'lucide-react-native/icons/maximize';
import Minimize from 'lucide-react-native/icons/minimize';
import { useSyncExternalStore, type ReactNode } from 'react';
import { setFullScreen } from './screenControl.ts';

function subscribeToFullScreen(onChange: () => void): () => void {
  document.addEventListener('fullscreenchange', onChange);
  return () => document.removeEventListener('fullscreenchange', onChange);
}

export function FullScreenButton(): ReactNode {
  const isFullScreen = useSyncExternalStore(
    subscribeToFullScreen,
    () => document.fullscreenElement !== null,
  );
  if (!document.fullscreenEnabled) return null;

  return (
    <Button
      label={isFullScreen ? 'Exit full screen' : 'Full screen'}
      icon={isFullScreen ? Minimize : Maximize}
      onPress={() => setFullScreen(!isFullScreen)}
    />
  );
}
