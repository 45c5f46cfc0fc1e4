import { parseSessionCode } from '../pairing/index.ts';
import { MAX_DEVICE_COUNT, type HandshakeMessage, type RefusalReason } from '../protocol/index.ts';
import { findDeviceByToken, pairDevice, type DeviceCredentials } from '../tableSession/index.ts';
import type { HostContext } from './hostContext.ts';

export async function authenticateDevice(
  { tableStore, runCommand, wrongCodeLimiter }: HostContext,
  message: HandshakeMessage,
  remoteAddress: string,
): Promise<DeviceCredentials | RefusalReason> {
  const { devices, sessionCode } = tableStore.getState();

  if (message.t === 'resume') {
    const device = findDeviceByToken(devices, message.deviceToken);
    return device ? { deviceId: device.id, deviceToken: message.deviceToken } : 'notPaired';
  }

  if (wrongCodeLimiter.isExhausted(remoteAddress)) return 'tooManyAttempts';
  if (parseSessionCode(message.sessionCode) !== sessionCode) {
    wrongCodeLimiter.recordEvent(remoteAddress);
    return 'wrongCode';
  }
  if (devices.length >= MAX_DEVICE_COUNT) return 'tableFull';
  return runCommand(pairDevice, { kind: message.kind, displayName: message.displayName });
}
