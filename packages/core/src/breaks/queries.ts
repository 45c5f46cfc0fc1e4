import type { Reader } from '../database/index.ts';
import { formatDeviceName, listDevices } from '../tableSession/index.ts';
import type { TableBreak } from './tableBreak.ts';
import { breakParticipantTable, breakTable } from './tables.ts';

export async function findBreak(reader: Reader): Promise<TableBreak | null> {
  const [tableBreak] = await reader.select().from(breakTable);
  if (!tableBreak) return null;

  const rows = await reader.select().from(breakParticipantTable);
  const devices = await listDevices(reader);
  const participants = devices.flatMap((device) => {
    const status = rows.find(({ deviceId }) => deviceId === device.id)?.status;
    return status
      ? { deviceId: device.id, displayName: formatDeviceName(device, devices), status }
      : [];
  });
  return { ...tableBreak, participants };
}
