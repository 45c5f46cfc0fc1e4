import path from 'node:path';
import type { Browser, Page, ViewportSize } from '@playwright/test';
import type { BuildSettings } from '@tableside/core/backendClients';
import { DAY_MS } from '@tableside/core/entitlement';
import { formatInvitationUrl } from '@tableside/core/pairing';
import { PROTOCOL_VERSION } from '@tableside/core/protocol';
import type { NetworkAddress } from '@tableside/core/services';
import { startDesktopServer } from '@tableside/desktop/server';
import {
  addCleanup,
  createTemporaryDirectory,
  createTestCoreServices,
  LOOPBACK_HOST,
  openTestCore,
  type TableAddress,
  type TestCore,
} from '@tableside/test';
import { TABLE_HOST } from './chromium.ts';

const WEB_DIRECTORY = path.join(import.meta.dirname, '../../apps/desktop/dist');

export const VIEWPORTS = {
  smallPhone: { width: 360, height: 740 },
  phone: { width: 390, height: 844 },
  phoneLandscape: { width: 844, height: 390 },
  tablet: { width: 1366, height: 900 },
  tv720: { width: 1280, height: 720 },
  tv1080: { width: 1920, height: 1080 },
  tv4k: { width: 3840, height: 2160 },
};

/** The status bar, the camera cutout and the home bar of each phone, in points. */
const SAFE_AREA_INSETS = new Map([
  [VIEWPORTS.smallPhone, { top: 24, bottom: 24, left: 0, right: 0 }],
  [VIEWPORTS.phone, { top: 47, bottom: 34, left: 0, right: 0 }],
  [VIEWPORTS.phoneLandscape, { top: 0, bottom: 21, left: 47, right: 47 }],
]);

export interface TableOptions {
  viewport?: ViewportSize;
  /** Gives each page with a phone's viewport that phone's safe-area insets. */
  hasSafeAreas?: boolean;
  /** Stores data through the app's commands, on day 1, before the app starts. */
  seedData?: (core: TestCore) => Promise<unknown>;
  seed?: number;
  trialDay?: number;
  buildSettings?: BuildSettings;
  addresses?: NetworkAddress[];
}

/** The production desktop app on temporary files, with the GM's window open. */
export interface Table {
  readonly gm: Page;
  getAppUrl(): string;
  /** Resolves once the host is listening. */
  getAddress(): Promise<TableAddress>;
  getInvitationUrl(): Promise<string>;
  /** Opens a blank page with its own storage, as on another device. */
  openDevice(viewport: ViewportSize): Promise<Page>;
  joinDisplay(viewport?: ViewportSize): Promise<Page>;
  joinPlayer(name: string, viewport?: ViewportSize): Promise<Page>;
  /** Stops the desktop server, starts another on the same files, and loads it in `gm`. */
  restart(): Promise<void>;
}

export async function joinAsDisplay(page: Page, invitationUrl: string): Promise<Page> {
  await page.goto(invitationUrl);
  await page.getByRole('button', { name: 'This is the table display' }).click();
  await page.getByLabel('Display menu').waitFor();
  return page;
}

export async function joinAsPlayer(page: Page, invitationUrl: string, name: string): Promise<Page> {
  await page.goto(invitationUrl);
  await page.getByRole('button', { name: 'I’m a player' }).click();
  await page.getByLabel('Your name').fill(name);
  await page.getByRole('button', { name: 'Join table' }).click();
  await page.getByRole('button', { name: 'Menu' }).waitFor();
  return page;
}

export async function startTable(browser: Browser, options: TableOptions = {}): Promise<Table> {
  const { trialDay = 1, addresses = [{ interfaceName: 'en0', address: TABLE_HOST }] } = options;
  const dataDirectory = createTemporaryDirectory();
  const services = createTestCoreServices(dataDirectory, options.seed);
  services.clock.setTime(Date.now() - (trialDay - 1) * DAY_MS);

  const core = await openTestCore(services);
  await options.seedData?.(core);
  const { sessionCode, system } = core.host.tableStore.getState();
  await core.close();

  const serverOptions = {
    webDirectory: WEB_DIRECTORY,
    buildSettings: options.buildSettings,
    dataDirectory,
    port: 0,
    tcpServer: services.tcpServer,
    networkInterfaces: { listAddresses: () => Promise.resolve(addresses) },
  };
  let server = await startDesktopServer(serverOptions);
  addCleanup(() => server.close());

  async function openDevice(viewport: ViewportSize): Promise<Page> {
    const context = await browser.newContext({ viewport });
    const pageErrors: Error[] = [];
    context.on('weberror', (webError) => pageErrors.push(webError.error()));
    addCleanup(async () => {
      await context.close();
      if (pageErrors[0]) throw pageErrors[0];
    });
    const page = await context.newPage();
    const insets = options.hasSafeAreas && SAFE_AREA_INSETS.get(viewport);
    if (insets) {
      const session = await context.newCDPSession(page);
      await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
    }
    return page;
  }

  async function getInvitationUrl(): Promise<string> {
    const port = await services.tcpServer.getPort();
    return formatInvitationUrl({
      v: PROTOCOL_VERSION,
      host: TABLE_HOST,
      port,
      sessionCode,
      sys: system,
    });
  }

  const gm = await openDevice(options.viewport ?? VIEWPORTS.phone);
  await gm.goto(server.url);

  return {
    gm,
    getAppUrl: () => server.url,
    getAddress: async () => ({
      address: { host: LOOPBACK_HOST, port: await services.tcpServer.getPort() },
      sessionCode,
    }),
    getInvitationUrl,
    openDevice,
    joinDisplay: async (viewport = VIEWPORTS.tv1080) =>
      joinAsDisplay(await openDevice(viewport), await getInvitationUrl()),
    joinPlayer: async (name, viewport = VIEWPORTS.phone) =>
      joinAsPlayer(await openDevice(viewport), await getInvitationUrl(), name),
    async restart() {
      await server.close();
      server = await startDesktopServer(serverOptions);
      await gm.goto(server.url);
    },
  };
}
