import { concatBytes } from '@noble/hashes/utils.js';
import { toByteArray } from 'base64-js';
import {
  MAX_UPLOAD_BYTES,
  MAX_UPLOAD_EDGE_PX,
  readJpegSize,
  type MessageImage,
} from '../chat/index.ts';
import { createImagePath } from '../images/index.ts';
import { countUploadedImages, hasMessage, storePlayerMessage } from '../messages/index.ts';
import type { PlayerRequestOf, RequestResult } from '../protocol/index.ts';
import type { HostContext } from './hostContext.ts';

/** The images that one device can store on the host. */
export const MAX_UPLOAD_COUNT = 500;
/** Twice what a full-size upload needs. */
const MAX_CHUNK_COUNT = 70;

export interface ChatReceiver {
  receiveChunk(request: PlayerRequestOf<'image.chunk'>): RequestResult;
  receiveMessage(request: PlayerRequestOf<'msg'>): Promise<RequestResult>;
}

interface PartialUpload {
  messageId: string;
  chunks: Uint8Array[];
}

/** Receives one connection's messages. It buffers at most one image, which precedes its message. */
export function createChatReceiver(context: HostContext, deviceId: string): ChatReceiver {
  const { services, reader, runCommand } = context;
  let upload: PartialUpload | null = null;

  /** Returns null if `bytes` are not an acceptable image. */
  async function storeImage(bytes: Uint8Array): Promise<MessageImage | null> {
    const size = bytes.length <= MAX_UPLOAD_BYTES ? readJpegSize(bytes) : null;
    if (size === null || Math.max(size.width, size.height) > MAX_UPLOAD_EDGE_PX) return null;
    if ((await countUploadedImages(reader, deviceId)) >= MAX_UPLOAD_COUNT) return null;

    const imagePath = createImagePath(services.random, 'jpeg');
    await services.fileStore.writeFile(imagePath, bytes);
    return { imagePath, ...size };
  }

  return {
    receiveChunk({ id, index, data }) {
      if (index === 0) upload = { messageId: id, chunks: [] };
      if (upload?.messageId !== id || index !== upload.chunks.length) return 'rejected';
      if (index >= MAX_CHUNK_COUNT) return 'rejected';
      upload.chunks.push(toByteArray(data));
      return 'accepted';
    },
    async receiveMessage({ id, text }) {
      const imageBytes = upload?.messageId === id ? concatBytes(...upload.chunks) : null;
      upload = null;
      if (await hasMessage(reader, deviceId, id)) return 'accepted';

      const image = imageBytes && (await storeImage(imageBytes));
      if (image === null && (imageBytes !== null || text === '')) return 'rejected';
      try {
        await runCommand(storePlayerMessage, { id, deviceId, text, image });
      } catch (error) {
        // The retry uploads the image again.
        if (image) await services.fileStore.deleteFile(image.imagePath);
        throw error;
      }
      return 'accepted';
    },
  };
}
