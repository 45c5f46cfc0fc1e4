import type { Page, ViewportSize } from '@playwright/test';
import { GAME_SYSTEM_IDS, type GameSystemId } from '@tableside/core/gameSystems';
import { test, VIEWPORTS, type Table, type TableOptions } from '../support/index.ts';

// Longer than the longest transition.
const SETTLE_DURATION_MS = 400;

type ViewportName = keyof typeof VIEWPORTS;

const APP_VIEWPORT_NAMES: ViewportName[] = ['smallPhone', 'phone', 'phoneLandscape', 'tablet'];
export const TV_VIEWPORT_NAMES: ViewportName[] = ['tv720', 'tv1080', 'tv4k'];

interface ScenarioContext {
  system: GameSystemId;
  viewport: ViewportSize;
  /** The GM's window has `viewport` unless `options` sets another. */
  startTable(options?: TableOptions): Promise<Table>;
  /** Writes screenshots/SYSTEM/VIEWPORT/SCENARIO-`name`.png. */
  capturePage(page: Page, name: string): Promise<void>;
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
          startTable: (options) => startTable({ viewport, ...options }),
          async capturePage(page, name) {
            await page.waitForTimeout(SETTLE_DURATION_MS);
            await page.screenshot({
              path: `screenshots/${system}/${viewportName}/${scenarioName}-${name}.png`,
            });
          },
        }));
    }
  }
}
