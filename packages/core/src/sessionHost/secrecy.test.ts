import {
  addTestCharacter,
  addTestMonsters,
  createActiveCampaign,
  createTestScene,
  createTestStroke,
  openTestCore,
  recordPlayerMessages,
} from '@tableside/test';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  advanceTurn,
  applyDamage,
  findNextCombatant,
  setInitiative,
  setRevealed,
  setTempHp,
} from '../combat/index.ts';

/** Starts a fight on a live scene, on the turn of its only revealed combatant. */
async function openRunningTable() {
  const core = await openTestCore();
  const campaign = await createActiveCampaign(core);
  const campaignId = campaign.id;
  const liveEditor = await createTestScene(core, campaign, { live: true });
  const [goblin] = await addTestMonsters(core, campaign, ['dnd5e:goblin']);
  await core.runCommand(setRevealed, { campaignId, combatantIds: [goblin.id], revealed: true });
  await core.runCommand(advanceTurn, { campaignId });
  const combatants = await addTestMonsters(core, campaign, ['dnd5e:assassin']);
  const hiddenId = combatants.find(({ revealed }) => !revealed).id;
  return { core, campaign, campaignId, liveEditor, revealedId: goblin.id, hiddenId };
}

const HIDDEN_CHANGES = {
  addHiddenGoblin: ({ core, campaign }) => addTestMonsters(core, campaign, ['dnd5e:goblin']),
  addCharacter: ({ core, campaign }, value) => addTestCharacter(core, campaign, `Name ${value}`),
  damageHidden: ({ core, campaignId, hiddenId }, amount) =>
    core.runCommand(applyDamage, { campaignId, combatantIds: [hiddenId], amount }),
  reorderHidden: ({ core, campaignId, hiddenId }, initiative) =>
    core.runCommand(setInitiative, { campaignId, combatantId: hiddenId, initiative }),
  setRevealedTempHp: ({ core, campaignId, revealedId }, amount) =>
    core.runCommand(setTempHp, { campaignId, combatantIds: [revealedId], amount }),
  async startHiddenTurn({ core, campaignId }) {
    const nextCombatant = findNextCombatant(core.host.tableStore.getState().combat);
    if (!nextCombatant.revealed) await core.runCommand(advanceTurn, { campaignId });
  },
  async drawOnOtherScene({ core, campaign }, width) {
    const editor = await createTestScene(core, campaign, { live: false });
    await editor.beginEdit().commit([createTestStroke('secret-door', { width })]);
  },
};

const VISIBLE_CHANGES = {
  revealHidden: ({ core, campaignId, hiddenId }) =>
    core.runCommand(setRevealed, { campaignId, combatantIds: [hiddenId], revealed: true }),
  damageRevealed: ({ core, campaignId, revealedId }) =>
    core.runCommand(applyDamage, { campaignId, combatantIds: [revealedId], amount: 4 }),
  drawOnLiveScene: ({ liveEditor }, width) =>
    liveEditor.beginEdit().commit([createTestStroke('wall', { width })]),
};

async function expectNoByteToChange(changes, { isBlanked }) {
  const steps = fc.array(
    fc.tuple(fc.constantFrom(...Object.keys(changes)), fc.integer({ min: 1, max: 40 })),
  );
  await fc.assert(
    fc.asyncProperty(steps, async (generatedSteps) => {
      const table = await openRunningTable();
      await table.core.host.setBlanked(isBlanked);
      const connectedMessages = recordPlayerMessages(table.core);
      const expectedMessages = [...connectedMessages];

      for (const [changeName, value] of generatedSteps) await changes[changeName](table, value);

      expect(connectedMessages).toEqual(expectedMessages);
      expect(recordPlayerMessages(table.core)).toEqual(expectedMessages);
    }),
    { numRuns: 30 },
  );
}

test('changing only hidden state never changes the bytes that a player receives', async () => {
  await expectNoByteToChange(HIDDEN_CHANGES, { isBlanked: false });
});

test('no change alters the bytes that a player receives while Blank is on', async () => {
  await expectNoByteToChange({ ...HIDDEN_CHANGES, ...VISIBLE_CHANGES }, { isBlanked: true });
});

test.each(Object.keys(VISIBLE_CHANGES))('%s transmits a message', async (changeName) => {
  const table = await openRunningTable();
  const messages = recordPlayerMessages(table.core);
  const initialCount = messages.length;

  await VISIBLE_CHANGES[changeName](table, 5);

  expect(messages.length).toBeGreaterThan(initialCount);
});
