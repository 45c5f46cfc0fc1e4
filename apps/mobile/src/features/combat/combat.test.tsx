import { addTestCharacter, addTestMonsters, addTestNpc } from '@tableside/test';
import { screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import {
  fillField,
  pressControl,
  renderApp,
  restartApp,
  rotateDevice,
  TABLET_WINDOW,
} from '../../testing/index.ts';
import { pressControls, renderFight } from './testing/renderFight.ts';

const GOBLIN = 'dnd5e:goblin';
const PIRATE_BORG = { system: 'pirateborg' };

function listRowNames() {
  return screen
    .queryAllByLabelText(/^Damage or heal/)
    .map(({ props }) => /heal (.+),/.exec(props.accessibilityLabel)[1]);
}

async function giveGoblinAlias(name) {
  await pressControls(/^Goblin,/, 'Give an alias');
  await fillField('Name that players see', name);
  await pressControl('Save');
  await screen.findByRole('button', { name: `Alias: ${name}` });
}

test('acceptance 4: a revealed goblin reaches players with a health band in place of HP', async () => {
  const display = await (await renderFight([GOBLIN])).joinTable();

  await pressControls(/^Goblin, initiative/, ['Reveal to players', 'switch']);

  await waitFor(() =>
    expect(display.getView().combat.rows).toMatchObject([
      { name: 'Goblin', healthBand: 'healthy' },
    ]),
  );
  expect(display.receivedData.join()).not.toMatch(/"(hp|maxHp)"/);
});

test('acceptance 6: a third failed death save marks a character dead', async () => {
  await renderFight([], { characterHp: 0 });
  await pressControls(/^Borin,/, ['Failure 2', 'checkbox']);

  await pressControl('Failure');

  expect(await screen.findByText('Borin is dead.')).toBeOnTheScreen();
});

test('Reveal party leaves the monsters hidden', async () => {
  const display = await (await renderFight([GOBLIN], { characterHp: 10 })).joinTable();

  await pressControl('Reveal party');

  await waitFor(() => expect(display.getView().combat.rows).toMatchObject([{ name: 'Borin' }]));
});

test('players see the alias of a revealed monster', async () => {
  const display = await (await renderFight([GOBLIN])).joinTable();

  await giveGoblinAlias('Innkeeper');
  await pressControl('Reveal to players', 'switch');

  await waitFor(() => expect(display.getView().combat.rows).toMatchObject([{ name: 'Innkeeper' }]));
});

test('Show art sends the alias of a monster that has one', async () => {
  const display = await (await renderFight([GOBLIN])).joinTable();
  await giveGoblinAlias('Innkeeper');

  await pressControls('Statblock', 'Show art');

  await waitFor(() => expect(display.getView().handout).toMatchObject({ title: 'Innkeeper' }));
});

test('the statblock has a full-size chip for a roll in its text', async () => {
  await renderFight([GOBLIN]);

  await pressControls(/^Goblin,/, 'Statblock', 'Stealth check +6');

  expect(await screen.findByLabelText(/^Stealth check: \d+/)).toBeOnTheScreen();
});

test('Show players sends a quick roll without the name of its hidden monster', async () => {
  const display = await (await renderFight([GOBLIN])).joinTable();

  await pressControls('Start fight', 'Scimitar +4', 'Show players');

  await waitFor(() => expect(display.getView().roll).toMatchObject({ label: 'Scimitar' }));
  expect(display.receivedData.join()).not.toMatch(/goblin/i);
});

test('an NPC can be added with a borrowed statblock', async () => {
  await renderApp({
    initialTab: 'Combat',
    seedData: (core, campaign) => addTestNpc(core, campaign),
  });

  await pressControls('Add combatants', ['NPC', 'tab'], /^Garrick/, /^Borrow a statblock/);
  await fillField('Search monsters', 'goblin');
  await pressControl(/^Goblin/);
  await screen.findByText('Fights as Goblin');
  await pressControl('Add to combat');

  expect(await screen.findByLabelText(/Garrick, 7 of 7 HP/)).toBeOnTheScreen();
});

test('loot that is rolled from the summary is added to the campaign', async () => {
  await renderFight([GOBLIN]);
  await pressControls(
    'Fight options',
    /^End fight/,
    'Roll loot',
    /0–4.*Suits this fight/,
    /^Add \d items?$/,
  );

  await pressControls('Done', ['Campaign', 'tab'], ['Loot', 'tab']);

  expect((await screen.findAllByText(/^\w+ pieces/))[0]).toBeOnTheScreen();
});

test('a combatant can be added by name', async () => {
  await renderFight([]);

  await pressControls('Add combatants', 'By name');
  await fillField('Name', 'Cart horse');
  await fillField('HP', '19');
  await pressControl('Add to combat');

  expect(await screen.findByLabelText(/Cart horse, 19 of 19 HP/)).toBeOnTheScreen();
});

test('a typed initiative reorders the rows', async () => {
  await renderFight([GOBLIN], { characterHp: 10 });

  await pressControl('Initiative');
  await fillField('Borin', '30');
  await pressControl('Set order');

  await waitFor(() => expect(listRowNames()).toEqual(['Borin', 'Goblin']));
});

test('one field sets the initiative of a whole group', async () => {
  await renderFight([]);
  await pressControls('Add combatants', /^Aboleth/, ['3', 'radio'], 'Add to combat', 'Initiative');

  await fillField('3 × Aboleth', '30');
  await pressControl('Set order');

  expect(await screen.findAllByLabelText(/^Aboleth \d, initiative 30/)).toHaveLength(3);
});

test('one tap adds the party to a fight without characters', async () => {
  await renderFight([], {
    async seedData(core, campaign) {
      await addTestCharacter(core, campaign, 'Borin');
      await addTestMonsters(core, campaign, [GOBLIN]);
    },
  });

  await pressControl('Add the party');

  expect(await screen.findByLabelText(/^Borin, initiative/)).toBeOnTheScreen();
});

test('the label of a monster at 0 HP says that it is defeated', async () => {
  await renderFight([GOBLIN]);

  await pressControls(/^Damage or heal/, '7', 'Damage');

  expect(await screen.findByLabelText(/^Goblin, initiative \d+, defeated/)).toBeOnTheScreen();
});

test('Move up reorders the rows without a drag', async () => {
  await renderFight([GOBLIN], { characterHp: 10 });

  await pressControls(/^Borin,/, 'Move up', 'Close');

  await waitFor(() => expect(listRowNames()).toEqual(['Borin', 'Goblin']));
});

test('a row shows how many rounds a condition has left', async () => {
  await renderFight([GOBLIN]);

  await pressControls(/^Goblin,/, 'Add condition', ['Poisoned', 'radio'], ['Rounds', 'radio']);
  await pressControls('Increase rounds', 'Add Poisoned');

  expect(await screen.findByText('Poisoned · 2')).toBeOnTheScreen();
});

test('a custom condition cannot be added without a name', async () => {
  await renderFight([GOBLIN]);

  await pressControls(/^Goblin,/, 'Add condition', ['Other', 'radio']);

  expect(await screen.findByRole('button', { name: 'Name the condition' })).toBeDisabled();
});

test('a screen reader announces a quick roll', async () => {
  await renderFight([GOBLIN]);

  await pressControls('Start fight', 'Shortbow +4');

  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      expect.stringMatching(/^Shortbow: \d+ to hit/),
    ),
  );
});

test('a dismissed roll leaves no column beside the rows in landscape', async () => {
  await renderFight([GOBLIN]);
  await rotateDevice();
  await pressControls('Start fight', 'Scimitar +4');
  await screen.findByLabelText('Rolls and prompts');

  await pressControl('Dismiss result');

  await waitFor(() => expect(screen.queryByLabelText('Rolls and prompts')).toBeNull());
});

test('Redo repeats damage that was undone', async () => {
  await renderFight([GOBLIN]);
  await pressControls(/^Damage or heal/, '4', 'Damage', 'Undo');
  await screen.findByLabelText(/7 of 7 HP/);

  await pressControl('Redo');

  expect(await screen.findByLabelText(/3 of 7 HP/)).toBeOnTheScreen();
});

test('a fight persists across a restart', async () => {
  const { services } = await renderFight([GOBLIN]);
  await pressControls(/^Damage or heal/, '4', 'Damage');
  await screen.findByLabelText(/3 of 7 HP/);

  await restartApp(services);
  await pressControl('Combat', 'tab');

  expect(await screen.findByLabelText(/3 of 7 HP/)).toBeOnTheScreen();
});

test('a running fight can be finished after the trial expires', async () => {
  await renderFight([GOBLIN], { trialDay: 8 });

  await pressControls(/^Damage or heal/, '7', 'Damage');
  await pressControl('No enemies left: end fight');

  expect(await screen.findByLabelText('XP: 50')).toBeOnTheScreen();
});

test('a wide window shows the statblock beside the list', async () => {
  await renderFight([GOBLIN], { window: TABLET_WINDOW });

  expect(await screen.findByText(/^Small humanoid/)).toBeOnTheScreen();
});

describe('Pirate Borg', () => {
  test.each([
    ['2', ['Flogging Bosun', 'Borin']],
    ['5', ['Borin', 'Flogging Bosun']],
  ])('a side roll of %s gives the order %j', async (face, expected) => {
    await renderFight(['pirateborg:flogging-bosun'], { ...PIRATE_BORG, characterHp: 5 });

    await pressControls('Initiative', [face, 'radio'], 'Set order');

    await waitFor(() => expect(listRowNames()).toEqual(expected));
  });

  test('a hit on a ship shows the hull roll', async () => {
    await renderFight(['pirateborg:borrowed-sloop'], PIRATE_BORG);

    await pressControls(/^Damage or heal/, '6', 'Damage');

    expect(await screen.findByLabelText(/6 damage, [12] hull, [45] taken/)).toBeOnTheScreen();
  });

  test('the Broken prompt takes the face that the player rolled', async () => {
    await renderFight([], { ...PIRATE_BORG, characterHp: 0 });

    await pressControl('2');

    expect(await screen.findByText('Bleeding out')).toBeOnTheScreen();
  });
});
