import { useBackHandler } from '@tableside/ui/layout';

export function HardwareBackHandler({ onBack }: { onBack: () => void }): null {
  useBackHandler(onBack);
  return null;
}
