import { DeviceEventEmitter, NativeModules } from 'react-native';
import { createTcpServer } from './tcpServer.ts';

// The library's JavaScript runs unchanged. Only its native module is mocked.
const nativeModule = {
  listen: jest.fn(),
  close: jest.fn(),
  write: jest.fn(),
  end: jest.fn(),
  destroy: jest.fn(),
  setNoDelay: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
NativeModules.TcpSockets = nativeModule;
const { createServer } = jest.requireActual('react-native-tcp-socket');

const SOCKET_ID = -1;

function emitSocketEvent(eventName, fields = {}) {
  DeviceEventEmitter.emit(eventName, { id: SOCKET_ID, ...fields });
}

function emitServerEvent(eventName, fields) {
  DeviceEventEmitter.emit(eventName, { id: nativeModule.listen.mock.lastCall[0], ...fields });
}

function emitConnection() {
  const connection = { remoteAddress: '192.168.1.20' };
  emitServerEvent('connection', { info: { id: SOCKET_ID, connection } });
}

function failNextListen(error) {
  nativeModule.listen.mockImplementationOnce(() => emitServerEvent('error', { error }));
}

function flushPromises() {
  return new Promise((resolve) => setImmediate(resolve));
}

async function acceptOneConnection() {
  const handlers = { onData: jest.fn(), onClose: jest.fn() };
  const acceptConnection = jest.fn(() => handlers);
  const listener = await createTcpServer(createServer).listen(4747, acceptConnection);
  emitConnection();
  return { listener, handlers, connection: acceptConnection.mock.lastCall[0] };
}

beforeEach(() => {
  jest.clearAllMocks();
  DeviceEventEmitter.removeAllListeners();
  nativeModule.listen.mockImplementation((_serverId, { port, host }) => {
    emitServerEvent('listening', { connection: { localAddress: host, localPort: port || 50123 } });
  });
});

describe('listener', () => {
  test('listen binds every interface', async () => {
    await createTcpServer(createServer).listen(4747, jest.fn());

    expect(nativeModule.listen.mock.lastCall[1]).toMatchObject({ host: '0.0.0.0', port: 4747 });
  });

  test('listen on port 0 returns the port that the OS assigned', async () => {
    const listener = await createTcpServer(createServer).listen(0, jest.fn());

    expect(listener.port).toBe(50123);
  });

  test.each(['bind failed: EADDRINUSE (Address already in use)', 'Address already in use'])(
    'listen rejects with PortInUseError for "%s"',
    async (message) => {
      failNextListen(message);

      const result = createTcpServer(createServer).listen(4747, jest.fn());

      await expect(result).rejects.toMatchObject({ name: 'PortInUseError' });
    },
  );

  test('listen passes other errors on', async () => {
    failNextListen('Operation not permitted');

    const result = createTcpServer(createServer).listen(4747, jest.fn());

    await expect(result).rejects.toThrow('Operation not permitted');
  });

  test('listen retries a port that its previous listener is still releasing', async () => {
    const server = createTcpServer(createServer);
    const previousListener = await server.listen(4747, jest.fn());
    await previousListener.close();
    failNextListen('Address already in use');

    const listener = await server.listen(4747, jest.fn());

    expect(listener.port).toBe(4747);
  });

  test('close destroys the accepted connections', async () => {
    const { listener } = await acceptOneConnection();

    await listener.close();

    expect(nativeModule.destroy.mock.calls).toEqual([[SOCKET_ID]]);
  });

  test('a server error after listen resolves is passed to onFailure', async () => {
    const onFailure = jest.fn();
    await createTcpServer(createServer).listen(4747, jest.fn(), onFailure);

    emitServerEvent('error', { error: 'Too many open files' });

    expect(onFailure.mock.calls).toEqual([[new Error('Too many open files')]]);
  });

  test('an error that rejects listen is not passed to onFailure', async () => {
    const onFailure = jest.fn();
    failNextListen('Operation not permitted');

    await createTcpServer(createServer)
      .listen(4747, jest.fn(), onFailure)
      .catch(() => {});

    expect(onFailure).not.toHaveBeenCalled();
  });

  test('close after a server error does not close the native server again', async () => {
    const { listener } = await acceptOneConnection();
    emitServerEvent('error', { error: 'Software caused connection abort' });

    await listener.close();

    expect(nativeModule.close).toHaveBeenCalledTimes(1);
  });

  test('a connection that is reported after close is destroyed', async () => {
    const listener = await createTcpServer(createServer).listen(4747, jest.fn());
    await listener.close();

    emitConnection();

    expect(nativeModule.destroy.mock.calls).toEqual([[SOCKET_ID]]);
  });
});

describe('connection', () => {
  test('remoteAddress is the address of the peer', async () => {
    const { connection } = await acceptOneConnection();

    expect(connection.remoteAddress).toBe('192.168.1.20');
  });

  test('an accepted socket has TCP_NODELAY set', async () => {
    await acceptOneConnection();

    expect(nativeModule.setNoDelay).toHaveBeenCalledWith(SOCKET_ID, true);
  });

  test('onData receives a plain Uint8Array', async () => {
    const { handlers } = await acceptOneConnection();

    emitSocketEvent('data', { data: 'AID/' });

    expect(handlers.onData.mock.lastCall[0]).toStrictEqual(Uint8Array.of(0, 128, 255));
  });

  test('write sends only the bytes of a subarray', async () => {
    const { connection } = await acceptOneConnection();

    connection.write(Uint8Array.of(9, 0, 128, 255, 9).subarray(1, 4));

    expect(nativeModule.write.mock.calls).toEqual([[SOCKET_ID, 'AID/', 0]]);
  });

  test('only acknowledged writes resolve', async () => {
    const { connection } = await acceptOneConnection();
    const resolvedWrites = [];
    connection.write(Uint8Array.of(1)).then(() => resolvedWrites.push('first'));
    connection.write(Uint8Array.of(2)).then(() => resolvedWrites.push('second'));

    emitSocketEvent('written', { msgId: 0 });
    await flushPromises();

    expect(resolvedWrites).toEqual(['first']);
  });

  test('an empty write resolves without an acknowledgement', async () => {
    const { connection } = await acceptOneConnection();

    await expect(connection.write(new Uint8Array())).resolves.toBeUndefined();
  });

  test.each(['close', 'error'])('a pending write resolves on the %s event', async (eventName) => {
    const { connection } = await acceptOneConnection();
    const result = connection.write(Uint8Array.of(1));

    emitSocketEvent(eventName);

    await expect(result).resolves.toBeUndefined();
  });

  test.each([
    ['the end event', () => emitSocketEvent('end')],
    ['the close event', () => emitSocketEvent('close')],
    ['the error event', () => emitSocketEvent('error')],
    ['destroy', (connection) => connection.destroy()],
    ['end', (connection) => connection.end(new Uint8Array())],
  ])('write after %s does not reach the native module', async (_cause, closeConnection) => {
    const { connection } = await acceptOneConnection();
    closeConnection(connection);

    await connection.write(Uint8Array.of(1));

    expect(nativeModule.write).not.toHaveBeenCalled();
  });

  test('end keeps the socket open while a write is pending', async () => {
    const { connection } = await acceptOneConnection();
    connection.write(Uint8Array.of(1));

    connection.end(new Uint8Array());
    await flushPromises();

    expect(nativeModule.end).not.toHaveBeenCalled();
  });

  test('end closes the socket once finalBytes is acknowledged', async () => {
    const { connection } = await acceptOneConnection();
    connection.end(Uint8Array.of(1));

    emitSocketEvent('written', { msgId: nativeModule.write.mock.lastCall[2] });
    await flushPromises();

    expect(nativeModule.end.mock.calls).toEqual([[SOCKET_ID]]);
  });

  test('data that arrives after destroy is dropped', async () => {
    const { connection, handlers } = await acceptOneConnection();
    connection.destroy();

    emitSocketEvent('data', { data: 'AQ==' });

    expect(handlers.onData).not.toHaveBeenCalled();
  });

  test('onClose is called once when a close event follows an error', async () => {
    const { handlers } = await acceptOneConnection();

    emitSocketEvent('error', { error: 'Connection reset by peer' });
    emitSocketEvent('close');

    expect(handlers.onClose).toHaveBeenCalledTimes(1);
  });
});
