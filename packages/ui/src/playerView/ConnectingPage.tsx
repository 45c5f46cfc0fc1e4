import { useEffect, useState, type ReactNode } from 'react';
import { Button, LoadingState } from '../primitives/index.ts';
import { JoinPage } from './JoinPage.tsx';

// A reachable host answers sooner, and rendering this page would only delay its picture.
const APPEARANCE_DELAY_MS = 1000;

interface ConnectingPageProps {
  /** Further buttons. */
  children: ReactNode;
  onLeave: () => void;
}

/** Shown by a paired device that has no picture yet. */
export function ConnectingPage({ children, onLeave }: ConnectingPageProps): ReactNode {
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const timerId = setTimeout(() => setIsVisible(true), APPEARANCE_DELAY_MS);
    return () => clearTimeout(timerId);
  }, []);
  if (!isVisible) return null;

  return (
    <JoinPage
      title="Finding the table"
      message="Stay on the same network as the GM, whose app must be open."
    >
      <LoadingState />
      {children}
      <Button label="Leave table" onPress={onLeave} />
    </JoinPage>
  );
}
