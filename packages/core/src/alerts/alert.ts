import { z } from 'zod';
import { createIntegerSchema, createTextSchema, MAX_NAME_LENGTH } from '../validation/index.ts';

export const ALERT_LEVELS = ['info', 'warning', 'danger'] as const;
export type AlertLevel = (typeof ALERT_LEVELS)[number];

export const MAX_ALERT_LENGTH = 200;
export const MAX_DISMISS_SECONDS = 120;

export const alertContentSchema = z.object({
  level: z.enum(ALERT_LEVELS),
  /** Empty if nobody speaks. */
  speaker: createTextSchema(MAX_NAME_LENGTH),
  // Line breaks are collapsed, so that the text always fits on the display.
  text: createTextSchema(MAX_ALERT_LENGTH)
    .min(1, 'Enter what the players should read')
    .overwrite((text) => text.replace(/\s+/g, ' ')),
  /** 0 leaves the alert until the GM dismisses it. */
  dismissSeconds: createIntegerSchema(0, MAX_DISMISS_SECONDS),
});
export type AlertContent = z.infer<typeof alertContentSchema>;

export interface AlertPreset extends AlertContent {
  id: string;
  createdAt: number;
}

export interface ActiveAlert extends AlertContent {
  id: string;
  pushedAt: number;
}

/** Returns the time at which `alert` disappears, or null if it has no timer. */
export function getAlertEndTime({ pushedAt, dismissSeconds }: ActiveAlert): number | null {
  return dismissSeconds === 0 ? null : pushedAt + dismissSeconds * 1000;
}
