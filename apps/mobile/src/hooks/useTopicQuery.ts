import type { AppCore } from '@tableside/core/appCore';
import type { ChangeTopic } from '@tableside/core/commands';
import { useQuery } from '@tanstack/react-query';
import { useAppCore } from './contexts.ts';

/** No command publishes "contentPack", because the packs are read-only. */
type QueryKey = readonly [topic: ChangeTopic | 'contentPack', ...parameters: unknown[]];

/**
 * Returns the result of `read`, or undefined while it loads, and reads again after each command
 * that publishes the key's topic. A failure reaches the nearest error boundary.
 */
export function useTopicQuery<Result>(
  queryKey: QueryKey,
  read: (core: AppCore) => Promise<Result>,
): Result | undefined {
  const core = useAppCore();
  const gcTime = queryKey[0] === 'contentPack' ? Infinity : 0;
  return useQuery({ queryKey, queryFn: () => read(core), gcTime }).data;
}
