import { createTestStroke } from '@tableside/test';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { applyCanvasOperations, diffSceneContent } from './canvasOperations.ts';

const IDS = Array.from({ length: 100 }, (_, index) => `stroke-${index}`);

const contents = fc
  .tuple(fc.shuffledSubarray(IDS), fc.subarray(IDS), fc.option(fc.constantFrom('first', 'second')))
  .map(([ids, wideIds, activeId]) => ({
    elements: ids.map((id) => createTestStroke(id, { width: wideIds.includes(id) ? 20 : 10 })),
    activeStroke: activeId && createTestStroke(activeId),
  }));

test('three deltas turn any content of up to 100 elements into any other', () => {
  fc.assert(
    fc.property(contents, contents, (sent, target) => {
      let content = sent;
      for (let deltaIndex = 0; deltaIndex < 3; deltaIndex++) {
        content = applyCanvasOperations(content, diffSceneContent(content, target));
      }
      expect(content).toEqual(target);
    }),
  );
});

test('equal contents produce no operation', () => {
  fc.assert(
    fc.property(contents, (content) => {
      expect(diffSceneContent(content, structuredClone(content))).toEqual([]);
    }),
  );
});

test('an extended stroke transmits only its new points', () => {
  const stroke = createTestStroke('a');
  const extendedStroke = { ...stroke, points: [...stroke.points, [300, 100, 1]] };

  const operations = diffSceneContent(
    { elements: [], activeStroke: stroke },
    { elements: [], activeStroke: extendedStroke },
  );

  expect(operations).toEqual([{ op: 'stroke.extend', points: [[300, 100, 1]] }]);
});
