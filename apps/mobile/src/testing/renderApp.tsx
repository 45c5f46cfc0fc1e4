import { afterEach } from '@jest/globals';
import type { AppCore } from '@tableside/core/appCore';
import type { Campaign } from '@tableside/core/campaign';
import { DAY_MS } from '@tableside/core/entitlement';
import type { GameSystemId } from '@tableside/core/gameSystems';
import type { DeviceProfile } from '@tableside/core/pairing';
import {
  addCleanup,
  createActiveCampaign,
  joinTestClient,
  LOOPBACK_HOST,
  openTestCore,
  runCleanups,
  type TestClient,
} from '@tableside/test';
import {
  cleanup,
  configure,
  render,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { Dimensions, type AccessibilityState } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { TestInstance } from 'test-renderer';
import { App } from '../App.tsx';
import type { TabRoutes } from '../navigation/routes.ts';
import {
  mockAppState,
  mockKeyboardState,
  PHONE_WINDOW,
  startLayoutEvents,
} from './deviceEvents.ts';
import { createTestServices, type TestServices } from './testServices.tsx';

const PHONE_INSETS = { top: 47, right: 0, bottom: 34, left: 0 };

configure({ asyncUtilTimeout: 15_000 });
afterEach(runCleanups);

const user = userEvent.setup();

/** Throws while the control would ignore a press, as a virtualised list does until its layout. */
function getPressableControl(name: string | RegExp, role: string): TestInstance {
  // A failing getByRole formats the whole element tree, which is too slow to do on every poll.
  const [control, ...otherControls] = screen.queryAllByRole(role, { name });
  if (!control || otherControls.length > 0) {
    throw new Error(`expected one element with role ${role} and name ${String(name)}`);
  }
  if ((control.props.accessibilityState as AccessibilityState | undefined)?.disabled) {
    throw new Error(`${String(name)} is disabled`);
  }
  for (let view = control.parent; view; view = view.parent) {
    if (view.props.pointerEvents === 'none') {
      throw new Error(`${String(name)} is inside a view with pointerEvents "none"`);
    }
  }
  return control;
}

/** Waits until the control with `role` and `name` is enabled, then presses it. */
export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  const control = await waitFor(() => getPressableControl(name, role), {
    onTimeout(error) {
      // If the control is missing, this throws an error that includes the element tree.
      screen.getByRole(role, { name });
      return error;
    },
  });
  await user.press(control);
}

/** Waits for the input with `label`, then replaces its text. */
export async function fillField(label: string, text: string): Promise<void> {
  await user.paste(await screen.findByLabelText(label), text);
}

export async function renderOnDevice(element: ReactElement, window = PHONE_WINDOW): Promise<void> {
  // Sockets and SQLite update the app outside any user event, so act() cannot wrap those updates.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  Dimensions.set({ window, screen: window });
  mockAppState();
  mockKeyboardState();

  const initialMetrics = { insets: PHONE_INSETS, frame: { x: 0, y: 0, ...window } };
  await render(<SafeAreaProvider initialMetrics={initialMetrics}>{element}</SafeAreaProvider>);
  addCleanup(cleanup);
  startLayoutEvents();
}

/** An unmounted app saves its drafts and a backup before it closes its database. */
function waitForConnectionCount({ sqlite }: TestServices, maxCount: number): Promise<void> {
  return waitFor(
    () => {
      if (sqlite.connectionCount > maxCount) {
        throw new Error(`connectionCount ${sqlite.connectionCount} exceeds maxCount ${maxCount}`);
      }
    },
    { interval: 5 },
  );
}

/** Starts the app on whatever `services` have stored: with new services, a fresh install. */
export async function launchApp(
  services = createTestServices(),
  window = PHONE_WINDOW,
): Promise<void> {
  const { connectionCount } = services.sqlite;
  addCleanup(() => waitForConnectionCount(services, connectionCount));
  await renderOnDevice(<App services={services} />, window);
}

export async function restartApp(services: TestServices): Promise<void> {
  const { connectionCount } = services.sqlite;
  await screen.unmount();
  await waitForConnectionCount(services, connectionCount - 1);
  await launchApp(services);
}

interface RenderAppOptions {
  system?: GameSystemId;
  initialTab?: keyof TabRoutes;
  /** Day 8 is the first on which the trial has expired. */
  trialDay?: number;
  window?: typeof PHONE_WINDOW;
  services?: TestServices;
  /** Stores data through the app's commands, on day 1, before the app starts. */
  seedData?: (core: AppCore, campaign: Campaign) => Promise<unknown>;
}

interface RenderedApp {
  services: TestServices;
  /** Joins the app's table over loopback, as the table display unless `profile` is given. */
  joinTable(profile?: DeviceProfile): Promise<TestClient>;
}

/** Starts the app as a GM with an active campaign. */
export async function renderApp(options: RenderAppOptions = {}): Promise<RenderedApp> {
  const { initialTab = 'Campaign', trialDay = 1, services = createTestServices() } = options;
  const core = await openTestCore(services);
  const campaign = await createActiveCampaign(core, options.system);
  await options.seedData?.(core, campaign);
  const { sessionCode } = core.host.tableStore.getState();
  await core.close();
  services.clock.advance((trialDay - 1) * DAY_MS);

  await launchApp(services, options.window);
  await pressControl(initialTab, 'tab');

  return {
    services,
    async joinTable(profile) {
      const port = await services.tcpServer.getPort();
      return joinTestClient({ address: { host: LOOPBACK_HOST, port }, sessionCode }, profile);
    },
  };
}
