import type { Reader } from '../database/index.ts';
import type { ActiveAlert, AlertPreset } from './alert.ts';
import { activeAlertTable, alertPresetTable } from './tables.ts';

export function listAlertPresets(reader: Reader): Promise<AlertPreset[]> {
  return reader.select().from(alertPresetTable).orderBy(alertPresetTable.createdAt);
}

export async function findActiveAlert(reader: Reader): Promise<ActiveAlert | null> {
  const [alert] = await reader.select().from(activeAlertTable);
  return alert ?? null;
}
