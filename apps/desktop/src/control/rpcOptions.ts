import { decode, encode, ExtensionCodec } from '@msgpack/msgpack';

const ERROR_EXTENSION_TYPE = 0;
const NO_TIMEOUT = -1;

const extensionCodec = new ExtensionCodec();
extensionCodec.register({
  type: ERROR_EXTENSION_TYPE,
  encode: (value) => (value instanceof Error ? encode(value.message) : null),
  decode: (bytes) => new Error(decode(bytes) as string),
});

/** The birpc options that both ends share. MessagePack carries byte arrays without base64. */
export const RPC_OPTIONS = {
  serialize: (message: unknown): Uint8Array => encode(message, { extensionCodec }),
  deserialize: (bytes: Uint8Array | ArrayBuffer): unknown => decode(bytes, { extensionCodec }),
  // A timeout would report a write as failed that completes after the computer wakes from sleep.
  timeout: NO_TIMEOUT,
};
