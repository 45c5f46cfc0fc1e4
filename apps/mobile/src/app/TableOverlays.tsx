import type { ReactNode } from 'react';
import { DiceOverlayProvider } from '../features/dice/diceContext.tsx';
import { RollBanner } from '../features/dice/RollBanner.tsx';
import { HandoutBanner, HandoutBannerDismissArea } from '../features/handouts/HandoutBanner.tsx';
import { HandoutBannerProvider } from '../features/handouts/handoutBannerContext.tsx';
import { useWorkspace } from '../hooks/index.ts';

/** Shows the latest roll and a new handout's buttons above the screens and sheets in `children`. */
export function TableOverlays({ children }: { children: ReactNode }): ReactNode {
  const { campaign } = useWorkspace();
  return (
    <DiceOverlayProvider>
      <HandoutBannerProvider>
        <HandoutBannerDismissArea>{children}</HandoutBannerDismissArea>
        {campaign && <HandoutBanner />}
        <RollBanner />
      </HandoutBannerProvider>
    </DiceOverlayProvider>
  );
}
