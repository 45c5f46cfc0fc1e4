import { IconButton } from '@tableside/ui/primitives';
import Dices from 'lucide-react-native/icons/dices';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useDiceOverlayStore } from './diceContext.tsx';

export function DiceButton(): ReactNode {
  const store = useDiceOverlayStore();
  const isSheetOpen = useStore(store, (state) => state.isSheetOpen);
  return (
    <IconButton
      label="Dice"
      icon={Dices}
      aria-expanded={isSheetOpen}
      variant={isSheetOpen ? 'primary' : 'secondary'}
      onPress={() => store.setState({ isSheetOpen: !isSheetOpen, announcedRoll: null })}
    />
  );
}
