import type { AppCore } from '@tableside/core/appCore';
import { useQuery } from '@tanstack/react-query';
import { useId } from 'react';
import { useAppCore } from '../../../hooks/index.ts';

/**
 * Returns the result of `findRecord`, or undefined while it loads. It subscribes to no topic, so
 * that the record which a review saves is not then found as its own duplicate.
 */
export function useExistingRecord<Result>(
  findRecord: (core: AppCore) => Promise<Result | null>,
): Result | null | undefined {
  const core = useAppCore();
  return useQuery({
    queryKey: ['existingRecord', useId()],
    queryFn: () => findRecord(core),
    staleTime: 'static',
    gcTime: 0,
  }).data;
}
