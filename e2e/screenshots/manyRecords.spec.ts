import { createRandomArt } from '@tableside/core/art';
import { getGameSystem } from '@tableside/core/gameSystems';
import { saveJournalEntry } from '@tableside/core/journal';
import { createDieRoller, createId } from '@tableside/core/random';
import { findPackGenerator, generateNpc, generateTreasure } from '@tableside/core/toolkit';
import { createSampleCampaign } from '@tableside/dev/sampleCampaign';
import { addTestCharacter, addTestLoot, addTestNpc } from '@tableside/test';
import { pressControl } from '../support/index.ts';
import { defineScenario } from './capture.ts';

const SESSION_COUNT = 60;
const GUEST_NAMES = ['Ansel', 'Brother Odo', 'Cass', 'Dagny Thorne', 'Juno Pike', 'Wren'];
const SCROLL_DISTANCE_PX = 700;

/** Adds the guests to the party, and a journal entry, an NPC and a treasure for each session. */
async function addManyRecords(core, campaign) {
  const { id: campaignId, system } = campaign;
  const { random } = core.services;
  const rollDie = createDieRoller(random);
  const npcGenerator = await findPackGenerator(core.contentPacks[system], system, 'npc');
  const lootGenerator = await findPackGenerator(core.contentPacks[system], system, 'treasure');

  for (const name of GUEST_NAMES) await addTestCharacter(core, campaign, name);
  for (let number = 1; number <= SESSION_COUNT; number++) {
    const npc = generateNpc(npcGenerator, rollDie);
    const art = createRandomArt(random, getGameSystem(system).characterArtOptions);
    await addTestNpc(core, campaign, { ...npc, art });

    const entry = { title: `Session ${number}: ${npc.name}`, body: `<p>${npc.notes}</p>` };
    await core.runCommand(saveJournalEntry, { ...entry, id: createId(random), campaignId });

    const { name, quantity, value } = generateTreasure(lootGenerator, 1, rollDie).at(-1);
    await addTestLoot(core, campaign, { name, qty: quantity, value: value ?? '', source: 'table' });
  }
}

defineScenario('manyRecords', async ({ system, viewport, startTable, capturePage }) => {
  const { gm } = await startTable({
    seedData: async (core) => addManyRecords(core, await createSampleCampaign(core, system)),
  });
  for (const segmentName of ['Journal', 'NPCs', 'Loot', 'Party']) {
    await pressControl(gm, segmentName, 'tab');
    await capturePage(gm, segmentName);
    await gm.mouse.move(250, viewport.height / 2);
    await gm.mouse.wheel(0, SCROLL_DISTANCE_PX);
    await capturePage(gm, `${segmentName}Scrolled`);
  }
});
