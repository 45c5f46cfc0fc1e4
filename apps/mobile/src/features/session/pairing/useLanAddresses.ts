import { rankNetworkAddresses, type LanAddress } from '@tableside/core/pairing';
import { startInterval } from '@tableside/core/timing';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useServices } from '../../../hooks/index.ts';

// Neither phone OS reports a change of its hotspot interface, so the list is polled.
export const ADDRESS_POLL_INTERVAL_MS = 3_000;

/** Returns undefined until the first poll has finished. */
export function useLanAddresses(): LanAddress[] | undefined {
  const { networkInterfaces, clock } = useServices();
  const { data, isFetched, refetch } = useQuery({
    queryKey: ['lanAddresses'],
    queryFn: async () => rankNetworkAddresses(await networkInterfaces.listAddresses()),
    // The OS call can fail while an interface goes down. The next poll repeats it.
    throwOnError: false,
  });
  useEffect(
    () => startInterval(clock, () => void refetch(), ADDRESS_POLL_INTERVAL_MS),
    [clock, refetch],
  );
  return isFetched ? (data ?? []) : undefined;
}
