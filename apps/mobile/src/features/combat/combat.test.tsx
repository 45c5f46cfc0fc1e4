import { addTestCharacter, addTestMonsters } from '@tableside/test';
import { screen, waitFor } from '@testing-library/react-native';
import { fillField, pressControl, renderApp, restartApp } from '../../testing/index.ts';

function renderFight(monsterIds = ['dnd5e:goblin'], options = {}) {
  return renderApp({
    initialTab: 'Combat',
    seedData: (core, campaign) => addTestMonsters(core, campaign, monsterIds),
    ...options,
  });
}

async function dealDamage(digit) {
  await pressControl(/^Damage or heal Goblin/);
  await pressControl(digit);
  await pressControl('Damage');
}

test('acceptance 4: a revealed goblin reaches players with a health band in place of HP', async () => {
  const display = await (await renderFight()).joinTable();

  await pressControl(/^Goblin, initiative/);
  await pressControl('Reveal to players', 'switch');

  await waitFor(() =>
    expect(display.getView().combat.rows).toMatchObject([
      { name: 'Goblin', healthBand: 'healthy' },
    ]),
  );
  expect(display.receivedData.join()).not.toMatch(/"(hp|maxHp)"/);
});

test('a monster from the bestiary joins the fight with its own HP', async () => {
  await renderApp({ initialTab: 'Combat' });

  await pressControl('Add combatants');
  await fillField('Search monsters', 'owlbaer');
  await pressControl(/^Owlbear/);
  await pressControl('Add to combat');

  expect(await screen.findByLabelText('Damage or heal Owlbear, 59 of 59 HP')).toBeOnTheScreen();
});

test('Reveal party leaves the monsters hidden', async () => {
  const app = await renderApp({
    initialTab: 'Combat',
    async seedData(core, campaign) {
      await addTestCharacter(core, campaign, 'Borin');
      await addTestMonsters(core, campaign, ['dnd5e:goblin']);
    },
  });
  const display = await app.joinTable();
  await pressControl('Add combatants');
  await pressControl('Party', 'tab');
  await pressControl('Add whole party');

  await pressControl('Reveal party');

  await waitFor(() => expect(display.getView().combat.rows).toMatchObject([{ name: 'Borin' }]));
});

test('Next moves the glow to the second row', async () => {
  await renderFight(['dnd5e:goblin', 'dnd5e:ogre']);
  await pressControl('Start fight');

  await pressControl(/^Next: /);

  await waitFor(() =>
    expect(screen.getAllByRole('button', { name: /initiative/ })[1]).toBeSelected(),
  );
});

test('Undo reverts damage', async () => {
  await renderFight();
  await dealDamage('4');
  await screen.findByLabelText(/3 of 7 HP/);

  await pressControl('Undo');

  expect(await screen.findByLabelText(/7 of 7 HP/)).toBeOnTheScreen();
});

test('a fight survives a restart', async () => {
  const { services } = await renderFight();
  await dealDamage('4');
  await screen.findByLabelText(/3 of 7 HP/);

  await restartApp(services);
  await pressControl('Combat', 'tab');

  expect(await screen.findByLabelText(/3 of 7 HP/)).toBeOnTheScreen();
});

test('a running fight accepts damage after the trial expires', async () => {
  await renderFight(['dnd5e:goblin'], { trialDay: 8 });

  await dealDamage('4');

  expect(await screen.findByLabelText(/3 of 7 HP/)).toBeOnTheScreen();
});
