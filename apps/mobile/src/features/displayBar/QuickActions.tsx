import type { ReactNode } from 'react';
import { DiceButton } from '../dice/DiceButton.tsx';
import { BlankButton } from './BlankButton.tsx';

/** The display bar's buttons, for the pushed screens and sheets that cover it. */
export function QuickActions(): ReactNode {
  return (
    <>
      <DiceButton />
      <BlankButton hasLabel={false} />
    </>
  );
}
