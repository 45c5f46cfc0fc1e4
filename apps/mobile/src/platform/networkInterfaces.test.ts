import { createNetworkInterfaces } from './networkInterfaces.ts';

const mockNativeModules = {
  NetworkInterfaces: {
    listAddresses: async () => [{ interfaceName: 'bridge100', address: '172.20.10.1' }],
  },
};
jest.mock('expo', () => ({ requireNativeModule: (name) => mockNativeModules[name] }));

test('listAddresses returns the addresses of the NetworkInterfaces module', async () => {
  const addresses = await createNetworkInterfaces().listAddresses();

  expect(addresses).toEqual([{ interfaceName: 'bridge100', address: '172.20.10.1' }]);
});
