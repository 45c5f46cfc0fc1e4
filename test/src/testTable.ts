import type { Campaign } from '@tableside/core/campaign';
import type { DeviceProfile } from '@tableside/core/pairing';
import { RETRY_DELAY_MS } from '@tableside/core/sessionClient';
import type { TableState } from '@tableside/core/sessionHost';
import { findDeviceByToken } from '@tableside/core/tableSession';
import { startFaultProxy, type FaultProxy } from './faultProxy.ts';
import { createActiveCampaign } from './fixtures.ts';
import { createManualClock, type ManualClock } from './manualClock.ts';
import {
  joinTestClient,
  startTestHost,
  waitForSessionState,
  type TableAddress,
  type TestClient,
} from './testClient.ts';
import { openTestCore, type TestCore } from './testCore.ts';

/** A client with its own clock, which reaches the host through its own fault proxy. */
export interface TestDevice extends TestClient {
  readonly deviceId: string;
  readonly clock: ManualClock;
  readonly proxy: FaultProxy;
  /** Takes the proxy offline, and resolves once the client has noticed. */
  disconnect(): Promise<void>;
  /** Brings the proxy online, and resolves once the client has caught up. */
  reconnect(): Promise<void>;
}

export interface TestTable extends TableAddress {
  readonly core: TestCore;
  readonly campaign: Campaign;
  getState(): TableState;
  joinDisplay(clock?: ManualClock): Promise<TestDevice>;
  joinPlayer(displayName?: string, clock?: ManualClock): Promise<TestDevice>;
}

export function waitForConnection(client: TestClient, isConnected: boolean): Promise<void> {
  return waitForSessionState(
    client,
    (state) => state.status === 'paired' && state.isConnected === isConnected,
  );
}

/** Hosts an active campaign on loopback. */
export async function openTestTable(): Promise<TestTable> {
  const core = await openTestCore();
  const campaign = await createActiveCampaign(core);
  const { address, sessionCode } = await startTestHost(core);
  const { getState } = core.host.tableStore;

  async function joinDevice(
    profile?: DeviceProfile,
    clock = createManualClock(),
  ): Promise<TestDevice> {
    const proxy = await startFaultProxy(address.port);
    const client = await joinTestClient(
      { address: { ...address, port: proxy.port }, sessionCode },
      profile,
      clock,
    );
    const device = findDeviceByToken(
      getState().devices,
      client.getPairedState().pairing.deviceToken,
    );
    if (!device) throw new Error('the host has no device with the client’s deviceToken');

    return {
      ...client,
      deviceId: device.id,
      clock,
      proxy,
      disconnect() {
        proxy.setOnline(false);
        return waitForConnection(client, false);
      },
      reconnect() {
        proxy.setOnline(true);
        clock.advance(RETRY_DELAY_MS);
        return waitForConnection(client, true);
      },
    };
  }

  return {
    core,
    campaign,
    address,
    sessionCode,
    getState,
    joinDisplay: (clock) => joinDevice(undefined, clock),
    joinPlayer: (displayName = 'Player one', clock) =>
      joinDevice({ kind: 'player', displayName }, clock),
  };
}
