import { toByteArray } from 'base64-js';
import { strToU8 } from 'fflate';
import { getImageMimeType } from '../images/index.ts';
import type { HttpRequest, HttpResponse } from '../lanServer/index.ts';
import { memoizeByReference } from '../memoize/index.ts';
import { listViewImagePaths } from '../playerView/index.ts';
import type { FileStore } from '../services/index.ts';
import { findDeviceByToken } from '../tableSession/index.ts';
import { createPlayerView } from './createPlayerView.ts';
import type { HostContext } from './hostContext.ts';

export interface DisplayAsset {
  headers: Record<string, string>;
  base64Body: string;
}

/** The files of the display page, by request path. */
export type DisplayAssets = Readonly<Record<string, DisplayAsset>>;

const NOT_FOUND_RESPONSE: HttpResponse = {
  status: 404,
  headers: { 'Content-Type': 'text/plain', 'Cache-Control': 'no-store' },
  body: strToU8('Not found'),
};

const createAssetResponse = memoizeByReference(
  ({ headers, base64Body }: DisplayAsset): HttpResponse => ({
    status: 200,
    headers,
    body: toByteArray(base64Body),
  }),
);

/** Answers a page's reconnection probe and a receiver's check of its pairing. */
function createStatusResponse({ tableStore }: HostContext, deviceToken: string): HttpResponse {
  const isPaired = findDeviceByToken(tableStore.getState().devices, deviceToken) !== undefined;
  return {
    status: 200,
    headers: { 'Content-Type': 'application/json', 'Cache-Control': 'no-store' },
    body: strToU8(JSON.stringify({ isPaired })),
  };
}

/** Every device requests a newly shown image at once, so concurrent reads share one copy. */
const getSharedReader = memoizeByReference((fileStore: FileStore): FileStore['readFile'] => {
  const pendingReads = new Map<string, Promise<Uint8Array>>();
  return (path) => {
    const read =
      pendingReads.get(path) ?? fileStore.readFile(path).finally(() => pendingReads.delete(path));
    pendingReads.set(path, read);
    return read;
  };
});

function canDownloadImage(context: HostContext, deviceToken: string, imagePath: string): boolean {
  const state = context.tableStore.getState();
  const device = findDeviceByToken(state.devices, deviceToken);
  if (!device) return false;
  return listViewImagePaths(createPlayerView(state, device)).includes(imagePath);
}

/** An image that the device may not see gets the same response as one that does not exist. */
export async function handleHttpRequest(
  context: HostContext,
  request: HttpRequest,
): Promise<HttpResponse> {
  const { displayAssets, fileStore } = context.services;
  const asset = Object.hasOwn(displayAssets, request.path)
    ? displayAssets[request.path]
    : undefined;
  if (asset) return createAssetResponse(asset);

  const imagePath = request.path.slice(1);
  const deviceToken = request.query.get('deviceToken') ?? '';
  if (request.path === '/status') return createStatusResponse(context, deviceToken);
  if (!canDownloadImage(context, deviceToken, imagePath)) return NOT_FOUND_RESPONSE;

  return {
    status: 200,
    headers: {
      'Content-Type': getImageMimeType(imagePath),
      'Cache-Control': 'private, max-age=86400',
    },
    body: await getSharedReader(fileStore)(imagePath),
  };
}
