import { PortalHost, QuickActionsContext, SafeArea, ToastProvider } from '@tableside/ui/layout';
import { LoadingState } from '@tableside/ui/primitives';
import { getWorkspace } from '@tableside/core/settings';
import { ThemeProvider } from '@tableside/ui/theme';
import type { ReactNode } from 'react';
import { ReopenToast } from '../features/backups/ReopenToast.tsx';
import { CanvasLifecycle } from '../features/canvas/CanvasLifecycle.tsx';
import { BackendSync } from '../features/account/BackendSync.tsx';
import { DiceSheetHost } from '../features/dice/DiceSheet.tsx';
import { QuickActions } from '../features/displayBar/QuickActions.tsx';
import { ImportProvider } from '../features/imports/importRequest.tsx';
import { ImportSheetHost } from '../features/imports/ImportSheetHost.tsx';
import { HostLifecycle } from '../features/session/HostLifecycle.tsx';
import { SessionBanners } from '../features/session/SessionBanners.tsx';
import { TableEditorHost } from '../features/toolkit/customTables/TableFormSheet.tsx';
import { ReferenceSheetHost } from '../features/toolkit/referenceSheet.tsx';
import { ToolkitProvider } from '../features/toolkit/toolkitContext.tsx';
import { UnlockSheetHost } from '../features/unlock/UnlockSheetHost.tsx';
import { UnlockPromptProvider, useTopicQuery, WorkspaceContext } from '../hooks/index.ts';
import { NavigationProvider } from '../navigation/NavigationProvider.tsx';
import { RootNavigator } from '../navigation/RootNavigator.tsx';
import { TableOverlays } from './TableOverlays.tsx';

const QUICK_ACTIONS = <QuickActions />;

/** Applies the role and the active campaign: they select the theme and the screens. */
export function AppShell(): ReactNode {
  const workspace = useTopicQuery(['settings'], ({ reader }) => getWorkspace(reader));
  if (workspace === undefined) {
    return (
      <SafeArea>
        <LoadingState />
      </SafeArea>
    );
  }

  const isGm = workspace.settings.role === 'gm';
  return (
    <WorkspaceContext value={workspace}>
      <ThemeProvider systemId={workspace.system}>
        <ToastProvider>
          <ReopenToast />
          <UnlockPromptProvider>
            {isGm && <HostLifecycle />}
            <CanvasLifecycle />
            {isGm && <BackendSync />}
            <QuickActionsContext value={isGm && workspace.campaign ? QUICK_ACTIONS : null}>
              {/* A new key discards the screens and sheets of the previous role or campaign. */}
              <NavigationProvider key={`${workspace.settings.role} ${workspace.campaign?.id}`}>
                <TableOverlays>
                  <ToolkitProvider>
                    <ImportProvider>
                      <PortalHost>
                        <RootNavigator />
                        <ReferenceSheetHost />
                        <TableEditorHost />
                        <DiceSheetHost />
                        <ImportSheetHost />
                        <UnlockSheetHost />
                      </PortalHost>
                    </ImportProvider>
                  </ToolkitProvider>
                </TableOverlays>
                {isGm && <SessionBanners />}
              </NavigationProvider>
            </QuickActionsContext>
          </UnlockPromptProvider>
        </ToastProvider>
      </ThemeProvider>
    </WorkspaceContext>
  );
}
