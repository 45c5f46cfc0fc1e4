import { addTestMonsters, createTestStroke, recordPlayerMessages } from '@tableside/test';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { advanceTurn, setAlias, setRevealed } from '../../combat/index.ts';
import { setLiveScene } from '../index.ts';
import {
  COVER_ALL,
  createBox,
  createFog,
  createImage,
  createRectangle,
  createText,
  openLiveScene,
} from '../testing/sceneFixtures.ts';

/** Reveals x and y from 104 to 496. */
const ONE_ROOM = [COVER_ALL, createFog('reveal', createRectangle(100, 100, 400))];

function createStroke(id, ...vertices) {
  return createTestStroke(id, { points: vertices.map(([x, y]) => [x, y, 0.5]) });
}

async function listTransmittedData(elements) {
  return (await openLiveScene(elements)).messages;
}

test('a stroke is cut where it enters the fog', async () => {
  const { getPlayerScene } = await openLiveScene([
    ...ONE_ROOM,
    createStroke('wall', [200, 200], [900, 200]),
  ]);

  expect(getPlayerScene().content.elements).toMatchObject([
    {
      points: [
        [200, 200, 0.5],
        [496, 200, 0.5],
      ],
    },
  ]);
});

test('a stroke is cut at the edge of the display view', async () => {
  const { getPlayerScene } = await openLiveScene([createStroke('road', [1800, 200], [5000, 200])]);

  expect(getPlayerScene().content.elements[0].points.at(-1)).toEqual([1920, 200, 0.5]);
});

test('a stroke that returns from the fog is sent like two separate strokes', async () => {
  const loop = [createStroke('loop', [200, 200], [900, 200], [900, 300], [200, 300])];
  const separateStrokes = [
    createStroke('a', [200, 200], [600, 200]),
    createStroke('b', [700, 300], [200, 300]),
  ];

  expect(await listTransmittedData([...ONE_ROOM, ...loop])).toEqual(
    await listTransmittedData([...ONE_ROOM, ...separateStrokes]),
  );
});

test('filled shapes that differ only under the fog are sent as the same bytes', async () => {
  const shortHall = createBox('short', createRectangle(200, 200, 400, 100), '#ff0000');
  const longHall = createBox('long', createRectangle(200, 200, 1500, 100), '#ff0000');

  expect(await listTransmittedData([...ONE_ROOM, shortHall])).toEqual(
    await listTransmittedData([...ONE_ROOM, longHall]),
  );
});

test('fog that was revealed and covered again is sent like fog that never was', async () => {
  const vault = createRectangle(1000, 600, 200);
  const history = [createFog('reveal', vault), createFog('cover', vault)];

  expect(await listTransmittedData([...ONE_ROOM, ...history])).toEqual(
    await listTransmittedData(ONE_ROOM),
  );
});

test('adding any element under the fog or outside the view sends nothing', async () => {
  const { editor, messages } = await openLiveScene([
    ...ONE_ROOM,
    createStroke('wall', [200, 200], [900, 200]),
  ]);
  const messageCount = messages.length;
  const secrets = fc
    .tuple(
      fc.integer({ min: 520, max: 3000 }),
      fc.integer({ min: -500, max: 1500 }),
      fc.uuid(),
      fc.nat(4),
    )
    .map(([x, y, id, kindIndex]) => {
      const bounds = createRectangle(x, y, 100);
      const elements = [
        createStroke(id, [x, y], [x + 50, y + 80]),
        createBox(id, bounds, '#ff0000'),
        createText(id, bounds),
        createImage(bounds, { id }),
        { ...createFog('reveal', { ...bounds, x: x + 1500 }), id },
      ];
      return elements[kindIndex];
    });

  await fc.assert(
    fc.asyncProperty(secrets, async (secret) => {
      await editor.applyEdit((elements) => [...elements, secret]);
      expect(messages.slice(messageCount)).toEqual([]);
    }),
  );
});

test('drawing under the fog sends nothing', async () => {
  const { applyTool, messages } = await openLiveScene(ONE_ROOM);
  const messageCount = messages.length;

  await applyTool({ tool: 'pen' }, [600, 200], [700, 300], [800, 200]);

  expect(messages.slice(messageCount)).toEqual([]);
});

test('a streamed stroke omits its covered samples', async () => {
  const { applyTool, messages } = await openLiveScene(ONE_ROOM);

  await applyTool({ tool: 'pen' }, [200, 200], [777.7, 200], [777.7, 300], [200, 300], [200, 400]);

  expect(messages.join()).not.toContain('777.7');
});

test('two equal strokes that enter the fog are both sent', async () => {
  const strokes = ['a', 'b'].map((id) => createStroke(id, [200, 200], [900, 200]));

  const { getPlayerScene } = await openLiveScene([...ONE_ROOM, ...strokes]);

  expect(getPlayerScene().content.elements.map(({ id }) => id)).toEqual(['200 200', '200 200 1']);
});

test('a text is sent only if none of it is covered', async () => {
  const texts = [
    createText('Hall', createRectangle(200, 200, 100)),
    createText('Trap', createRectangle(450, 200, 100)),
  ];

  const { getPlayerScene } = await openLiveScene([...ONE_ROOM, ...texts]);

  expect(getPlayerScene().overlay.texts.map(({ text }) => text)).toEqual(['Hall']);
});

test('a text is withheld if its part outside the view is covered', async () => {
  const text = createText('Trap', createRectangle(1800, 200, 400, 50));

  const { getPlayerScene } = await openLiveScene([
    text,
    createFog('cover', createRectangle(2100, 0, 500)),
  ]);

  expect(getPlayerScene().overlay.texts).toEqual([]);
});

test('a display that reloads while Live is off receives no stroke', async () => {
  const { core, campaign, editor } = await openLiveScene();
  await core.runCommand(setLiveScene, { campaignId: campaign.id, sceneId: null });

  await editor.beginEdit().commit([createTestStroke('secret-door')]);

  expect(recordPlayerMessages(core).join()).not.toMatch(/secret-door|stroke/);
});

/** Places a hidden ogre's token on the cell that contains `center`. */
async function openSceneWithOgre(center = { x: 200, y: 200 }) {
  const scene = await openLiveScene(ONE_ROOM);
  const { core, campaign } = scene;
  const combatants = await addTestMonsters(core, campaign, ['dnd5e:ogre']);
  await scene.placeTokens(center);
  const target = {
    campaignId: campaign.id,
    combatantId: combatants[0].id,
    combatantIds: [combatants[0].id],
  };
  return {
    ...scene,
    runOnOgre: (command, input) => core.runCommand(command, { ...target, ...input }),
    getTokens: () => scene.getPlayerScene().overlay.mapTokens,
  };
}

test('a hidden combatant’s token is not sent', async () => {
  const { getTokens } = await openSceneWithOgre();

  expect(getTokens()).toEqual([]);
});

test('a revealed combatant’s token glows on its turn', async () => {
  const { runOnOgre, getTokens } = await openSceneWithOgre();

  await runOnOgre(setRevealed, { revealed: true });
  await runOnOgre(advanceTurn);

  expect(getTokens()).toMatchObject([
    { name: 'Ogre', isActive: true, frame: { center: { x: 200, y: 200 } } },
  ]);
});

test('a revealed combatant’s token under the fog is not sent', async () => {
  const { runOnOgre, getTokens } = await openSceneWithOgre({ x: 900, y: 200 });

  await runOnOgre(setRevealed, { revealed: true });

  expect(getTokens()).toEqual([]);
});

test('a token takes its combatant’s alias', async () => {
  const { campaign, runOnOgre, getTokens, messages } = await openSceneWithOgre();

  await runOnOgre(setAlias, { alias: { name: 'Innkeeper', art: campaign.cover } });
  await runOnOgre(setRevealed, { revealed: true });

  expect(getTokens()).toMatchObject([{ name: 'Innkeeper', art: campaign.cover }]);
  expect(messages.join()).not.toMatch(/ogre/i);
});
