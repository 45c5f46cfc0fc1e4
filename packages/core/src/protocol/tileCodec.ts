import type { TileMessage } from './sceneMessages.ts';

type SequencedTileMessage = TileMessage & { seq: number };

// A tile is a binary message: seq (uint32), the key's length (uint8), the key (ASCII), the image.
const KEY_LENGTH_OFFSET = 4;
const KEY_OFFSET = 5;

export function encodeTileMessage({ seq, tileKey, bytes }: SequencedTileMessage): Uint8Array {
  const keyBytes = Uint8Array.from(tileKey, (character) => character.charCodeAt(0));
  const data = new Uint8Array(KEY_OFFSET + keyBytes.length + bytes.length);
  new DataView(data.buffer).setUint32(0, seq);
  data[KEY_LENGTH_OFFSET] = keyBytes.length;
  data.set(keyBytes, KEY_OFFSET);
  data.set(bytes, KEY_OFFSET + keyBytes.length);
  return data;
}

export function decodeTileMessage(data: Uint8Array): SequencedTileMessage {
  const header = new DataView(data.buffer, data.byteOffset);
  const imageOffset = KEY_OFFSET + header.getUint8(KEY_LENGTH_OFFSET);
  return {
    t: 'canvas.tile',
    seq: header.getUint32(0),
    tileKey: String.fromCharCode(...data.subarray(KEY_OFFSET, imageOffset)),
    bytes: data.slice(imageOffset),
  };
}
