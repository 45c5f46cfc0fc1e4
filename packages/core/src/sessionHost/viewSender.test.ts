import { createTestStroke } from '@tableside/test';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { EMPTY_SESSION_CONTENT, EMPTY_SHARED_CONTENT } from '../playerView/index.ts';
import { applyViewMessage, parseHostMessage, serializeHostMessage } from '../protocol/index.ts';
import { createViewSender } from './viewSender.ts';

const FIGURE_PATHS = { goblin: 'M0 0', ogre: 'M1 1' };
const EMPTY_VIEW = {
  ...EMPTY_SHARED_CONTENT,
  ...EMPTY_SESSION_CONTENT,
  system: 'dnd5e',
  device: { kind: 'player', displayName: 'Player one' },
  isBlanked: false,
};

// The domains are small, so consecutive views often share an id or differ in one field.
const texts = fc.constantFrom('a', 'b');
const counts = fc.nat(2);
const arts = fc.record({ figure: fc.constantFrom('goblin', 'ogre', 'unknown') });

/** Generates lists of up to `maxLength` items with distinct ids, sorted or shuffled. */
function generateLists(maxLength, items) {
  const ids = Array.from({ length: maxLength }, (_, index) => `${index}`);
  return fc
    .oneof(fc.subarray(ids), fc.shuffledSubarray(ids))
    .chain((listIds) => fc.tuple(...listIds.map((id) => items.map((item) => ({ ...item, id })))));
}

const handouts = fc.record({
  kind: fc.constant('document'),
  title: texts,
  html: fc.constant('<p>Text</p>'),
  art: fc.option(arts),
  imagePath: fc.constant(null),
  pageIndex: counts,
  pageCount: fc.constant(3),
});

const activeStrokes = fc
  .tuple(texts, fc.integer({ min: 1, max: 4 }))
  .map(([id, length]) =>
    createTestStroke(id, { points: Array.from({ length }, (_, index) => [index, 0, 1]) }),
  );

const scenes = generateLists(40, fc.record({ bytes: fc.uint8Array({ maxLength: 2 }) })).chain(
  (tiles) =>
    fc.record({
      properties: fc.record({
        id: texts,
        grid: fc.record({ cellSize: counts }),
        viewport: fc.record({ x: counts }),
        tileKeys: fc.constant(tiles.map(({ id }) => id)),
      }),
      content: fc.record({
        elements: generateLists(
          100,
          counts.map((width) => createTestStroke('', { width })),
        ),
        activeStroke: fc.option(activeStrokes),
      }),
      tiles: fc.constant(Object.fromEntries(tiles.map(({ id, bytes }) => [id, bytes]))),
      overlay: fc.record({
        texts: generateLists(2, fc.record({ text: texts })),
        mapTokens: generateLists(2, fc.record({ art: arts })),
      }),
      pointer: fc.option(fc.record({ id: texts, x: counts, y: counts })),
    }),
);

const views = fc
  .record({
    system: fc.constantFrom('dnd5e', 'pirateborg'),
    device: fc.record({ kind: fc.constantFrom('player', 'display'), displayName: texts }),
    isBlanked: fc.constantFrom(false, false, true),
    campaign: fc.option(fc.record({ name: texts, cover: arts })),
    scene: fc.option(scenes),
    combat: fc.record({
      round: counts,
      activeRowId: fc.option(texts),
      rows: generateLists(3, fc.record({ name: texts, art: arts })),
    }),
    handout: fc.option(handouts),
    roll: fc.option(fc.record({ label: texts, parts: fc.constant([]) })),
    alert: fc.option(
      fc.record({
        id: texts,
        level: fc.constantFrom('info', 'danger'),
        speaker: texts,
        text: texts,
        dismissSeconds: counts,
        endsAt: fc.option(counts),
      }),
    ),
    tableBreak: fc.option(
      fc.record({
        id: texts,
        durationMs: counts,
        endsAt: counts,
        readyCount: counts,
        participantCount: counts,
        ownStatus: fc.constantFrom('ready', 'unanswered'),
      }),
    ),
    character: fc.option(fc.record({ name: texts, turnsUntilActive: fc.option(counts) })),
    messages: generateLists(5, fc.record({ status: fc.constantFrom('delivered', 'read') })),
    receivedHandouts: generateLists(40, fc.record({ handout: handouts })),
  })
  // structuredClone replaces the null prototypes that fc.record generates.
  .map((view) => structuredClone(view.isBlanked ? { ...view, ...EMPTY_SHARED_CONTENT } : view));

/** Connects a view sender to a replica through the wire format. */
function connectReplica() {
  let replica;
  let remainingCount = 0;

  function send(sentMessage) {
    remainingCount -= 1;
    const message = parseHostMessage(serializeHostMessage({ ...sentMessage, seq: 1 }, 0), 0);
    if (message.t === 'snapshot') replica = message;
    else if (message.t !== 'synced') replica = applyViewMessage(replica, message);
  }

  const sendView = createViewSender({ isWritable: () => remainingCount > 0, send }, FIGURE_PATHS);
  return {
    getView: () => replica.view,
    /** The socket is full after `capacity` messages. */
    sendView(view, capacity) {
      remainingCount = capacity;
      sendView(view);
    },
  };
}

test('the replica converges to any view, wherever earlier views were interrupted', () => {
  const steps = fc.array(fc.tuple(views, fc.oneof(fc.nat(30), fc.constant(Infinity))), {
    maxLength: 3,
  });

  fc.assert(
    fc.property(steps, views, (earlierSteps, finalView) => {
      const { sendView, getView } = connectReplica();

      for (const [view, capacity] of earlierSteps) sendView(view, capacity);
      sendView(finalView, Infinity);

      expect(getView()).toEqual(finalView);
    }),
    { numRuns: 300 },
  );
});

test('a view that does not converge throws although the socket drains after each message', () => {
  const { sendView } = connectReplica();
  const view = { ...EMPTY_VIEW, handout: { kind: 'document', unknownField: 1 } };
  sendView(EMPTY_VIEW, Infinity);

  expect(() => {
    for (let drainIndex = 0; drainIndex < 100; drainIndex++) sendView(view, 1);
  }).toThrow('replica differs from view after 32 messages: message.t is "handout"');
});
