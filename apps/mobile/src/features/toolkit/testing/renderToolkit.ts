import { saveJournalEntry } from '@tableside/core/journal';
import { addLoot, createLootDrafts } from '@tableside/core/loot';
import { addNpc } from '@tableside/core/npcs';
import { parseTableText, saveCustomTable } from '@tableside/core/toolkit';
import { screen } from '@testing-library/react-native';
import { fillField, pressControl, renderApp } from '../../../testing/index.ts';

async function seedData(core, { id: campaignId, cover: art }) {
  const content = parseTableText('1-3 <b>Rain</b>\n4 Sun').table;
  const drafts = createLootDrafts({ source: 'table', items: [{ name: 'Zircon ring', qty: 1 }] });
  const draft = { name: 'Hob Quill', role: 'Ferryman', notes: 'Stole the zircon', art };
  const body = '<p>They pawned a zircon.</p>';
  await core.runCommand(saveCustomTable, { campaignId, name: 'Skies', content });
  await core.runCommand(saveJournalEntry, { id: 'entry', campaignId, title: 'Session one', body });
  await core.runCommand(addLoot, { campaignId, drafts });
  await core.runCommand(addNpc, { campaignId, draft });
}

/** Opens Toolkit in a campaign with the table "Skies" and three records that mention "zircon". */
export function renderToolkit(options = {}) {
  return renderApp({ initialTab: 'Toolkit', seedData, ...options });
}

export function findButton(name: string | RegExp) {
  return screen.findByRole('button', { name });
}

export function searchToolkit(query: string) {
  return fillField('Search rules, monsters, spells, notes', query);
}

export async function openCustomTable() {
  await pressControl('Tables', 'tab');
  await pressControl('Skies');
}
