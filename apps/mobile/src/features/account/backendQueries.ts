import type { AuthSession } from '@tableside/core/backendApi';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useServices } from '../../hooks/index.ts';
import { useUnexpectedErrorReporter } from './backendErrors.ts';

export const BACKEND_QUERY_KEY = ['backend'];
export const AUTH_SESSION_QUERY_KEY = ['authSession'];

/** Returns the cached session, null when signed out, or undefined while it loads. */
export function useAuthSession(): AuthSession | null | undefined {
  const { authClient } = useServices();
  const { data, isError } = useQuery({
    queryKey: AUTH_SESSION_QUERY_KEY,
    queryFn: authClient.getSession,
    // An unreadable keychain must not stop the features that need no account.
    throwOnError: false,
  });
  return isError ? null : data;
}

interface BackendQueryOptions {
  isEnabled?: boolean;
  /** By default, the query is repeated only when the app returns to the foreground. */
  pollIntervalMs?: number;
}

/** Runs `read` when the component mounts. A failure is returned, not thrown. */
export function useBackendQuery<Result>(
  name: string,
  read: () => Promise<Result>,
  { isEnabled = true, pollIntervalMs }: BackendQueryOptions = {},
): UseQueryResult<Result | null> {
  const reportUnexpectedError = useUnexpectedErrorReporter();
  return useQuery({
    queryKey: [...BACKEND_QUERY_KEY, name],
    async queryFn() {
      try {
        return (await read()) ?? null;
      } catch (error) {
        reportUnexpectedError(error);
        throw error;
      }
    },
    enabled: isEnabled,
    refetchInterval: pollIntervalMs,
    staleTime: 0,
    throwOnError: false,
  });
}
