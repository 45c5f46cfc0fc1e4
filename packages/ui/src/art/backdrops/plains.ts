import {
  drawClouds,
  drawEllipse,
  drawFlock,
  drawGrass,
  drawHills,
  drawMist,
  drawRandomOutline,
  drawSparks,
  drawStars,
  drawTaper,
  repeatShape,
  type DrawingContext,
  type Layer,
} from '../drawing/index.ts';

const LANDMARKS = [
  // Standing stones.
  'm-14 0l1-24l-3-1l1-6l30-1l1 7l-3 1l1 24h-8l-1-23h-10l-1 23zm-13 0l1-17l5-2l2 19zm47 0l2-14l5 1l1 13z',
  // A windmill.
  'm-9 0l4-29l1-1l-12 12l-4-5l18-11l-15-16l5-4l12 18l16-15l4 5l-18 12l15 16l-5 4l-7-12l4 26z',
  // A watchtower beside a barn.
  'm-20 0l2-36l-2-2v-7h4v3h3v-3h4v3h3v-3h4v7l-2 2l1 18h20l8 9h-3v9z',
];

function drawOak({ getRandom }: DrawingContext, x: number, y: number, height: number): string {
  const limbs = repeatShape(3, (index) => {
    const lean = (index - 1) * height * 0.3;
    return drawTaper([x, y], [x + lean, y - height * 0.7], height * 0.11, -lean * 0.5);
  });
  const foliage = repeatShape(46, () => {
    const angle = getRandom(0, Math.PI);
    const distance = height * Math.sqrt(getRandom(0.01, 0.17));
    const radius = height * getRandom(0.07, 0.14);
    return drawEllipse(
      x + Math.cos(angle) * distance,
      y - height * 0.54 - Math.sin(angle) * distance,
      radius,
      radius * 0.7,
    );
  });
  return limbs + foliage;
}

export function drawPlains(context: DrawingContext): Layer[] {
  const { bottom, foregroundScale, getRandom, getGroundY, repeatAcross, repeatBeside } = context;
  const farY = getGroundY(0.06);
  const landmarks = repeatBeside(108, 260, (x) =>
    drawRandomOutline(context, LANDMARKS, x, farY, getRandom(0.8, 1)),
  );
  const oaks = repeatBeside(172, 130, (x) =>
    drawOak(context, x, getGroundY(0.62), getRandom(75, 125)),
  );
  const grass = repeatAcross(11 * foregroundScale, (x) =>
    drawGrass(context, x, bottom, getRandom(14, 32) * foregroundScale),
  );

  return [
    drawStars(context),
    drawClouds(context),
    drawFlock(context),
    { paint: 'haze', path: landmarks + drawHills(context, farY, 9, 100) },
    drawMist(context, getGroundY(0.26), 26, 0.8),
    { paint: 'far', path: drawHills(context, getGroundY(0.36), 20 * foregroundScale, 130) },
    drawMist(context, getGroundY(0.54), 28, 0.45),
    {
      paint: 'middle',
      path: drawHills(context, getGroundY(0.6), 18 * foregroundScale, 150) + oaks,
    },
    { paint: 'near', path: drawHills(context, getGroundY(0.9), 16 * foregroundScale, 170) },
    { paint: 'ink', path: grass + drawHills(context, bottom - 2, 6, 60) },
    ...drawSparks(context, 70, 4000),
  ];
}
