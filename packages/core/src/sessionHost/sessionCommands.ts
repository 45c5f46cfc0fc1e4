import { and, eq, inArray, isNull } from 'drizzle-orm';
import { activeAlertTable } from '../alerts/index.ts';
import { breakTable } from '../breaks/index.ts';
import { defineCommand } from '../commands/index.ts';
import { UserFacingError } from '../errors/index.ts';
import { messageTable } from '../messages/index.ts';
import { createSessionCode } from '../pairing/index.ts';
import { DEVICE_TOPICS, pairedDeviceTable, tableSessionTable } from '../tableSession/index.ts';

export interface Reattachment {
  /** The device that has joined again under a new identity. */
  newDeviceId: string;
  previousDeviceId: string;
}

/** Gives the previous row, with its name, thread and character, to the new device's token. */
export const reattachDevice = defineCommand({
  topics: DEVICE_TOPICS,
  isAllowedWhenLocked: true,
  async execute({ transaction }, { newDeviceId, previousDeviceId }: Reattachment): Promise<void> {
    const { id, removedAt } = pairedDeviceTable;
    const devices = await transaction
      .select()
      .from(pairedDeviceTable)
      .where(and(inArray(id, [newDeviceId, previousDeviceId]), isNull(removedAt)));
    const newDevice = devices.find((device) => device.id === newDeviceId);
    const previousDevice = devices.find((device) => device !== newDevice);
    if (!newDevice || newDevice.kind !== previousDevice?.kind) {
      throw new UserFacingError('These two devices can no longer be joined up.');
    }

    await transaction
      .update(messageTable)
      .set({ deviceId: previousDeviceId })
      .where(eq(messageTable.deviceId, newDeviceId));
    await transaction.delete(pairedDeviceTable).where(eq(id, newDeviceId));
    await transaction
      .update(pairedDeviceTable)
      .set({ deviceTokenHash: newDevice.deviceTokenHash, lastSeenAt: newDevice.lastSeenAt })
      .where(eq(id, previousDeviceId));
  },
});

/** Removes every device and replaces the code. The threads and the X-card log stay with the GM. */
export const endTableSession = defineCommand({
  topics: [...DEVICE_TOPICS, 'alerts', 'tableSession'],
  isAllowedWhenLocked: true,
  async execute({ transaction, now, random }): Promise<void> {
    await transaction
      .update(pairedDeviceTable)
      .set({ removedAt: now })
      .where(isNull(pairedDeviceTable.removedAt));
    await transaction.delete(activeAlertTable);
    await transaction.delete(breakTable);
    await transaction
      .update(tableSessionTable)
      .set({ sessionCode: createSessionCode(random), startedAt: null });
  },
});
