// Renders the icons of the app and the extension from the SVG files in apps/mobile/assets/source.
import path from 'node:path';
import sharp, { type Sharp } from 'sharp';

const ASSET_DIRECTORY = path.join(import.meta.dirname, '../apps/mobile/assets');
const EXTENSION_ICON_DIRECTORY = path.join(import.meta.dirname, '../apps/extension/public/icon');
const EXTENSION_ICON_SIZES_PX = [16, 32, 48, 128];
const ICON_SIZE_PX = 1024;
/** An Android launcher shows the central 72 dp of a 108 dp adaptive icon. */
const ADAPTIVE_ICON_SIZE_PX = (ICON_SIZE_PX * 108) / 72;
const DIE_SIZE_PX = 800;
const FAVICON_SIZE_PX = 64;

function renderSource(fileName: string, sizePx: number): Sharp {
  return sharp(path.join(ASSET_DIRECTORY, 'source', fileName)).resize(sizePx, sizePx);
}

function renderAdaptiveLayer(fileName: string): Sharp {
  const margin = (ADAPTIVE_ICON_SIZE_PX - DIE_SIZE_PX) / 2;
  const margins = { top: margin, right: margin, bottom: margin, left: margin };
  return renderSource(fileName, DIE_SIZE_PX).extend({ ...margins, background: 'transparent' });
}

async function renderIcon(): Promise<Sharp> {
  const margin = (ADAPTIVE_ICON_SIZE_PX - ICON_SIZE_PX) / 2;
  const icon = await renderSource('background.svg', ADAPTIVE_ICON_SIZE_PX)
    .extract({ left: margin, top: margin, width: ICON_SIZE_PX, height: ICON_SIZE_PX })
    .composite([{ input: await renderSource('die.svg', DIE_SIZE_PX).toBuffer() }])
    .toBuffer();
  // The App Store rejects an icon that has an alpha channel.
  return sharp(icon).removeAlpha();
}

const imagesByFileName = {
  'icon.png': await renderIcon(),
  'adaptiveIconBackground.png': renderSource('background.svg', ADAPTIVE_ICON_SIZE_PX),
  'adaptiveIconForeground.png': renderAdaptiveLayer('die.svg'),
  'adaptiveIconMonochrome.png': renderAdaptiveLayer('dieMonochrome.svg'),
  'splash.png': renderSource('die.svg', ICON_SIZE_PX),
  'favicon.png': renderSource('die.svg', FAVICON_SIZE_PX),
};

for (const [fileName, image] of Object.entries(imagesByFileName)) {
  await image.png({ compressionLevel: 9 }).toFile(path.join(ASSET_DIRECTORY, fileName));
}

for (const sizePx of EXTENSION_ICON_SIZES_PX) {
  await renderSource('die.svg', sizePx).toFile(
    path.join(EXTENSION_ICON_DIRECTORY, `${sizePx}.png`),
  );
}
