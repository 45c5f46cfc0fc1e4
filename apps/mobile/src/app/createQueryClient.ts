import type { ChangeBus, ChangeTopic } from '@tableside/core/commands';
import { QueryClient } from '@tanstack/react-query';

/** Creates a client whose queries are refetched by change events alone. */
export function createQueryClient(changeBus: ChangeBus): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        staleTime: Infinity,
        // An unused result is dropped, so a screen never mounts with outdated rows.
        gcTime: 0,
        retry: false,
        throwOnError: true,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });

  async function refetchTopic(topic: ChangeTopic): Promise<void> {
    // Invalidation alone does not restart a query that is still loading its first result.
    await queryClient.cancelQueries({ queryKey: [topic] });
    await queryClient.invalidateQueries({ queryKey: [topic] });
  }

  changeBus.subscribe(async (topics) => {
    await Promise.all(topics.map(refetchTopic));
  });
  return queryClient;
}
