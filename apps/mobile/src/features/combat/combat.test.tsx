import { addTestNpc } from '@tableside/test';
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
    .getAllByLabelText(/^Damage or heal/)
    .map(({ props }) => /heal (.+),/.exec(props.accessibilityLabel)[1]);
}

async function giveGoblinAlias(name) {
  await pressControls(/^Goblin,/, 'Give an alias');
  await fillField('Name that players see', name);
  await pressControl('Save');
  await screen.findByRole('button', { name: `Alias: ${name}` });
}

describe('tap budgets', () => {
  test('one tap starts the next turn', async () => {
    await renderFight([GOBLIN], { characterHp: 10 });
    await pressControl('Start fight');

    await pressControl('Next: Borin');

    expect(
      await screen.findByRole('button', { name: /^Borin,/, selected: true }),
    ).toBeOnTheScreen();
  });

  test('one tap rolls the active monster’s attack with its damage', async () => {
    await renderFight([GOBLIN]);
    await pressControl('Start fight');

    await pressControl('Scimitar +4');

    expect(await screen.findByLabelText(/Scimitar: \d+ to hit, \d+ slashing/)).toBeOnTheScreen();
  });

  test('four taps deal 12 damage', async () => {
    await renderFight(['dnd5e:ogre']);

    await pressControls(/^Damage or heal Ogre/, '1', '2', 'Damage');

    expect(await screen.findByLabelText(/47 of 59 HP/)).toBeOnTheScreen();
  });

  test('four taps add six goblins with initiative', async () => {
    await renderFight([]);

    await pressControl('Add combatants');
    await fillField('Search monsters', 'goblin');
    await pressControls(/^Goblin/, ['6', 'radio'], 'Add to combat');

    expect(await screen.findAllByLabelText(/^Goblin \d, initiative \d+/)).toHaveLength(6);
  });

  test('eleven taps deal 27 damage to five targets, two of whom saved', async () => {
    await renderFight(Array(5).fill('dnd5e:ogre'));
    const checkboxes = ['1', '2', '3', '4', '5', '1 saved', '2 saved'].map((label) => [
      `Ogre ${label}`,
      'checkbox',
    ]);

    await pressControls('Select targets', ...checkboxes, '2', '7', 'Damage');

    expect(await screen.findAllByLabelText(/Ogre [12], 46 of|Ogre [345], 32 of/)).toHaveLength(5);
  });
});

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
  await pressControls('Fight options', /^End fight/, 'Roll loot', /0–4/, /^Add \d items?$/);

  await pressControls('Done', ['Campaign', 'tab'], ['Loot', 'tab']);

  expect((await screen.findAllByText(/^\w+ pieces/))[0]).toBeOnTheScreen();
});

test('a combatant can be added by name', async () => {
  await renderFight([]);

  await pressControls('Add combatants', ['By name', 'tab']);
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

test('Move up reorders the rows without a drag', async () => {
  await renderFight([GOBLIN], { characterHp: 10 });

  await pressControls(/^Borin,/, 'Move up', 'Close');

  await waitFor(() => expect(listRowNames()).toEqual(['Borin', 'Goblin']));
});

test('a row shows how many rounds a condition has left', async () => {
  await renderFight([GOBLIN]);

  await pressControls(/^Goblin,/, 'Add condition', ['Poisoned', 'radio'], ['Rounds', 'radio']);
  await pressControls('Increase rounds', 'Add Poisoned');
  await screen.findByRole('button', { name: 'Remove Poisoned' });
  await pressControl('Close');

  expect(await screen.findByText('Poisoned · 2')).toBeOnTheScreen();
});

test('the GM can override a vulnerability', async () => {
  await renderFight(['dnd5e:skeleton']);
  await pressControls(/^Damage or heal/, '4', 'Damage type: none', ['Bludgeoning', 'radio']);
  await screen.findByText('13 → 5');

  await pressControls('Defence of Skeleton: vulnerable', 'Damage');

  expect(await screen.findByLabelText(/9 of 13 HP/)).toBeOnTheScreen();
});

describe('two damage types', () => {
  const DRAGON = 'dnd5e:adult-red-dragon';

  async function enterSlashingPlusFire() {
    await renderFight([DRAGON]);
    await pressControls(/^Damage or heal/, '9', 'Damage type: none', ['Slashing', 'radio']);
    await pressControls('Add another damage type', ['Fire', 'radio'], '7');
  }

  test('an immunity applies only to its own part', async () => {
    await enterSlashingPlusFire();

    await pressControl('Damage');

    expect(await screen.findByLabelText(/247 of 256 HP/)).toBeOnTheScreen();
  });

  test.each([
    [['Double'], '256 → 238'],
    [['Delete digit', 'Delete digit', '1'], '256 → 165'],
  ])('the keys %j change the result of 9 slashing + 7 fire to %s', async (keys, expected) => {
    await enterSlashingPlusFire();

    await pressControls(...keys);

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  test('a rolled attack is entered with the type of each part', async () => {
    await renderFight([DRAGON]);

    await pressControls('Start fight', 'Bite +14', /^Damage or heal/, /^Bite \d+$/);

    expect(await screen.findByText(/^\d+ piercing \+ \d+ fire$/)).toBeOnTheScreen();
  });
});

test('the dice history lists the area save of each target', async () => {
  await renderFight([GOBLIN, GOBLIN, GOBLIN]);
  await pressControls('Select targets', ['Goblin 1', 'checkbox']);

  await pressControls('Saving throw', 'Roll for the monsters', ['Goblin 3', 'checkbox']);
  await pressControls('Close', 'Dice', 'History');

  const rows = await screen.findAllByText(/^Goblin \d · 1d20/);
  expect(rows.map(({ props }) => props.children.split(' · ')[0])).toEqual(['Goblin 3', 'Goblin 1']);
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

test('a fight survives a restart', async () => {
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
  await screen.findByLabelText(/0 of 7 HP/);
  await pressControls('Fight options', /^End fight/);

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
