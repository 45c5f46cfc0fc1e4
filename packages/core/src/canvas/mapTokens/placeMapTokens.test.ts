import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { createSeededRandom } from '../../random/index.ts';
import { getSceneLayers, placeMapTokens, updateGrid } from '../index.ts';
import { COVER_ALL, createFog, createRectangle } from '../testing/sceneFixtures.ts';

const random = createSeededRandom(1);
/** Its centre is that of the cell at (440, 440). */
const view = createRectangle(0, 0, 880);

function createOwner(id, overrides = {}) {
  return { ids: [id], isOnPartySide: true, isRevealed: true, ...overrides };
}

function getCenterByOwnerId(elements) {
  const { mapTokens } = getSceneLayers(elements);
  return Object.fromEntries(mapTokens.map(({ combatantId, frame }) => [combatantId, frame.center]));
}

test('placed map tokens never share a cell', () => {
  const shapes = fc.constantFrom('square', 'hexRows', 'hexColumns');
  fc.assert(
    fc.property(shapes, fc.array(fc.boolean(), { maxLength: 40, size: 'max' }), (shape, sides) => {
      const owners = sides.map((isOnPartySide, index) =>
        createOwner(`${index}`, { isOnPartySide }),
      );

      const elements = placeMapTokens(updateGrid([], { shape }), { owners, view, random });

      const cells = Object.values(getCenterByOwnerId(elements)).map(({ x, y }) => `${x} ${y}`);
      expect(new Set(cells).size).toBe(owners.length);
    }),
  );
});

test('the two sides are placed four cells apart', () => {
  const owners = [createOwner('ogre', { isOnPartySide: false }), createOwner('rogue')];

  const elements = placeMapTokens([], { owners, view, random });

  expect(getCenterByOwnerId(elements)).toEqual({
    rogue: { x: 280, y: 440 },
    ogre: { x: 600, y: 440 },
  });
});

test('a token takes a revealed cell before a nearer covered one', () => {
  const fog = [COVER_ALL, createFog('reveal', createRectangle(640, 0, 80))];

  const elements = placeMapTokens(fog, { owners: [createOwner('rogue')], view, random });

  expect(getCenterByOwnerId(elements)).toEqual({ rogue: { x: 680, y: 40 } });
});

test('a hidden combatant does not displace a revealed one’s token', () => {
  const owners = [createOwner('assassin', { isRevealed: false }), createOwner('rogue')];

  const elements = placeMapTokens([], { owners, view, random });

  expect(getCenterByOwnerId(elements).rogue).toEqual({ x: 280, y: 440 });
});

test('placing tokens again leaves the existing ones where they are', () => {
  const owners = [createOwner('rogue')];
  const earlierElements = placeMapTokens([], { owners, view, random });

  const elements = placeMapTokens(earlierElements, {
    owners,
    view: createRectangle(900, 900, 880),
    random,
  });

  expect(getCenterByOwnerId(elements)).toEqual({ rogue: { x: 280, y: 440 } });
});
