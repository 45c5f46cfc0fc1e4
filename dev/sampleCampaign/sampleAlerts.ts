import { addAlertPreset, listAlertPresets, type AlertContent } from '@tableside/core/alerts';
import type { AppCore } from '@tableside/core/appCore';
import type { GameSystemId } from '@tableside/core/gameSystems';

const PRESETS: Record<GameSystemId, AlertContent[]> = {
  dnd5e: [
    {
      level: 'info',
      speaker: '',
      text: 'An hour passes. Your torches gutter.',
      dismissSeconds: 10,
    },
    {
      level: 'warning',
      speaker: 'A voice from the pool',
      text: 'Turn back while the water is still.',
      dismissSeconds: 10,
    },
    { level: 'danger', speaker: '', text: 'Roll for initiative!', dismissSeconds: 0 },
  ],
  pirateborg: [
    {
      level: 'info',
      speaker: 'The crow’s nest',
      text: 'Land, two points to starboard!',
      dismissSeconds: 10,
    },
    {
      level: 'warning',
      speaker: 'The bosun',
      text: 'Something is ringing beneath the keel.',
      dismissSeconds: 10,
    },
    { level: 'danger', speaker: '', text: 'Repel boarders!', dismissSeconds: 0 },
  ],
};

/** Presets belong to no campaign, so one that an earlier sample added is skipped. */
export async function addSampleAlerts(core: AppCore, system: GameSystemId): Promise<void> {
  const storedTexts = (await listAlertPresets(core.reader)).map(({ text }) => text);
  for (const preset of PRESETS[system]) {
    if (!storedTexts.includes(preset.text)) await core.runCommand(addAlertPreset, preset);
  }
}
