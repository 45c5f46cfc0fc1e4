import { computeDragLayout, findRowIndex } from './dragLayout.ts';

const HEIGHTS = [70, 120, 70];

test.each([
  [69, 0],
  [70, 1],
  [260, -1],
])('y %i is in row %i', (y, expected) => {
  expect(findRowIndex(HEIGHTS, y)).toBe(expected);
});

test.each([
  [0, 59, { toIndex: 0, offsets: [59, 0, 0] }],
  [0, 61, { toIndex: 1, offsets: [61, -70, 0] }],
  [2, -61, { toIndex: 1, offsets: [0, 70, -61] }],
  [1, 900, { toIndex: 2, offsets: [0, 70, -120] }],
  [2, -900, { toIndex: 0, offsets: [70, 70, -190] }],
])('dragging row %i by %i gives %j', (fromIndex, distance, expected) => {
  expect(computeDragLayout(HEIGHTS, fromIndex, distance)).toEqual(expected);
});
