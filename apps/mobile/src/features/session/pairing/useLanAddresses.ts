import { rankNetworkAddresses, type LanAddress } from '@tableside/core/pairing';
import { startInterval } from '@tableside/core/timing';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useServices } from '../../../hooks/index.ts';

// Neither phone OS reports a change of its hotspot interface, so the list is polled.
export const ADDRESS_POLL_INTERVAL_MS = 3_000;

export function useLanAddresses(): LanAddress[] | undefined {
  const { networkInterfaces, clock } = useServices();
  const { data, refetch } = useQuery({
    queryKey: ['lanAddresses'],
    queryFn: async () => rankNetworkAddresses(await networkInterfaces.listAddresses()),
  });
  useEffect(
    () => startInterval(clock, () => void refetch(), ADDRESS_POLL_INTERVAL_MS),
    [clock, refetch],
  );
  return data;
}
