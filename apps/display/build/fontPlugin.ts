import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { FONT_FAMILIES, type FontFamily } from '@tableside/ui/fonts';
import subsetFont from 'subset-font';
import type { Plugin } from 'vite';

const require = createRequire(import.meta.url);

const FONT_DIRECTORIES: Record<FontFamily, string> = {
  Inter_400Regular: 'inter/400Regular',
  Inter_600SemiBold: 'inter/600SemiBold',
  Inter_700Bold: 'inter/700Bold',
  CrimsonPro_400Regular: 'crimson-pro/400Regular',
  CrimsonPro_400Regular_Italic: 'crimson-pro/400Regular_Italic',
  CrimsonPro_700Bold: 'crimson-pro/700Bold',
  CrimsonPro_700Bold_Italic: 'crimson-pro/700Bold_Italic',
  Cinzel_700Bold: 'cinzel/700Bold',
  PirataOne_400Regular: 'pirata-one/400Regular',
};

// Basic Latin to Latin Extended-A, and punctuation. The browser's own fonts supply the rest.
const LATIN_CODE_POINT_COUNT = 0x180;
const SUBSET_TEXT = `${String.fromCodePoint(...Array(LATIN_CODE_POINT_COUNT).keys())}–—‘’“”•…−→`;

async function createFontSubset(fontFamily: FontFamily): Promise<Uint8Array> {
  const specifier = `@expo-google-fonts/${FONT_DIRECTORIES[fontFamily]}/${fontFamily}.ttf`;
  return subsetFont(await readFile(require.resolve(specifier)), SUBSET_TEXT, {
    targetFormat: 'woff2',
  });
}

/** Emits a WOFF2 subset of each theme font and declares it in the page. */
export function createFontPlugin(): Plugin {
  const fontFaceRules: string[] = [];

  return {
    name: 'tableside-fonts',
    async renderStart() {
      for (const fontFamily of Object.values(FONT_FAMILIES)) {
        const source = await createFontSubset(fontFamily);
        const referenceId = this.emitFile({ type: 'asset', name: `${fontFamily}.woff2`, source });
        const url = `/${this.getFileName(referenceId)}`;
        fontFaceRules.push(
          `@font-face{font-family:${fontFamily};src:url(${url});font-display:swap}`,
        );
      }
    },
    transformIndexHtml: () => [
      { tag: 'style', children: fontFaceRules.join(''), injectTo: 'head' },
    ],
  };
}
