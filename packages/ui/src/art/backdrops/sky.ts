import {
  drawBand,
  drawClouds,
  drawEllipse,
  drawFlock,
  drawStars,
  type DrawingContext,
  type Layer,
  type Paint,
} from '../drawing/index.ts';

/** Draws a bank of cumulus with a lit rim. It rises by up to `rise` on both sides of the figure. */
function drawCloudBank(
  context: DrawingContext,
  paint: Paint,
  depth: number,
  puffRadius: number,
  rise: number,
): Layer[] {
  const { bottom, getRandom, getGroundY, repeatAcross } = context;
  const baseY = getGroundY(depth) + puffRadius * 0.7;
  const wavelength = getRandom(48, 70);
  let rims = '';
  const puffs = repeatAcross(puffRadius * 0.95, (x) => {
    const lift = (rise * (1 - Math.cos(Math.max(0, Math.abs(x) - 55) / wavelength))) / 2;
    const radius = puffRadius * getRandom(0.65, 1.25);
    const y = baseY - lift + getRandom(-3, 3);
    rims += drawEllipse(x - Math.sign(x), y - 2, radius, radius * 0.85);
    // The second ellipse fills the bank between the puff and its base.
    return (
      drawEllipse(x, y, radius, radius * 0.85) +
      drawEllipse(x, baseY + puffRadius, puffRadius * 1.6, lift + puffRadius)
    );
  });
  return [
    { paint: 'accent', path: rims, opacity: 0.75 - depth * 0.6 },
    { paint, path: puffs + drawBand(context, baseY, bottom + puffRadius) },
  ];
}

export function drawSky(context: DrawingContext): Layer[] {
  const puffScale = context.foregroundScale ** 0.6;
  return [
    drawStars(context),
    drawClouds(context),
    ...drawCloudBank(context, 'glow', 0.06, 15, 88),
    drawFlock(context),
    ...drawCloudBank(context, 'haze', 0.28, 19 * puffScale, 58),
    ...drawCloudBank(context, 'middle', 0.56, 24 * puffScale, 38),
    ...drawCloudBank(context, 'near', 0.86, 30 * puffScale, 22),
  ];
}
