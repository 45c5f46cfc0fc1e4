import { connect } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { NativeModules } from 'react-native';
import { createTcpServer } from './tcpServer.ts';
import { createTcpSocketsModule } from './testing/tcpSocketsModule.ts';

NativeModules.TcpSockets = createTcpSocketsModule();
const { createServer } = jest.requireActual('react-native-tcp-socket');
const tcpServer = createTcpServer(createServer, '127.0.0.1');

let listener, client, connection, closed;

beforeEach(async () => {
  const accepted = Promise.withResolvers();
  closed = Promise.withResolvers();
  listener = await tcpServer.listen(0, (acceptedConnection) => {
    accepted.resolve(acceptedConnection);
    return { onData() {}, onClose: closed.resolve };
  });
  client = connect(listener.port, '127.0.0.1');
  connection = await accepted.promise;
});

afterEach(async () => {
  client.destroy();
  await listener.close();
  await closed.promise;
});

test('end delivers finalBytes that exceed the send buffer', async () => {
  connection.end(new Uint8Array(3_000_000));

  expect((await buffer(client)).length).toBe(3_000_000);
});

test('onClose is called after the peer ends the stream', async () => {
  client.end();

  await expect(closed.promise).resolves.toBeUndefined();
});

test('onClose is called after a write to a peer that has reset the connection', async () => {
  await new Promise((resolve) => client.resetAndDestroy().on('close', resolve));

  await connection.write(Uint8Array.of(1));

  await expect(closed.promise).resolves.toBeUndefined();
});

test('listen rejects with PortInUseError if the port is taken', async () => {
  const result = tcpServer.listen(listener.port, jest.fn());

  await expect(result).rejects.toMatchObject({ name: 'PortInUseError' });
});
