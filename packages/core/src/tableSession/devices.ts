import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { eq, isNull, sql } from 'drizzle-orm';
import { defineCommand, type ChangeTopic } from '../commands/index.ts';
import type { Reader } from '../database/index.ts';
import type { DeviceProfile } from '../pairing/index.ts';
import { createId } from '../random/index.ts';
import { nameSchema } from '../validation/index.ts';
import { pairedDeviceTable, tableSessionTable } from './tables.ts';

const DEVICE_TOKEN_BYTE_COUNT = 24;

/** The topics of every query that joins the paired devices. */
export const DEVICE_TOPICS: ChangeTopic[] = [
  'devices',
  'breaks',
  'characterLinks',
  'messages',
  'sharedHandouts',
];

export type PairedDevice = typeof pairedDeviceTable.$inferSelect;

export interface DeviceCredentials {
  deviceId: string;
  deviceToken: string;
}

export function hashDeviceToken(deviceToken: string): string {
  return bytesToHex(sha256(utf8ToBytes(deviceToken)));
}

export function findDeviceByToken(
  devices: readonly PairedDevice[],
  deviceToken: string,
): PairedDevice | undefined {
  const deviceTokenHash = hashDeviceToken(deviceToken);
  return devices.find((device) => device.deviceTokenHash === deviceTokenHash);
}

/** Numbers the second and later of the `devices` that have the same name. */
export function formatDeviceName(device: PairedDevice, devices: readonly PairedDevice[]): string {
  const { id, displayName } = device;
  const index = devices
    .filter((candidate) => candidate.kind === device.kind && candidate.displayName === displayName)
    .findIndex((candidate) => candidate.id === id);
  return index > 0 ? `${displayName} (${index + 1})` : displayName;
}

/** Lists displays before players, each in the order of pairing. */
export function listDevices(reader: Reader): Promise<PairedDevice[]> {
  return reader
    .select()
    .from(pairedDeviceTable)
    .where(isNull(pairedDeviceTable.removedAt))
    .orderBy(pairedDeviceTable.kind, sql`rowid`);
}

export const pairDevice = defineCommand({
  topics: ['devices', 'tableSession'],
  isAllowedWhenLocked: true,
  async execute({ transaction, now, random }, profile: DeviceProfile): Promise<DeviceCredentials> {
    // The app, which knows the address in the QR code, records it in place of null.
    await transaction.update(tableSessionTable).set({ pairedAddress: null });

    const deviceId = createId(random);
    const deviceToken = bytesToHex(random.getBytes(DEVICE_TOKEN_BYTE_COUNT));
    await transaction.insert(pairedDeviceTable).values({
      id: deviceId,
      kind: profile.kind,
      displayName: nameSchema.parse(profile.displayName),
      deviceTokenHash: hashDeviceToken(deviceToken),
      pairedAt: now,
      lastSeenAt: now,
    });
    return { deviceId, deviceToken };
  },
});

export const markDeviceSeen = defineCommand({
  topics: ['devices'],
  isAllowedWhenLocked: true,
  async execute({ transaction }, input: Pick<PairedDevice, 'id' | 'lastSeenAt'>): Promise<void> {
    await transaction
      .update(pairedDeviceTable)
      .set({ lastSeenAt: input.lastSeenAt })
      .where(eq(pairedDeviceTable.id, input.id));
  },
});

export const renameDevice = defineCommand({
  topics: DEVICE_TOPICS,
  isAllowedWhenLocked: true,
  async execute({ transaction }, input: Pick<PairedDevice, 'id' | 'displayName'>): Promise<void> {
    await transaction
      .update(pairedDeviceTable)
      .set({ displayName: nameSchema.parse(input.displayName) })
      .where(eq(pairedDeviceTable.id, input.id));
  },
});

export const removeDevice = defineCommand({
  topics: DEVICE_TOPICS,
  isAllowedWhenLocked: true,
  async execute({ transaction, now }, deviceId: string): Promise<void> {
    await transaction
      .update(pairedDeviceTable)
      .set({ removedAt: now })
      .where(eq(pairedDeviceTable.id, deviceId));
  },
});
