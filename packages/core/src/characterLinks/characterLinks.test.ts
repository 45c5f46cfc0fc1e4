import {
  addTestCharacter,
  addTestMonsters,
  openTestTable,
  recordPlayerMessages,
} from '@tableside/test';
import { expect, test } from 'vitest';
import {
  addCombatants,
  advanceTurn,
  createCharacterTemplate,
  endCombat,
  setInitiative,
  setRevealed,
} from '../combat/index.ts';
import { createPlayerView, reattachDevice } from '../sessionHost/index.ts';
import { createLinkedCharacter, linkCharacter, requestInitiative } from './index.ts';

const INITIATIVES = { Goblin: 20, Assassin: 15, Cleric: 10, Orc: 5 };

/** The Goblin is active, the Assassin is hidden, and the player is linked to the Cleric. */
async function openFight() {
  const table = await openTestTable();
  const { core, campaign, getState } = table;
  const campaignId = campaign.id;
  const player = await table.joinPlayer();
  const character = await addTestCharacter(core, campaign, 'Cleric');
  await core.runCommand(linkCharacter, {
    campaignId,
    deviceId: player.deviceId,
    characterId: character.id,
  });
  await core.runCommand(addCombatants, {
    campaignId,
    templates: [createCharacterTemplate(character)],
  });
  for (const { id, name } of await addTestMonsters(core, campaign, [
    'dnd5e:goblin',
    'dnd5e:assassin',
    'dnd5e:orc',
  ])) {
    await core.runCommand(setInitiative, {
      campaignId,
      combatantId: id,
      initiative: INITIATIVES[name],
    });
    await core.runCommand(setRevealed, {
      campaignId,
      combatantIds: [id],
      revealed: name !== 'Assassin',
    });
  }
  await core.runCommand(advanceTurn, { campaignId });

  const getCharacter = () => createPlayerView(getState(), getState().devices[0]).character;
  async function answerRequest(sender) {
    await core.runCommand(requestInitiative, campaignId);
    sender.sendInitiative(getCharacter().initiativeRequestId, 23);
    await expect.poll(sender.outboxStore.getState).toEqual([]);
    return getState().combat.combatants.find(({ name }) => name === 'Cleric');
  }

  return { ...table, campaignId, player, getCharacter, answerRequest };
}

test('a player is next although a hidden combatant acts first', async () => {
  const { getCharacter } = await openFight();

  expect(getCharacter()).toEqual({
    name: 'Cleric',
    turnsUntilActive: 1,
    initiativeRequestId: null,
  });
});

test('a hidden turn sends nothing to a linked player', async () => {
  const { core, campaignId, getState } = await openFight();
  const messages = recordPlayerMessages(core, getState().devices[0]);
  messages.length = 0;

  await core.runCommand(advanceTurn, { campaignId });

  expect(messages).toEqual([]);
});

test('the count of turns continues into the next round', async () => {
  const { core, campaignId, getCharacter } = await openFight();

  for (let turn = 0; turn < 3; turn++) await core.runCommand(advanceTurn, { campaignId });

  expect(getCharacter().turnsUntilActive).toBe(2);
});

test.each([
  ['a dead character', { refType: 'pc', hp: 0, status: 'dead' }, 1],
  ['a monster that has fled', { status: 'fled' }, 1],
  ['a dying character', { refType: 'pc', hp: 0 }, 2],
])(
  'with %s in between, turnsUntilActive follows the turns that are taken',
  async (_description, changes, expected) => {
    const { combat, characterLinks } = (await openFight()).getState();
    const combatants = combat.combatants.map((combatant) =>
      combatant.name === 'Assassin' ? { ...combatant, ...changes, revealed: true } : combatant,
    );

    const character = createLinkedCharacter(characterLinks[0], {
      combat: { ...combat, combatants },
      isBlanked: false,
    });

    expect(character.turnsUntilActive).toBe(expected);
  },
);

test('a linked player sets the initiative of their character', async () => {
  const { player, answerRequest } = await openFight();

  expect((await answerRequest(player)).initiative).toBe(23);
});

test('another player cannot answer the request', async () => {
  const { joinPlayer, answerRequest } = await openFight();

  expect((await answerRequest(await joinPlayer('Player two'))).initiative).toBe(10);
});

test('saving an unchanged link keeps its pending request', async () => {
  const { core, campaignId, getState, getCharacter } = await openFight();
  await core.runCommand(requestInitiative, campaignId);
  const [{ deviceId, characterId }] = getState().characterLinks;

  await core.runCommand(linkCharacter, { campaignId, deviceId, characterId });

  expect(getCharacter().initiativeRequestId).not.toBeNull();
});

test('ending the fight withdraws the request', async () => {
  const { core, campaignId, getCharacter } = await openFight();
  await core.runCommand(requestInitiative, campaignId);

  await core.runCommand(endCombat, { campaignId });

  expect(getCharacter().initiativeRequestId).toBeNull();
});

test('reattaching keeps the character that was linked to the new device', async () => {
  const { core, player, joinPlayer, getCharacter } = await openFight();
  const unlinkedPlayer = await joinPlayer('Player two');

  await core.runCommand(reattachDevice, {
    newDeviceId: player.deviceId,
    previousDeviceId: unlinkedPlayer.deviceId,
  });

  expect(getCharacter().name).toBe('Cleric');
});
