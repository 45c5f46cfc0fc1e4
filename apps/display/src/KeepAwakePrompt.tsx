import { DisplayMark } from '@tableside/ui/playerView';
import Tv from 'lucide-react-native/icons/tv';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { gesturePromptStore } from './screenControl.ts';

export function KeepAwakePrompt(): ReactNode {
  const { isVisible } = useStore(gesturePromptStore);
  return isVisible && <DisplayMark icon={Tv} label="Press any key to keep this screen on" />;
}
