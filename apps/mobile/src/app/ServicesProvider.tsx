import { ArtProvider } from '@tableside/ui/art';
import { ClockContext } from '@tableside/ui/countdown';
import { DocumentRenderer, DocumentRendererContext } from '@tableside/ui/handout';
import {
  BackActionContext,
  ReanimatedEntrance,
  subscribeToAndroidBack,
} from '@tableside/ui/layout';
import { EntranceContext, HapticsContext } from '@tableside/ui/primitives';
import { SceneRendererContext } from '@tableside/ui/scene';
import type { ReactNode } from 'react';
import { SkiaRenderer } from '../features/canvas/rendering/SkiaRenderer.tsx';
import { ServicesContext } from '../hooks/index.ts';
import type { Services } from '../services/services.ts';

/** Supplies the components for which the display page has its own, lighter implementations. */
function RendererProvider({ children }: { children: ReactNode }): ReactNode {
  return (
    <EntranceContext value={ReanimatedEntrance}>
      <SceneRendererContext value={SkiaRenderer}>
        <DocumentRendererContext value={DocumentRenderer}>{children}</DocumentRendererContext>
      </SceneRendererContext>
    </EntranceContext>
  );
}

interface ServicesProviderProps {
  services: Services;
  children: ReactNode;
}

/** Supplies `services` to the screens, and to each context that `@tableside/ui` declares. */
export function ServicesProvider({ services, children }: ServicesProviderProps): ReactNode {
  const { haptics, clock, desktopInput, figurePaths, fileStore } = services;
  return (
    <ServicesContext value={services}>
      <HapticsContext value={haptics}>
        <ClockContext value={clock}>
          <BackActionContext value={desktopInput?.subscribeToEscape ?? subscribeToAndroidBack}>
            <ArtProvider figurePaths={figurePaths} getImageUri={fileStore.getUri}>
              <RendererProvider>{children}</RendererProvider>
            </ArtProvider>
          </BackActionContext>
        </ClockContext>
      </HapticsContext>
    </ServicesContext>
  );
}
