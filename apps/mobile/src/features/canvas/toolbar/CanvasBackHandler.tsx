import { useIsFocused } from '@react-navigation/native';
import { useBackHandler } from '@tableside/ui/layout';
import type { ReactNode } from 'react';

interface CanvasBackHandlerProps {
  onBack: () => void;
}

function ActiveBackHandler({ onBack }: CanvasBackHandlerProps): null {
  useBackHandler(onBack);
  return null;
}

/** Consumes the back action, except while the canvas stays mounted in an inactive tab. */
export function CanvasBackHandler({ onBack }: CanvasBackHandlerProps): ReactNode {
  return useIsFocused() && <ActiveBackHandler onBack={onBack} />;
}
