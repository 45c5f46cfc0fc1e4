import type { Handout } from '@tableside/core/handouts';
import { IconButton, type IconButtonProps } from '@tableside/ui/primitives';
import UserLock from 'lucide-react-native/icons/user-lock';
import { useState, type ReactNode } from 'react';
import { usePlayerDevices } from '../sessionHooks.ts';
import { RecipientSheet } from './RecipientSheet.tsx';

interface ShareHandoutButtonProps extends Pick<IconButtonProps, 'size' | 'variant'> {
  createHandout: () => Handout;
}

/** Goes beside a button that sends a handout to the display. It appears once a player has joined. */
export function ShareHandoutButton({
  createHandout,
  ...buttonProps
}: ShareHandoutButtonProps): ReactNode {
  const [handout, setHandout] = useState<Handout | null>(null);
  if (usePlayerDevices().length === 0) return null;

  return (
    <>
      <IconButton
        label="Send to chosen players"
        icon={UserLock}
        variant="secondary"
        size={48}
        onPress={() => setHandout(createHandout())}
        {...buttonProps}
      />
      {handout && <RecipientSheet handout={handout} onClose={() => setHandout(null)} />}
    </>
  );
}
