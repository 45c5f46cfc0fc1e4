import { addCustomMonster, completeStatblock, deleteCustomMonster } from '@tableside/core/bestiary';
import {
  addCombatants,
  advanceTurn,
  createMonsterTemplate,
  listCombatantIds,
  setAlias,
  setRevealed,
} from '@tableside/core/combat';
import { listPackMonsters } from '@tableside/core/content';
import { saveEncounter } from '@tableside/core/encounters';
import { createSampleCampaign } from '@tableside/dev/sampleCampaign';
import { addTestCharacter, addTestMonsters, createActiveCampaign } from '@tableside/test';
import { fillField, pressControl, VIEWPORTS } from '../support/index.ts';
import { defineScenario, TV_VIEWPORT_NAMES } from './capture.ts';

const LONGEST_NAME = 'Grand Admiral Bartholomew Featherstonehaugh the Unforgivable';

/** Opens Combat. `captureAfter` presses each control, a name or a name with its role, then captures. */
async function openCombat({ system, startTable, capturePage }, seedData = createSampleCampaign) {
  const { gm } = await startTable({ seedData: (core) => seedData(core, system) });
  await pressControl(gm, 'Combat', 'tab');

  async function captureAfter(name, ...controls) {
    for (const control of controls) await pressControl(gm, ...[control].flat());
    await capturePage(gm, name);
  }
  return { gm, captureAfter };
}

/** Presses a chip of the active row. A wide window has one of the same name under the statblock. */
async function pressRowChip(gm, name) {
  const chips = gm.getByRole('button', { name });
  await chips.and(gm.locator(':not([role="toolbar"] *)')).click();
}

defineScenario('combat', async (context) => {
  const { gm, captureAfter } = await openCombat(context);
  await gm.getByRole('button', { name: /^(Saves|Defend DR\d+)$/ }).waitFor();
  await captureAfter('tracker');
  await pressRowChip(gm, /^(Scimitar \+4|Knotted cat d\d)$/);
  await captureAfter('roll');
  await captureAfter('damage', /^Damage or heal (Mara|Old Tobias)/, '4');
  await captureAfter('combatant', 'Close', /^(Goblin 2|Flogging Bosun), /);
  await captureAfter('statblock', 'Statblock');
  await captureAfter(
    'condition',
    'Close',
    'Add condition',
    ['Poisoned', 'radio'],
    ['End of next turn', 'radio'],
  );
  await captureAfter('alias', 'Add Poisoned', /^(Goblin 2|Flogging Bosun), /, 'Give an alias');
  await captureAfter('menu', 'Close', 'Close', 'Fight options');
  await captureAfter('initiative', /^Initiative/);
  await captureAfter('log', 'Close', 'Fight options', /^Log/);
  await captureAfter('defeated', 'Close', /^Damage or heal .* 2,/, '9', 'Damage');
  await pressControl(gm, 'Select targets');
  const enemies = gm.getByRole('checkbox', {
    name: /^(Goblin 1|Ogre|.+ (Bosun|Skeleton 1|Angler))$/,
  });
  await enemies.first().waitFor();
  for (const enemy of await enemies.all()) await enemy.click();
  await gm.keyboard.type('99');
  await captureAfter('won', 'Damage');
  await captureAfter('summary', /^No enemies left/);
  await captureAfter('loot', 'Roll loot');
  await captureAfter('empty', 'Close', 'Done');
});

defineScenario('combatAdding', async (context) => {
  const { gm, captureAfter } = await openCombat(context);
  await captureAfter('bestiary', 'Add combatants');
  await gm
    .getByRole('button', { name: /CR |Trouble/ })
    .first()
    .click();
  await captureAfter('monster', ['3', 'radio']);
  await captureAfter('party', 'Close', [/^(Party|Crew)$/, 'tab']);
  await captureAfter('npcs', ['NPC', 'tab']);
  await captureAfter('byName', 'By name');
  await captureAfter('byNameError', 'Add to combat');
  await pressControl(gm, 'Close');
  await pressControl(gm, 'Encounter', 'tab');
  await gm.getByRole('button', { name: /^Run (Keeper|Sails)/ }).waitFor();
  await captureAfter('encounters');
  await captureAfter('addOrReplace', /^Run (Ambush|Boarding)/);
  await captureAfter('reinforced', /^Add to the fight/);
  await pressControl(gm, 'Add combatants');
  await pressControl(gm, 'By name');
  await fillField(gm, 'Name', LONGEST_NAME);
  await fillField(gm, 'HP', '9999');
  await captureAfter('extremeDamage', 'Add to combat', /^Damage or heal Grand/, ...'9999');
  await captureAfter('extremeRow', 'Temporary HP');
  await captureAfter('extremeCombatant', /^Grand Admiral/);
  await captureAfter('customCondition', 'Add condition', ['Other', 'radio'], ['Rounds', 'radio']);
});

defineScenario('combatEmpty', async (context) => {
  const { captureAfter } = await openCombat(context, createActiveCampaign);
  await captureAfter('party', 'Add combatants', [/^(Party|Crew)$/, 'tab']);
  await captureAfter('npcs', ['NPC', 'tab']);
  await captureAfter('encounters', ['Encounter', 'tab']);
});

const RULE_SCENARIOS = {
  async dnd5e({ gm, captureAfter }) {
    await captureAfter(
      'setup',
      'Add combatants',
      ['Encounter', 'tab'],
      /^Run Keeper/,
      /^Replace the fight/,
    );
    await pressControl(gm, 'Initiative');
    await fillField(gm, 'Adult Red Dragon', '25');
    // If Borin followed the dragon, his death save would hide the concentration prompt.
    await fillField(gm, 'Borin', '1');
    for (const name of ['Set order', 'Fight options', /^Add lair/, 'Start fight']) {
      await pressControl(gm, name);
    }
    await pressRowChip(gm, 'Fire Breath DC 21');
    await captureAfter('boss');
    await pressControl(gm, /^Adult Red Dragon, /);
    await gm.getByRole('button', { name: 'Decrease Legendary actions' }).scrollIntoViewIfNeeded();
    await captureAfter('limitedUses');
    await pressControl(gm, 'Close');
    const targets = ['Adult Red Dragon', 'Kobold 1', 'Borin', 'Elowen'].map((name) => [
      name,
      'checkbox',
    ]);
    await captureAfter('targets', 'Select targets', ...targets, '1', '4');
    await captureAfter('targetActions', 'More actions');
    await captureAfter('damageType', 'Close', 'Change targets', 'Damage type: none');
    await captureAfter('savingThrow', ['Fire', 'radio'], 'Saving throw');
    await captureAfter('areaDamage', 'Roll for the monsters');
    await captureAfter('twoTypes', 'Add another damage type', ['Radiant', 'radio'], '1');
    await captureAfter('concentration', 'Damage', /^Next: /);
    await captureAfter('deathSaves', 'Kept', /^Borin, /, ['Failure 2', 'checkbox'], 'Success');
  },
  async pirateborg({ gm, captureAfter }) {
    await captureAfter('broken', /^Damage or heal Old Tobias/, '2', '0', 'Damage');
    await captureAfter('brokenResult', '4');
    await captureAfter('pirate', /^Old Tobias, /);
    const targets = [1, 2].map((number) => [`Mismatched Skeleton ${number}`, 'checkbox']);
    await captureAfter('morale', 'Close', 'Select targets', ...targets, '2', '0', 'Damage');
    await captureAfter('moraleResult', 'Test morale 2d6');
    await captureAfter(
      'setup',
      'Add combatants',
      ['Encounter', 'tab'],
      /^Run Sails/,
      /^Replace the fight/,
    );
    await captureAfter('individualInitiative', 'Initiative');
    await fillField(gm, 'Privateer Schooner', '12');
    await pressControl(gm, 'Set order');
    await pressControl(gm, 'Start fight');
    await pressRowChip(gm, /^Broadsides (\d ×|d)/);
    await captureAfter('broadsides');
    await captureAfter('shipDamage', /^Damage or heal Borrowed/, '6');
  },
};

defineScenario('combatRules', async (context) =>
  RULE_SCENARIOS[context.system](await openCombat(context)),
);

defineScenario(
  'deletedMonster',
  async ({ system, startTable, capturePage }) => {
    const { gm } = await startTable({
      async seedData(core) {
        const { id: campaignId, cover: art } = await createActiveCampaign(core, system);
        const statblock = completeStatblock({ system, name: 'Bog Lurker' });
        const monster = await core.runCommand(addCustomMonster, { statblock, art });
        const templates = [createMonsterTemplate(monster)];
        await core.runCommand(addCombatants, { campaignId, templates });
        await core.runCommand(deleteCustomMonster, monster.id);
      },
    });
    await pressControl(gm, 'Combat', 'tab');
    await gm.getByText('This monster was deleted').waitFor();
    await capturePage(gm, 'statblock');
  },
  ['tablet'],
);

defineScenario('encounters', async (context) => {
  const { captureAfter } = await openCombat(context);
  await captureAfter('party', 'Fight options', /^End fight/, 'Done', 'Add combatants', [
    /^(Party|Crew)$/,
    'tab',
  ]);
  await captureAfter('list', 'Close', 'Encounters');
  await captureAfter('menu', /^Options for (Ambush|Boarding)/);
  await captureAfter('builder', 'Close', /^(Ambush|Boarding at Dusk)/);
  await captureAfter('calculation', [/^(Mara Vell|Old Tobias)$/, 'switch'], /^Difficulty/);
});

defineScenario('encountersEmpty', async (context) => {
  const { captureAfter } = await openCombat(context, createActiveCampaign);
  await captureAfter('list', 'Encounters');
  await captureAfter('builder', 'New encounter');
  const { width, height } = context.viewport;
  if (width < height) await captureAfter('monsters', 'Add monsters');
});

async function seedExtremeEncounter(core, system) {
  const campaign = await createActiveCampaign(core, system);
  await addTestCharacter(core, campaign, LONGEST_NAME);
  const monsters = await listPackMonsters(core.contentPacks[system]);
  const monsterIds = [...monsters.slice(0, 3).map(({ id }) => id), 'deleted'];
  const entries = monsterIds.map((monsterId) => ({ monsterId, count: 99 }));
  const draft = { name: LONGEST_NAME, entries };
  await core.runCommand(saveEncounter, { campaignId: campaign.id, draft });
}

defineScenario(
  'encountersExtreme',
  async (context) => {
    const { captureAfter } = await openCombat(context, seedExtremeEncounter);
    await captureAfter('list', 'Encounters');
    await captureAfter('builder', /^Grand Admiral/);
    await captureAfter('calculation', /^Difficulty/);
    await captureAfter('refused', 'Close', 'Run');
  },
  ['smallPhone', 'phone'],
);

defineScenario(
  'combatDisplay',
  async ({ system, viewport, startTable, capturePage }) => {
    async function captureDisplay(name, seedData) {
      const table = await startTable({ viewport: VIEWPORTS.phone, seedData });
      const display = await table.joinDisplay(viewport);
      await display.waitForLoadState('networkidle');
      await capturePage(display, name);
    }

    await captureDisplay('besideScene', (core) => createSampleCampaign(core, system));
    await captureDisplay('crowded', async (core) => {
      const campaign = await createActiveCampaign(core, system);
      const monsters = await listPackMonsters(core.contentPacks[system]);
      const monsterIds = monsters.filter((_, index) => index % 5 === 0).map(({ id }) => id);
      const combatantIds = listCombatantIds(await addTestMonsters(core, campaign, monsterIds));
      await core.runCommand(setRevealed, { campaignId: campaign.id, combatantIds, revealed: true });
      const alias = { name: LONGEST_NAME, art: campaign.cover };
      await core.runCommand(setAlias, {
        campaignId: campaign.id,
        combatantId: combatantIds[1],
        alias,
      });
      await core.runCommand(advanceTurn, { campaignId: campaign.id });
    });
  },
  TV_VIEWPORT_NAMES,
);
