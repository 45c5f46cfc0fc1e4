import { reattachDevice } from '@tableside/core/sessionHost';
import {
  formatDeviceName,
  listReattachCandidates,
  type PairedDevice,
} from '@tableside/core/tableSession';
import { Button, ListRow, Section } from '@tableside/ui/primitives';
import type { ReactNode } from 'react';
import { useCommand } from '../../../hooks/index.ts';
import { useTableState } from '../../displayBar/tableHooks.ts';
import { DeviceAvatar } from '../DeviceAvatar.tsx';
import { useConnectedIds } from '../sessionHooks.ts';

/** Offers each lost row that `device` could take over. */
export function ReattachSection({ device }: { device: PairedDevice }): ReactNode {
  const devices = useTableState((state) => state.devices);
  const candidates = listReattachCandidates(device, devices, useConnectedIds());
  const runReattach = useCommand(reattachDevice);
  if (candidates.length === 0) return null;

  return (
    <Section title="Was this device here before?">
      {candidates.map((candidate) => (
        <ListRow
          key={candidate.id}
          title={formatDeviceName(candidate, devices)}
          subtitle={device.kind === 'player' ? 'Takes over their private thread' : undefined}
          leading={<DeviceAvatar deviceId={candidate.id} kind={candidate.kind} />}
          actions={
            <Button
              isCompact
              label="Reattach"
              aria-label={`Reattach to ${formatDeviceName(candidate, devices)}`}
              variant="quiet"
              onPress={() =>
                runReattach({ newDeviceId: device.id, previousDeviceId: candidate.id })
              }
            />
          }
        />
      ))}
    </Section>
  );
}
