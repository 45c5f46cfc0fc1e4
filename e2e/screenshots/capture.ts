import type { Page, ViewportSize } from '@playwright/test';
import { GAME_SYSTEM_IDS, type GameSystemId } from '@tableside/core/gameSystems';
import { test, VIEWPORTS, type Table, type TableOptions } from '../support/index.ts';
import { scaleFonts, setWindowFontScale } from './fontScale.ts';

// Longer than the longest transition.
const SETTLE_DURATION_MS = 400;
const LARGE_FONT_SCALE = 2;

type ViewportName = keyof typeof VIEWPORTS;

const APP_VIEWPORT_NAMES: ViewportName[] = ['smallPhone', 'phone', 'phoneLandscape', 'tablet'];
export const TV_VIEWPORT_NAMES: ViewportName[] = ['tv720', 'tv1080', 'tv4k'];

interface ScenarioContext {
  system: GameSystemId;
  viewport: ViewportSize;
  /** The GM's window has `viewport` unless `options` sets another. */
  startTable(options?: TableOptions): Promise<Table>;
  /**
   * Writes screenshots/SYSTEM/VIEWPORT/SCENARIO-`name`.png. The `phone` viewport also writes the
   * page at 200% font scale, to the `largeText` directory.
   */
  capturePage(page: Page, name: string): Promise<void>;
}

async function saveScreenshot(page: Page, path: string): Promise<void> {
  await page.waitForTimeout(SETTLE_DURATION_MS);
  await page.screenshot({ path });
}

async function saveLargeTextScreenshot(page: Page, path: string): Promise<void> {
  const restoreHandle = await page.evaluateHandle(setWindowFontScale, LARGE_FONT_SCALE);
  await page.waitForTimeout(SETTLE_DURATION_MS);
  const animationsHandle = await page.evaluateHandle(scaleFonts, LARGE_FONT_SCALE);
  await saveScreenshot(page, path);
  await animationsHandle.evaluate((animations) => animations.forEach((item) => item.cancel()));
  await restoreHandle.evaluate((restoreFontScale) => restoreFontScale());
}

/** Runs the scenario in each theme and viewport. Select one with `--grep "combat dnd5e phone$"`. */
export function defineScenario(
  scenarioName: string,
  runScenario: (context: ScenarioContext) => Promise<void>,
  viewportNames = APP_VIEWPORT_NAMES,
): void {
  for (const system of GAME_SYSTEM_IDS) {
    for (const viewportName of viewportNames) {
      const viewport = VIEWPORTS[viewportName];
      test(`${scenarioName} ${system} ${viewportName}`, ({ startTable }) =>
        runScenario({
          system,
          viewport,
          startTable: (options) => startTable({ viewport, hasSafeAreas: true, ...options }),
          async capturePage(page, name) {
            const fileName = `${scenarioName}-${name}.png`;
            await saveScreenshot(page, `screenshots/${system}/${viewportName}/${fileName}`);
            if (viewportName === 'phone')
              await saveLargeTextScreenshot(page, `screenshots/${system}/largeText/${fileName}`);
          },
        }));
    }
  }
}
