import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import type { DisplayAsset } from '@tableside/core/sessionHost';
import type { Plugin } from 'vite';

const CONTENT_TYPES: Record<string, string> = {
  '.html': 'text/html; charset=utf-8',
  '.js': 'text/javascript; charset=utf-8',
  '.woff2': 'font/woff2',
};

// Older Safari versions do not match ws: against 'self'.
const CONTENT_SECURITY_POLICY =
  "default-src 'self'; connect-src 'self' ws:; style-src 'unsafe-inline'; img-src 'self' data: blob:; media-src data:";

const EXCLUDED_MODULE_PATTERN =
  /node_modules\/(zod|drizzle-orm|@shopify|react-native-reanimated)\//;

function createAsset(fileName: string, body: string | Uint8Array): DisplayAsset {
  const contentType = CONTENT_TYPES[path.extname(fileName)];
  if (!contentType) throw new Error(`CONTENT_TYPES has no entry for fileName ${fileName}`);

  return {
    headers: {
      'Content-Type': contentType,
      // Browsers accept Brotli only over HTTPS.
      'Content-Encoding': 'gzip',
      'Content-Security-Policy': CONTENT_SECURITY_POLICY,
      // Every file except the page has a content hash in its name.
      'Cache-Control': fileName === 'index.html' ? 'no-cache' : 'max-age=31536000, immutable',
    },
    base64Body: gzipSync(body, { level: 9 }).toString('base64'),
  };
}

/** Writes the built page as one module, dist/embedded.js, which the phone and the desktop bundle. */
export function createEmbedPlugin(): Plugin {
  return {
    name: 'tableside-embed',
    renderChunk(_code, chunk) {
      for (const [moduleId, { renderedLength }] of Object.entries(chunk.modules)) {
        if (renderedLength > 0 && EXCLUDED_MODULE_PATTERN.test(moduleId)) {
          this.error(`${moduleId} is too large for the display page; import only its types`);
        }
      }
    },
    transformIndexHtml: (_html, { chunk }) =>
      chunk?.dynamicImports.map((fileName) => ({
        tag: 'link',
        attrs: { rel: 'modulepreload', href: `/${fileName}` },
        injectTo: 'head',
      })),
    async writeBundle(_options, bundle) {
      const assets = Object.values(bundle).map((file) => [
        file.fileName === 'index.html' ? '/' : `/${file.fileName}`,
        createAsset(file.fileName, file.type === 'chunk' ? file.code : file.source),
      ]);
      await writeFile(
        path.join(import.meta.dirname, '../dist/embedded.js'),
        `export default ${JSON.stringify(Object.fromEntries(assets))};\n`,
      );
    },
  };
}
