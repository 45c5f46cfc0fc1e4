import { saveEncounter } from '@tableside/core/encounters';
import { EMPTY_DND5E_CHARACTER } from '@tableside/core/gameSystems';
import { addCharacter } from '@tableside/core/party';
import { addTestMonsters } from '@tableside/test';
import { screen } from '@testing-library/react-native';
import { fillField, pressControl, renderApp } from '../../testing/index.ts';
import { pressControls } from '../combat/testing/renderFight.ts';

const SIX_GOBLINS = [{ monsterId: 'dnd5e:goblin', count: 6 }];

/** Opens the list of a campaign with the encounter "Ambush" and a party of level 3. */
async function renderEncounters({
  entries = SIX_GOBLINS,
  partySize = 4,
  fightMonsterIds = [],
  trialDay = 1,
} = {}) {
  await renderApp({
    initialTab: 'Combat',
    trialDay,
    async seedData(core, campaign) {
      const campaignId = campaign.id;
      for (let number = 1; number <= partySize; number++) {
        const sheet = { ...EMPTY_DND5E_CHARACTER, name: `Hero ${number}`, level: 3 };
        await core.runCommand(addCharacter, {
          campaignId,
          draft: { sheet, art: campaign.cover, source: 'manual' },
        });
      }
      await core.runCommand(saveEncounter, { campaignId, draft: { name: 'Ambush', entries } });
      await addTestMonsters(core, campaign, fightMonsterIds);
    },
  });
  if (fightMonsterIds.length === 0) await pressControl('Encounters');
  else await pressControls('Add combatants', ['Encounter', 'tab']);
}

test('acceptance 5: six goblins are a medium encounter for four level-3 characters', async () => {
  await renderEncounters();

  await pressControls('New encounter', 'Add monsters');
  await fillField('Search monsters', 'goblin');
  await pressControls(/^Goblin/, 'Done', ...Array(5).fill('Increase Goblin'));

  expect(await screen.findByLabelText('Difficulty: Medium, 600 adjusted XP')).toBeOnTheScreen();
});

test('the badge opens the calculation', async () => {
  await renderEncounters();

  await pressControls(/^Ambush/, /^Difficulty/);

  expect(await screen.findByLabelText('Multiplier for 6 monsters: × 2')).toBeOnTheScreen();
});

test('the badge reads Add party while the party is empty', async () => {
  await renderEncounters({ partySize: 0 });

  await pressControl(/^Ambush/);

  expect(await screen.findByRole('button', { name: 'Add party' })).toBeOnTheScreen();
});

test('the badge reads Add crew in Pirate Borg', async () => {
  await renderApp({ system: 'pirateborg', initialTab: 'Combat' });

  await pressControls('Encounters', 'New encounter');

  expect(await screen.findByRole('button', { name: 'Add crew' })).toBeOnTheScreen();
});

test('Run leaves an absent character out of the fight', async () => {
  await renderEncounters({ partySize: 2 });

  await pressControls(/^Ambush/, ['Hero 1', 'switch'], 'Run');

  await screen.findByLabelText(/^Hero 2, initiative/);
  expect(screen.queryByLabelText(/^Hero 1, initiative/)).toBeNull();
});

test('a new name is kept without Save', async () => {
  await renderEncounters();
  await pressControl(/^Ambush/);

  await fillField('Name', 'Toll bridge');
  await pressControl('Back');

  expect(await screen.findByRole('button', { name: 'Run Toll bridge' })).toBeOnTheScreen();
});

test('an encounter without a name is named after its monster', async () => {
  await renderEncounters();
  await pressControl(/^Ambush/);

  await fillField('Name', ' ');
  await pressControl('Back');

  expect(await screen.findByRole('button', { name: 'Run Goblin encounter' })).toBeOnTheScreen();
});

test('the builder says that a deleted monster is left out', async () => {
  await renderEncounters({ entries: [{ monsterId: 'deleted', count: 1 }] });

  await pressControl(/^Ambush/);

  expect(await screen.findByText(/^Left out: 1 monster that you deleted/)).toBeOnTheScreen();
});

test('a refused 51st kind of monster does not block later changes', async () => {
  const entries = Array.from({ length: 50 }, (_, index) => ({ monsterId: `${index}`, count: 1 }));
  await renderEncounters({ entries });
  await pressControls(/^Ambush/, 'Add monsters', /^Aboleth/, 'Done');
  await screen.findByText('An encounter holds up to 50 kinds of monster.');

  await fillField('Name', 'Toll bridge');
  await pressControl('Back');

  expect(await screen.findByRole('button', { name: 'Run Toll bridge' })).toBeOnTheScreen();
});

test('Duplicate adds a copy to the list', async () => {
  await renderEncounters();

  await pressControls('Options for Ambush', 'Duplicate');

  expect(await screen.findByText('Ambush (copy)')).toBeOnTheScreen();
});

test('Undo restores a fight that Run has replaced', async () => {
  await renderEncounters({ partySize: 0, fightMonsterIds: ['dnd5e:ogre'] });
  await pressControls('Run Ambush', /^Replace the fight/);
  await screen.findByLabelText(/^Goblin 6, initiative/);

  await pressControl('Undo');

  expect(await screen.findByLabelText(/^Ogre, initiative/)).toBeOnTheScreen();
});

test('Run opens the unlock sheet after the trial expires', async () => {
  await renderEncounters({ trialDay: 8 });

  await pressControl('Run Ambush');

  expect(await screen.findByRole('heading', { name: 'Unlock Tableside' })).toBeOnTheScreen();
});
