import { formatInvitationUrl } from '@tableside/core/pairing';
import { createActiveCampaign, openTestCore, startTestHost } from '@tableside/test';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import {
  createTestServices,
  fillField,
  launchApp,
  pressControl,
  pressHardwareBack,
} from '../../../testing/index.ts';

export async function startTable() {
  const core = await openTestCore();
  await createActiveCampaign(core);
  const { address, sessionCode } = await startTestHost(core);
  return { core, invitation: { v: 1, ...address, sessionCode, sys: 'dnd5e' } };
}

export async function launchPlayerMode(services = createTestServices()) {
  await launchApp(services);
  await pressControl('I’m a player');
}

export async function scanInvitation(invitation) {
  await fireEvent(await screen.findByLabelText('Camera'), 'scan', formatInvitationUrl(invitation));
}

export async function submitPlayerName() {
  await pressControl(/I’m a player/);
  await fillField('Your name', 'Player one');
  await pressControl('Join table');
}

export async function joinAsPlayer() {
  const { core, invitation } = await startTable();
  const services = { ...createTestServices(), haptics: { play: jest.fn() } };
  await launchPlayerMode(services);
  await scanInvitation(invitation);
  await submitPlayerName();
  await screen.findByText('Joined as Player one');
  const { getState } = core.host.tableStore;
  return {
    core,
    services,
    getState,
    campaignId: getState().campaign.id,
    deviceId: getState().devices[0].id,
  };
}

/** iOS has no system back action, so there it presses the button named `iosButtonName`. */
export function pressBack(iosButtonName = 'Back') {
  return Platform.OS === 'android' ? pressHardwareBack() : pressControl(iosButtonName);
}
