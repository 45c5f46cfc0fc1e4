import {
  addCombatants,
  applyDamage,
  createCharacterTemplate,
  getCombatRevision,
} from '@tableside/core/combat';
import { addTestCharacter } from '@tableside/test';
import { screen } from '@testing-library/react-native';
import { fillField, pressControl, renderApp } from '../../testing/index.ts';

const seedData = (core, campaign) => addTestCharacter(core, campaign, 'Borin');

async function renderParty(options) {
  const app = await renderApp(options);
  await pressControl('Party', 'tab');
  return app;
}

async function setCurrentHp(hp) {
  await pressControl(/Borin/);
  await fillField('Current HP', hp);
  await pressControl('Save');
  await screen.findByRole('button', { name: new RegExp(`${hp} ?/ 10`) });
}

test('an added character appears in the party', async () => {
  await renderParty();

  await pressControl('Add character');
  await fillField('Name', 'Mara Vell');
  await fillField('Class', 'Rogue');
  await fillField('Level', '3');
  await pressControl('Add to party');

  expect(await screen.findByText('Level 3 Rogue')).toBeOnTheScreen();
});

test('a level above 20 shows the valid range', async () => {
  await renderParty();

  await pressControl('Add character');
  await fillField('Level', '21');
  await pressControl('Add to party');

  expect(await screen.findByText('Enter a whole number from 1 to 20')).toBeOnTheScreen();
});

test('the Pirate Borg form has no AC field', async () => {
  await renderParty({ system: 'pirateborg' });

  await pressControl('Add character');
  await screen.findByLabelText('Devil’s Luck');

  expect(screen.queryByLabelText('AC')).toBeNull();
});

test('Undo restores a deleted character', async () => {
  await renderParty({ seedData });
  await pressControl(/Borin/);
  await pressControl('Delete character');

  await pressControl('Undo');

  expect(await screen.findByRole('button', { name: /Borin/ })).toBeOnTheScreen();
});

test.each([
  ['an empty', undefined],
  ['a filled', seedData],
])(
  'Add character in %s party opens the unlock sheet after the trial',
  async (_state, seedParty) => {
    await renderParty({ seedData: seedParty, trialDay: 8 });

    await pressControl('Add character');

    expect(await screen.findByRole('heading', { name: 'Unlock Tableside' })).toBeOnTheScreen();
  },
);

test('after the trial, the character form says that it is locked', async () => {
  await renderParty({ seedData, trialDay: 8 });

  await pressControl(/Borin/);
  await screen.findByRole('heading', { name: 'Edit character' });

  expect(screen.getByText(/^Your trial has ended/)).toBeOnTheScreen();
});

test('a condition from the form appears on the card', async () => {
  await renderParty({ seedData });
  await pressControl(/Borin/);

  await pressControl('Poisoned', 'checkbox');
  await pressControl('Save');

  expect(await screen.findByRole('button', { name: /Borin.*Poisoned/ })).toBeOnTheScreen();
});

test('a short rest heals the entered amount', async () => {
  await renderParty({ seedData });
  await setCurrentHp('3');

  await pressControl('Short rest');
  await fillField('Borin heals', '4');
  await pressControl('Finish rest');

  expect(await screen.findByRole('button', { name: /7 ?\/ 10/ })).toBeOnTheScreen();
});

test('a rest has no healing field for a character at full HP', async () => {
  await renderParty({ seedData });

  await pressControl('Short rest');
  await screen.findByText('10 / 10 HP');

  expect(screen.queryByLabelText('Borin heals')).toBeNull();
});

test('a rest during a fight starts from the HP in the fight', async () => {
  await renderParty({
    async seedData(core, campaign) {
      const campaignId = campaign.id;
      const templates = [createCharacterTemplate(await seedData(core, campaign))];
      await core.runCommand(addCombatants, { campaignId, templates });
      const [{ id }] = (await getCombatRevision(core.reader, campaignId)).combat.combatants;
      await core.runCommand(applyDamage, { campaignId, combatantIds: [id], amount: 8 });
    },
  });
  await screen.findByText('In combat');

  await pressControl('Long rest');
  await pressControl('End and rest');

  expect(await screen.findByText('2 → 10 / 10 HP')).toBeOnTheScreen();
});

test('a generated pirate joins in one tap', async () => {
  await renderParty({ system: 'pirateborg' });

  await pressControl('Roll a pirate');

  expect(await screen.findByText('Pirate Borg · 1 character')).toBeOnTheScreen();
});
