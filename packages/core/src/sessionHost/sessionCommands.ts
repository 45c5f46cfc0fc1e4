import { and, eq, inArray, isNull } from 'drizzle-orm';
import { activeAlertTable } from '../alerts/index.ts';
import { breakTable } from '../breaks/index.ts';
import { characterLinkTable, linkCharacter } from '../characterLinks/index.ts';
import { defineCommand, type CommandContext } from '../commands/index.ts';
import { UserFacingError } from '../errors/index.ts';
import { messageTable } from '../messages/index.ts';
import { createSessionCode } from '../pairing/index.ts';
import { characterTable } from '../party/index.ts';
import { DEVICE_TOPICS, pairedDeviceTable, tableSessionTable } from '../tableSession/index.ts';

export interface Reattachment {
  /** The device that has joined again under a new identity. */
  newDeviceId: string;
  previousDeviceId: string;
}

async function copyCharacterLinks(
  context: CommandContext,
  { newDeviceId, previousDeviceId }: Reattachment,
): Promise<void> {
  const links = await context.transaction
    .select({ characterId: characterTable.id, campaignId: characterTable.campaignId })
    .from(characterLinkTable)
    .innerJoin(characterTable, eq(characterTable.id, characterLinkTable.characterId))
    .where(eq(characterLinkTable.deviceId, newDeviceId));
  for (const link of links) {
    await linkCharacter.execute(context, { ...link, deviceId: previousDeviceId });
  }
}

/** Gives the previous row, with its name, thread and character, to the new device's token. */
export const reattachDevice = defineCommand({
  topics: DEVICE_TOPICS,
  isAllowedWhenLocked: true,
  async execute(context, { newDeviceId, previousDeviceId }: Reattachment): Promise<void> {
    const { transaction } = context;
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
    await copyCharacterLinks(context, { newDeviceId, previousDeviceId });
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
