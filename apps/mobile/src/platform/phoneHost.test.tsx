import {
  addTestMonsters,
  createActiveCampaign,
  createLoopbackTcpServer,
  LOOPBACK_HOST,
  openTestCore,
} from '@tableside/test';
import { fireEvent, screen } from '@testing-library/react-native';
import { NativeModules } from 'react-native';
import { App } from '../App.tsx';
import { createTestServices, fillField, pressControl, renderOnDevice } from '../testing/index.ts';
import { createTcpServer } from './tcpServer.ts';
import { createTcpSocketsModule } from './testing/tcpSocketsModule.ts';

NativeModules.TcpSockets = createTcpSocketsModule();
const { createServer } = jest.requireActual('react-native-tcp-socket');

async function createGmServices() {
  const tcpServer = createLoopbackTcpServer(createTcpServer(createServer, LOOPBACK_HOST));
  const services = { ...createTestServices(), tcpServer };
  const core = await openTestCore(services);
  await addTestMonsters(core, await createActiveCampaign(core), ['dnd5e:goblin']);
  await core.close();
  return services;
}

test('Player Mode follows a fight hosted by the phone’s TCP adapter on a loopback socket', async () => {
  await renderOnDevice(
    <>
      <App services={await createGmServices()} />
      <App services={createTestServices()} />
    </>,
  );
  await pressControl('Session', 'tab');
  const qrCode = await screen.findByLabelText(/^QR code for/);
  await pressControl('I’m a player');
  await fireEvent(
    await screen.findByLabelText('Camera'),
    'scan',
    qrCode.props['aria-label'].split(' ').at(-1),
  );
  await pressControl(/I’m a player/);
  await fillField('Your name', 'Player one');
  await pressControl('Join table');
  await screen.findByText('Joined as Player one');

  await pressControl('Combat', 'tab');
  await pressControl('Reveal all');

  expect(await screen.findByLabelText('Goblin, Healthy')).toBeOnTheScreen();
});
