export const FIGURE_SIZE = 152;

/** Puts the base of a figure that fills its view box on the horizon. */
const DEFAULT_CENTER_Y = 6;

/** These figures end above the bottom of their view box, and would hover over the water. */
const WATERBORNE_CENTER_Y = new Map([
  ['drakkar', 20],
  ['galley', 18],
  ['iron-hulled-warship', 26],
  ['plesiosaurus', 26],
  ['raft', 24],
  ['sailboat', 24],
  ['shark-fin', 28],
  ['shooner-sailboat', 26],
  ['small-fishing-sailboat', 22],
  ['sperm-whale', 28],
  ['trireme', 20],
  ['wood-canoe', 28],
]);

export function getFigureCenterY(figure: string): number {
  return WATERBORNE_CENTER_Y.get(figure) ?? DEFAULT_CENTER_Y;
}
