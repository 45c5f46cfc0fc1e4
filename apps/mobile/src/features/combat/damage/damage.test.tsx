import { act, screen, userEvent } from '@testing-library/react-native';
import { createTestServices, pressControl } from '../../../testing/index.ts';
import { pressControls, renderFight } from '../testing/renderFight.ts';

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
  await renderFight(Array(3).fill('dnd5e:goblin'));
  await pressControls('Select targets', ['Goblin 1', 'checkbox']);

  await pressControls('Saving throw', 'Roll for the monsters', ['Goblin 3', 'checkbox']);
  await pressControls('Close', 'Dice', 'History');

  const rows = await screen.findAllByText(/^Goblin \d · 1d20/);
  expect(rows.map(({ props }) => props.children.split(' · ')[0])).toEqual(['Goblin 3', 'Goblin 1']);
});

describe('a computer’s keyboard', () => {
  /** Opens the damage sheet of Borin, who has 4 HP, then presses each of `shortcuts`. */
  async function pressKeys(...shortcuts) {
    let shortcutHandlers;
    const desktopInput = {
      subscribeToEscape: () => () => {},
      subscribe(_viewId, handlers) {
        shortcutHandlers = handlers;
        return () => {};
      },
    };
    await renderFight([], { characterHp: 4, services: { ...createTestServices(), desktopInput } });
    await pressControls(/^Damage or heal/, '0');
    for (const shortcut of shortcuts) await act(() => shortcutHandlers.onShortcut(shortcut));
  }

  test('the keys edit the amount', async () => {
    await pressKeys('9', 'backspace', '3');

    expect(await screen.findByText('4 → 1')).toBeOnTheScreen();
  });

  test('Shift+Enter heals', async () => {
    await pressKeys('3', 'shift+enter');

    expect(await screen.findByLabelText(/Borin, 7 of/)).toBeOnTheScreen();
  });

  test('Enter is ignored until there is an amount', async () => {
    await pressKeys('enter');

    await pressControls('3', 'Damage');

    expect(await screen.findByLabelText(/Borin, 1 of/)).toBeOnTheScreen();
  });
});

test('the label of a row includes its temporary HP', async () => {
  await renderFight(['dnd5e:ogre']);

  await pressControls(/^Damage or heal/, '5', 'Temporary HP');

  expect(await screen.findByLabelText(/^Ogre, .*5 temp HP/)).toBeOnTheScreen();
});

test('a slow press that starts no drag opens the keypad', async () => {
  await renderFight(['dnd5e:ogre']);

  await userEvent.longPress(await screen.findByRole('button', { name: /^Damage or heal/ }));

  expect(await screen.findByRole('button', { name: 'Delete digit' })).toBeOnTheScreen();
});
