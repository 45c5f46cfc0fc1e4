import sharp from 'sharp';

const TREE_CENTERS = [
  [110, 120],
  [250, 70],
  [90, 760],
  [330, 810],
  [960, 130],
  [1110, 260],
  [1060, 780],
];

/** Returns a PNG of a map with a printed grid of 12 × 9 squares. */
export function renderMeadowMap(): Promise<Buffer> {
  const trees = TREE_CENTERS.map(
    ([x, y]) =>
      `<circle cx="${x}" cy="${y}" r="70" fill="#44733f" stroke="#2f5530" stroke-width="22"/>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900">
    <pattern id="grid" width="100" height="100" patternUnits="userSpaceOnUse">
      <rect width="100" height="100" fill="none" stroke="#000" stroke-opacity="0.3" stroke-width="3"/>
    </pattern>
    <rect width="1200" height="900" fill="#7ba35c"/>
    <path d="M0 500C300 380 800 520 1200 420" fill="none" stroke="#c2a672" stroke-width="110"/>
    <path d="M560 0C760 300 520 600 720 900" fill="none" stroke="#5f9db3" stroke-width="130"/>
    <rect x="530" y="390" width="220" height="130" fill="#9a6a3a" stroke="#5a3b1f" stroke-width="10"/>
    ${trees.join('')}
    <rect width="1200" height="900" fill="url(#grid)"/>
  </svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}
