import { useForegroundChange } from '@tableside/ui/layout';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAppCore, useServices } from '../../hooks/index.ts';
import {
  AUTH_SESSION_QUERY_KEY,
  BACKEND_QUERY_KEY,
  useAuthSession,
  useBackendQuery,
} from './backendQueries.ts';

/**
 * Mirrors the session and the signed unlock into the app. Purchases are synchronised at launch, after
 * a sign-in and on return to the foreground.
 */
export function BackendSync(): null {
  const { hasBackend, authClient, entitlementClient, errorReporter } = useServices();
  const { entitlement } = useAppCore();
  const queryClient = useQueryClient();
  const authSession = useAuthSession();

  useEffect(
    () =>
      authClient.onSessionChange((newSession) =>
        queryClient.setQueryData(AUTH_SESSION_QUERY_KEY, newSession),
      ),
    [authClient, queryClient],
  );

  useEffect(() => {
    function applyUnlock(isUnlocked: boolean): void {
      if (isUnlocked === entitlement.store.getState().unlocked) return;
      entitlement.setUnlocked(isUnlocked).catch(errorReporter.report);
    }
    if (hasBackend) entitlementClient.hasUnlock().then(applyUnlock, errorReporter.report);
    return entitlementClient.onUnlockChange(applyUnlock);
  }, [hasBackend, entitlementClient, entitlement, errorReporter]);

  useBackendQuery(`purchases ${authSession?.accountId}`, entitlementClient.syncPurchases, {
    isEnabled: hasBackend && authSession !== undefined,
  });

  useForegroundChange((isInForeground) => {
    if (isInForeground) void queryClient.invalidateQueries({ queryKey: BACKEND_QUERY_KEY });
  });

  return null;
}
