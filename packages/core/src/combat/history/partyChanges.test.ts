import { addTestCharacter } from '@tableside/test';
import { expect, test } from 'vitest';
import { getCharacter, updateCharacter } from '../../party/index.ts';
import {
  addCombatants,
  applyDamage,
  applyHealing,
  createCharacterTemplate,
  endCombat,
  runEncounter,
} from '../index.ts';
import { openFight } from '../testing/fixtures.ts';

/** Mara joins with 10 of 10 HP. */
async function openCharacterFight(system) {
  const fight = await openFight([], system);
  const core = fight.getCore();
  const character = await addTestCharacter(core, fight.campaign, 'Mara');
  const getMara = () => getCharacter(core.reader, character.id);
  await fight.runCommand(addCombatants, { templates: [createCharacterTemplate(character)] });

  function editMara({ sheet, ...fields }) {
    const draft = { ...character, ...fields, sheet: { ...character.sheet, ...sheet } };
    return core.runCommand(updateCharacter, { characterId: character.id, draft });
  }

  async function replaceFight() {
    const templates = [createCharacterTemplate(await getMara())];
    await fight.runCommand(runEncounter, { name: 'Bridge', templates, isReplacing: true });
  }
  return { ...fight, getMara, editMara, replaceFight };
}

test('ending a fight keeps an armor tier that was edited in the party', async () => {
  const fight = await openCharacterFight('pirateborg');
  await fight.editMara({ sheet: { armorTier: 3 } });

  await fight.runCommand(endCombat);

  expect((await fight.getMara()).sheet.armorTier).toBe(3);
});

test('ending a fight keeps the edited HP of a character that it did not damage', async () => {
  const fight = await openCharacterFight();
  await fight.editMara({ hp: 4 });

  await fight.runCommand(endCombat);

  expect((await fight.getMara()).hp).toBe(4);
});

test('a replacing fight uses the edited sheet', async () => {
  const fight = await openCharacterFight();
  await fight.editMara({ sheet: { ac: 21, maxHp: 30 } });

  await fight.replaceFight();

  expect(fight.findRow('Mara')).toMatchObject({ maxHp: 30, stats: { ac: 21 } });
});

test('healing in a replacing fight is written to the party', async () => {
  const fight = await openCharacterFight();
  await fight.runCommand(applyDamage, { combatantIds: fight.listIds('Mara'), amount: 3 });
  await fight.replaceFight();
  await fight.runCommand(applyHealing, { combatantIds: fight.listIds('Mara'), amount: 3 });

  await fight.runCommand(endCombat);

  expect((await fight.getMara()).hp).toBe(10);
});
