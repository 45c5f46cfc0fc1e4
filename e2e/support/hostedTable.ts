import type { Campaign } from '@tableside/core/campaign';
import type { GameSystemId } from '@tableside/core/gameSystems';
import { formatInvitationUrl } from '@tableside/core/pairing';
import { PROTOCOL_VERSION } from '@tableside/core/protocol';
import { createActiveCampaign, openTestCore, startTestHost, type TestCore } from '@tableside/test';
import { TABLE_HOST } from './chromium.ts';

interface HostedTable {
  core: TestCore;
  campaign: Campaign;
  invitationUrl: string;
}

/** Hosts a table without the GM's window, for a test that drives the display through commands. */
export async function hostTable(system: GameSystemId): Promise<HostedTable> {
  const core = await openTestCore();
  const campaign = await createActiveCampaign(core, system);
  const { address, sessionCode } = await startTestHost(core);
  const invitation = { v: PROTOCOL_VERSION, host: TABLE_HOST, port: address.port, sessionCode };
  return { core, campaign, invitationUrl: formatInvitationUrl({ ...invitation, sys: system }) };
}
