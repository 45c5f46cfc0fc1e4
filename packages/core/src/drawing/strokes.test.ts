import { createTestStroke } from '@tableside/test';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { createDrawCommand, tracePath } from './drawCommands.ts';
import { getVertexDistance, listSegments } from './geometry.ts';
import { simplifyElement } from './simplifyStroke.ts';

const WIDTH = 10;
const CURVE_STEP_COUNT = 8;

const step = fc.tuple(fc.integer({ min: -8, max: 8 }), fc.integer({ min: -8, max: 8 }));
const randomWalk = fc.array(step, { minLength: 1, maxLength: 40, size: 'max' }).map((steps) => {
  let [x, y] = [0, 0];
  return steps.map(([deltaX, deltaY]) => [(x += deltaX), (y += deltaY), 0.5]);
});

function simplifyPoints(points, tool = 'pen') {
  return simplifyElement(createTestStroke('a', { points, width: WIDTH, tool }));
}

function createLine(length, pressure = 0.5) {
  return Array.from({ length: length + 1 }, (_, x) => [x, 0, pressure]);
}

/** Returns the traced outline as short straight edges. */
function listOutlineEdges(stroke) {
  const edges = [];
  let position;
  tracePath(createDrawCommand(stroke), {
    moveTo: (x, y) => (position = [x, y]),
    quadraticCurveTo(controlX, controlY, x, y) {
      const [startX, startY] = position;
      for (let index = 1; index <= CURVE_STEP_COUNT; index++) {
        const ratio = index / CURVE_STEP_COUNT;
        const interpolate = (start, control, end) =>
          (1 - ratio) ** 2 * start + 2 * ratio * (1 - ratio) * control + ratio ** 2 * end;
        const next = [interpolate(startX, controlX, x), interpolate(startY, controlY, y)];
        edges.push([position, next]);
        position = next;
      }
    },
  });
  return edges;
}

/** Applies the nonzero winding rule, as both renderers do. */
function isFilled(stroke, [x, y]) {
  let windingNumber = 0;
  for (const [[startX, startY], [endX, endY]] of listOutlineEdges(stroke)) {
    if (startY <= y === endY <= y) continue;
    const crossingX = startX + ((y - startY) * (endX - startX)) / (endY - startY);
    if (crossingX < x) windingNumber += Math.sign(endY - startY);
  }
  return windingNumber !== 0;
}

test('a straight line keeps one point every four widths', () => {
  expect(simplifyPoints(createLine(100)).points.map(([x]) => x)).toEqual([0, 40, 80, 100]);
});

test('a resting pointer leaves one point', () => {
  expect(simplifyPoints(Array(1000).fill([5, 5, 0.5])).points).toEqual([[5, 5, 0.5]]);
});

test('a simplified stroke passes within 0.3 widths of every sample', () => {
  fc.assert(
    fc.property(randomWalk, (points) => {
      const segments = listSegments(simplifyPoints(points).points);
      return points.every((point) =>
        segments.some((segment) => getVertexDistance(point, segment) <= 0.3 * WIDTH),
      );
    }),
  );
});

test('a new sample changes only the last point of a simplified stroke', () => {
  fc.assert(
    fc.property(randomWalk, (points) => {
      const fixedPoints = simplifyPoints(points.slice(0, -1)).points.slice(0, -1);

      expect(simplifyPoints(points).points.slice(0, fixedPoints.length)).toEqual(fixedPoints);
    }),
  );
});

test('the fill of a scribble contains every sample', () => {
  fc.assert(
    fc.property(randomWalk, (points) => {
      const stroke = simplifyPoints(points);
      return points.every((point) => isFilled(stroke, point));
    }),
  );
});

test('a tap draws a round dot', () => {
  const dot = simplifyPoints([[0, 0, 0.5]]);

  expect([isFilled(dot, [4.9, 0]), isFilled(dot, [4, 4])]).toEqual([true, false]);
});

test('a right angle is not rounded off', () => {
  const wall = simplifyPoints([
    [0, 0, 0.5],
    [300, 0, 0.5],
    [300, 300, 0.5],
  ]);

  expect(isFilled(wall, [303, -3])).toBe(true);
});

test.each([
  ['pen', 0, 1.5],
  ['pen', 0.5, 5],
  ['pen', 1, 8.5],
  ['highlighter', 1, 5],
])('a %s at pressure %d has radius %d', (tool, pressure, radius) => {
  const line = simplifyPoints(createLine(100, pressure), tool);

  expect([isFilled(line, [50, radius - 0.1]), isFilled(line, [50, radius + 0.1])]).toEqual([
    true,
    false,
  ]);
});
