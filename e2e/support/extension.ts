import { existsSync } from 'node:fs';
import path from 'node:path';
import { chromium, type BrowserContext, type Download, type Page } from '@playwright/test';
import { addCleanup, createTemporaryDirectory } from '@tableside/test';
import { getChromiumPath, getLaunchOptions } from './chromium.ts';

const EXTENSION_DIRECTORY = path.join(
  import.meta.dirname,
  '../../apps/extension/.output/chrome-mv3',
);
const POPUP_VIEWPORT = { width: 380, height: 600 };

export interface ExtensionBrowser {
  readonly context: BrowserContext;
  readonly popup: Page;
  /** Opens `url`, presses the extension's toolbar button, and loads `popup`. */
  openPopup(url: string): Promise<void>;
}

/** Starts Chromium with the built extension. No outside host name resolves in it. */
export async function launchExtensionBrowser(): Promise<ExtensionBrowser> {
  if (!existsSync(EXTENSION_DIRECTORY))
    throw new Error('The built extension is required: run npm run build:extension');

  const context = await chromium.launchPersistentContext(createTemporaryDirectory(), {
    // The headless shell does not run extensions.
    executablePath: getChromiumPath(),
    args: [...(getLaunchOptions().args ?? []), '--enable-unsafe-extension-debugging'],
    ignoreDefaultArgs: ['--disable-extensions'],
    viewport: POPUP_VIEWPORT,
  });
  addCleanup(() => context.close());
  const browser = context.browser();
  if (!browser) throw new Error('context has no browser');
  const session = await browser.newBrowserCDPSession();
  const { id: extensionId } = await session.send('Extensions.loadUnpacked', {
    path: EXTENSION_DIRECTORY,
  });
  const tab = context.pages()[0] ?? (await context.newPage());
  const popup = await context.newPage();

  return {
    context,
    popup,
    async openPopup(url) {
      await tab.goto(url);
      await tab.bringToFront();
      const { targetInfos } = await session.send('Target.getTargets', {
        filter: [{ type: 'tab' }],
      });
      const target = targetInfos.find((targetInfo) => targetInfo.url === url);
      if (!target) throw new Error(`no tab has url ${url}`);
      await session.send('Extensions.triggerAction', {
        id: extensionId,
        targetId: target.targetId,
      });
      // The press grants activeTab. Playwright cannot drive the toolbar's own popup,
      // so a background tab loads the same page.
      await popup.goto(`chrome-extension://${extensionId}/popup.html`);
    },
  };
}

/** Presses the button `label`, and returns the paths of its `fileCount` downloads, by name. */
export async function downloadFiles(popup: Page, label: string, fileCount = 1): Promise<string[]> {
  const downloads: Download[] = [];
  await Promise.all([
    popup.waitForEvent('download', (download) => downloads.push(download) === fileCount),
    // Rows that are still loading move the button, which a click could then miss.
    popup.getByRole('button', { name: label }).press('Enter'),
  ]);
  downloads.sort((first, second) =>
    first.suggestedFilename().localeCompare(second.suggestedFilename()),
  );
  return Promise.all(downloads.map((download) => download.path()));
}
