import type { ReactNode } from 'react';
import { BlankButton } from './BlankButton.tsx';

/** The display bar's buttons, for the pushed screens and sheets that cover it. */
export function QuickActions(): ReactNode {
  return <BlankButton hasLabel={false} />;
}
