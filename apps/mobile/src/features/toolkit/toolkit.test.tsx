import { saveJournalEntry } from '@tableside/core/journal';
import { addLoot, createLootDrafts } from '@tableside/core/loot';
import { addNpc } from '@tableside/core/npcs';
import { parseTableText, saveCustomTable } from '@tableside/core/toolkit';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import {
  fillField,
  pressControl,
  pressHardwareBack,
  renderApp,
  restartApp,
  rotateDevice,
  SMALL_TABLET_WINDOW,
  TABLET_WINDOW,
} from '../../testing/index.ts';

const SEARCH_LABEL = 'Search rules, monsters, spells, notes';

async function seedData(core, { id: campaignId, cover: art }) {
  const content = parseTableText('1-3 <b>Rain</b>\n4 Sun').table;
  const drafts = createLootDrafts({ source: 'table', items: [{ name: 'Zircon ring', qty: 1 }] });
  const draft = { name: 'Hob Quill', role: 'Ferryman', notes: 'Stole the zircon', art };
  await core.runCommand(saveCustomTable, { campaignId, name: 'Skies', content });
  const body = '<p>They pawned a zircon.</p>';
  await core.runCommand(saveJournalEntry, { id: 'entry', campaignId, title: 'Session one', body });
  await core.runCommand(addLoot, { campaignId, drafts });
  await core.runCommand(addNpc, { campaignId, draft });
}

const renderToolkit = (options = {}) => renderApp({ initialTab: 'Toolkit', seedData, ...options });
const findButton = (name) => screen.findByRole('button', { name });

async function openCustomTable() {
  await pressControl('Tables', 'tab');
  await pressControl('Skies');
}

async function waitForHandout(client) {
  await waitFor(() => expect(client.getView().handout).toBeTruthy());
  return client.getView().handout;
}

test('one tap sends a pinned panel to the display', async () => {
  const display = await (await renderToolkit()).joinTable();

  await pressControl('Send Cover to display');

  expect((await waitForHandout(display)).title).toBe('Cover');
});

test('a touch outside the handout banner dismisses it', async () => {
  await renderToolkit();
  await pressControl('Send Cover to display');
  await findButton('Close handout');

  // userEvent has no capture phase.
  for (let view = await findButton('Cover'); view; view = view.parent) {
    await act(() => view.props.onStartShouldSetResponderCapture?.({ nativeEvent: {} }));
  }

  expect(screen.queryByRole('button', { name: 'Close handout' })).toBeNull();
});

test('Take back in the preview revokes the shown handout', async () => {
  const player = await (await renderToolkit()).joinTable({ kind: 'player', displayName: 'Mara' });
  await pressControl('Send Cover to display');
  await waitForHandout(player);
  await pressControl(/^What players see/);

  await pressControl('Take back');

  await waitFor(() => expect(player.getView().handout).toBeNull());
});

test('a sent NPC omits its secret', async () => {
  const display = await (await renderToolkit()).joinTable();

  await pressControl('Send a result of NPC generator to display');

  const { html } = await waitForHandout(display);
  expect(html.match(/\w+(?=:<)/g)).toEqual(['Ancestry', 'Role', 'Look', 'Voice']);
});

test('a chosen table row is sent alone, as text', async () => {
  const display = await (await renderToolkit()).joinTable();
  await openCustomTable();
  await pressControl('1–3: <b>Rain</b>');

  await pressControl('Send to display');

  expect((await waitForHandout(display)).html).toBe('<p>&lt;b&gt;Rain&lt;/b&gt;</p>');
});

test('a row that has not been sent is not reported as shown', async () => {
  await renderToolkit();
  await openCustomTable();
  await pressControl('1–3: <b>Rain</b>');
  await pressControl('Send to display');
  await findButton('Close handout');

  await pressControl('4: Sun');

  await waitFor(() => expect(screen.queryByText(/^Shows when a display connects/)).toBeNull());
});

test('rolling a table selects a row', async () => {
  await renderToolkit();
  await openCustomTable();

  await pressControl('Roll d4');

  expect(await screen.findByRole('button', { name: /Rain|Sun/, selected: true })).toBeOnTheScreen();
});

test.each([
  ['in the text', 'Roll Fireball 8d6'],
  ['on their chip', '8d6'],
])('the dice of a spell roll on a tap %s', async (_description, controlName) => {
  await renderToolkit();
  await fillField(SEARCH_LABEL, 'firebal');
  await pressControl(/^Fireball/);

  await pressControl(controlName);

  expect(await findButton('Show players')).toBeOnTheScreen();
});

test('a condition named in a panel opens its rules', async () => {
  await renderToolkit();
  await pressControl('Conditions');

  await pressControl('Exhaustion', 'link');

  expect(await screen.findByText('Level 2: speed is halved.')).toBeOnTheScreen();
});

test('spell filters combine', async () => {
  await renderToolkit();
  await pressControl('Spells', 'tab');
  await pressControl('Level');
  await pressControl('9th', 'checkbox');
  await pressControl('Show 15 spells');
  await pressControl('Class');

  await pressControl('Cleric', 'checkbox');

  expect(await findButton('Show 4 spells')).toBeOnTheScreen();
});

test.each([
  ['a monster', 'owlbaer', /^Owlbear/],
  ['an NPC by its notes', 'zircon', /^Hob Quill/],
  ['a journal entry by its text', 'zircon', /^Session one/],
  ['loot', 'zircon', /^Zircon ring/],
])('the search finds %s', async (_description, query, expected) => {
  await renderToolkit();

  await fillField(SEARCH_LABEL, query);

  expect(await findButton(expected)).toBeOnTheScreen();
});

test('leaving a search returns to the pins', async () => {
  await renderToolkit();
  await fillField(SEARCH_LABEL, 'zircon');

  await (Platform.OS === 'android' ? pressHardwareBack() : pressControl('Clear search'));

  expect(await findButton('Cover')).toBeOnTheScreen();
});

test.each(['Bestiary', 'Encounters'])('the %s card opens its screen', async (name) => {
  await renderToolkit();

  await pressControl(name);

  expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
});

test('a pin survives a restart', async () => {
  const { services } = await renderToolkit();
  await openCustomTable();
  await pressControl('Pin');
  await findButton('Unpin');

  await restartApp(services);
  await pressControl('Toolkit', 'tab');

  expect(await findButton('Skies')).toBeOnTheScreen();
});

test('a default pin can be removed', async () => {
  await renderToolkit({ window: TABLET_WINDOW });
  await pressControl('Cover');

  await pressControl('Unpin');

  await waitFor(() => expect(screen.queryByRole('button', { name: 'Cover' })).toBeNull());
});

test('pasted lines become a table', async () => {
  await renderToolkit();
  await pressControl('Tables', 'tab');
  await pressControl('New table');
  await fillField('Name', 'Moods');
  await fillField('Results', '2-6 Sour\r\n7-12 Merry');

  await pressControl('Save table');

  expect(await findButton('Roll 2d6')).toBeOnTheScreen();
});

test('a gap in an edited table names its line', async () => {
  await renderToolkit();
  await openCustomTable();
  await pressControl('Edit table');
  await fillField('Results', '1-2. Rain\n4. Sun');

  await pressControl('Save table');

  expect(await screen.findByText(/Line 2 starts at 4, but 3 comes next/)).toBeOnTheScreen();
});

test('an edited table shows its new rows', async () => {
  await renderToolkit();
  await openCustomTable();
  await pressControl('Edit table');
  await fillField('Results', 'Hail\nFog');

  await pressControl('Save table');

  expect(await findButton('2: Fog')).toBeOnTheScreen();
});

test('a rotation keeps the text of an open table form', async () => {
  await renderToolkit({ window: SMALL_TABLET_WINDOW });
  await openCustomTable();
  await pressControl('Edit table');
  await fillField('Name', 'Storms');

  await rotateDevice();

  expect(screen.getByDisplayValue('Storms')).toBeOnTheScreen();
});

test('Undo restores a deleted table', async () => {
  await renderToolkit();
  await openCustomTable();
  await pressControl('Delete table');

  await pressControl('Undo');

  expect(await findButton('Skies')).toBeOnTheScreen();
});

test('New table opens the unlock sheet after the trial', async () => {
  await renderToolkit({ trialDay: 8 });
  await pressControl('Tables', 'tab');

  await pressControl('New table');

  expect(await screen.findByRole('heading', { name: 'Unlock Tableside' })).toBeOnTheScreen();
});

test('a generated result is still there when its generator is opened again', async () => {
  await renderToolkit();
  await pressControl('NPC generator');
  await pressControl(/^Reroll Name/);
  const label = (await findButton(/^Reroll Name/)).props.accessibilityLabel;
  await pressControl('Back');

  await pressControl('NPC generator');

  expect(await screen.findByText(label.replace('Reroll Name: ', ''))).toBeOnTheScreen();
});

test('an added result cannot be added again after its generator is reopened', async () => {
  await renderToolkit();
  await pressControl('NPC generator');
  await pressControl('Add to NPCs');
  await pressControl('Back');

  await pressControl('NPC generator');

  expect(await findButton('Added to NPCs')).toBeDisabled();
});

test('a generated pirate joins the party', async () => {
  await renderToolkit({ system: 'pirateborg' });
  await pressControl('Pirate generator');
  await pressControl('Zealot', 'radio');

  await pressControl('Add to party');
  await findButton('Added to party');
  await pressControl('Back');
  await pressControl('Campaign', 'tab');
  await pressControl(/^Party/, 'tab');

  expect(await screen.findByText(/Zealot/)).toBeOnTheScreen();
});
