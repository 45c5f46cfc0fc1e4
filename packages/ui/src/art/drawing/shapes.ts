export type Point = readonly [x: number, y: number];

function roundCoordinate(value: number): number {
  return Math.round(value * 100) / 100;
}

/** A template tag for path data that rounds each interpolated number. */
export function formatPath(strings: TemplateStringsArray, ...values: number[]): string {
  return values.reduce(
    (path, value, index) => `${path}${roundCoordinate(value)}${strings[index + 1]}`,
    strings[0] ?? '',
  );
}

export function repeatShape(count: number, drawShape: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => drawShape(index)).join('');
}

export function drawPolygon(points: readonly Point[]): string {
  return `M${points.map(([x, y]) => formatPath`${x} ${y}`).join('L')}z`;
}

export function drawRectangle(x: number, y: number, width: number, height: number): string {
  return formatPath`M${x} ${y}h${width}v${height}h${-width}z`;
}

export function drawEllipse(x: number, y: number, radiusX: number, radiusY = radiusX): string {
  const arc = formatPath`a${radiusX} ${radiusY} 0 0 1 `;
  const diameter = roundCoordinate(radiusX) * 2;
  return formatPath`M${x - radiusX} ${y}` + `${arc}${diameter} 0${arc}${-diameter} 0z`;
}

/** Draws a horizontal shape with two pointed ends. */
export function drawLens(x: number, y: number, width: number, height: number): string {
  return formatPath`M${x - width / 2} ${y}q${width / 2} ${-height} ${width} 0q${-width / 2} ${height} ${-width} 0z`;
}

/** Draws a shape that tapers from `width` at its base to a tip, and curves sideways by `bend`. */
export function drawTaper([x, y]: Point, [tipX, tipY]: Point, width: number, bend = 0): string {
  const length = Math.hypot(tipX - x, tipY - y);
  const normalX = (y - tipY) / length;
  const normalY = (tipX - x) / length;
  const formatBase = (offset: number): string =>
    formatPath`${x + normalX * offset} ${y + normalY * offset}`;
  const formatControl = (offset: number): string =>
    formatPath`${(x + tipX) / 2 + normalX * offset} ${(y + tipY) / 2 + normalY * offset}`;

  return (
    `M${formatBase(-width / 2)}Q${formatControl(bend - width / 4)} ${formatPath`${tipX} ${tipY}`}` +
    `Q${formatControl(bend + width / 4)} ${formatBase(width / 2)}z`
  );
}

/** Draws `outline` from (`x`, `y`) at `scale`. It may use any relative command except the arc. */
export function drawOutline(outline: string, x: number, y: number, scale: number): string {
  const scaledOutline = outline.replace(/[\d.]+/g, (value) => formatPath`${Number(value) * scale}`);
  return formatPath`M${x} ${y}` + scaledOutline;
}
