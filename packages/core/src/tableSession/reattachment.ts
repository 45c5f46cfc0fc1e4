import type { PairedDevice } from './devices.ts';

/** Lists the lost rows that `device` could have had before it joined again. */
export function listReattachCandidates(
  device: PairedDevice,
  devices: readonly PairedDevice[],
  connectedIds: ReadonlySet<string>,
): PairedDevice[] {
  const deviceIndex = devices.findIndex(({ id }) => id === device.id);
  return devices.filter(
    ({ id, kind }, index) => index < deviceIndex && kind === device.kind && !connectedIds.has(id),
  );
}

/** Returns the only candidate that has the name of `device` and was lost before `device` joined. */
export function findSuggestedCandidate(
  device: PairedDevice,
  candidates: readonly PairedDevice[],
): PairedDevice | undefined {
  // Every display joins under the same name, and a display has no thread to protect.
  const matches = candidates
    .filter(({ lastSeenAt }) => lastSeenAt <= device.pairedAt)
    .filter(
      ({ displayName }) =>
        device.kind === 'display' || displayName.toLowerCase() === device.displayName.toLowerCase(),
    );
  return matches.length === 1 ? matches[0] : undefined;
}
