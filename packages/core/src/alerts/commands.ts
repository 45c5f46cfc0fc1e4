import { eq } from 'drizzle-orm';
import { defineCommand } from '../commands/index.ts';
import { createId } from '../random/index.ts';
import { alertContentSchema, type AlertContent, type AlertPreset } from './alert.ts';
import { activeAlertTable, alertPresetTable } from './tables.ts';

/** Replaces the active alert. Its timer starts now, whether or not Blank is on. */
export const pushAlert = defineCommand({
  topics: ['alerts'],
  async execute({ transaction, now, random }, content: AlertContent): Promise<void> {
    await transaction.delete(activeAlertTable);
    await transaction
      .insert(activeAlertTable)
      .values({ ...alertContentSchema.parse(content), id: createId(random), pushedAt: now });
  },
});

export const dismissAlert = defineCommand({
  topics: ['alerts'],
  isAllowedWhenLocked: true,
  async execute({ transaction }, alertId: string): Promise<void> {
    await transaction.delete(activeAlertTable).where(eq(activeAlertTable.id, alertId));
  },
});

export const addAlertPreset = defineCommand({
  topics: ['alerts'],
  async execute({ transaction, now, random }, content: AlertContent): Promise<void> {
    await transaction
      .insert(alertPresetTable)
      .values({ ...alertContentSchema.parse(content), id: createId(random), createdAt: now });
  },
});

export const updateAlertPreset = defineCommand({
  topics: ['alerts'],
  async execute({ transaction }, preset: AlertPreset): Promise<void> {
    await transaction
      .update(alertPresetTable)
      .set(alertContentSchema.parse(preset))
      .where(eq(alertPresetTable.id, preset.id));
  },
});

export const deleteAlertPreset = defineCommand({
  topics: ['alerts'],
  isAllowedWhenLocked: true,
  async execute({ transaction }, presetId: string): Promise<void> {
    await transaction.delete(alertPresetTable).where(eq(alertPresetTable.id, presetId));
  },
});

/** Undoes `deleteAlertPreset`. The preset keeps its position. */
export const restoreAlertPreset = defineCommand({
  topics: ['alerts'],
  isAllowedWhenLocked: true,
  async execute({ transaction }, preset: AlertPreset): Promise<void> {
    await transaction.insert(alertPresetTable).values(preset);
  },
});
