import type { FileStore } from '@tableside/core/services';
import { FILES_PATH_PREFIX, SECRET_PARAMETER } from '../control/protocol.ts';
import type { ProcessRpc } from './processRpc.ts';

export function createFileStore(rpc: ProcessRpc, origin: string, secret: string): FileStore {
  return {
    // Decoded bytes are a view into the control message. The copy has its own ArrayBuffer.
    readFile: async (relativePath) => (await rpc.readFile(relativePath)).slice(),
    writeFile: (relativePath, bytes) => rpc.writeFile(relativePath, bytes),
    appendFile: (relativePath, bytes) => rpc.appendFile(relativePath, bytes),
    moveFile: (sourcePath, targetPath) => rpc.moveFile(sourcePath, targetPath),
    deleteFile: (relativePath) => rpc.deleteFile(relativePath),
    listFiles: (relativeDirectory) => rpc.listFiles(relativeDirectory),
    getUri: (relativePath) =>
      `${origin}${FILES_PATH_PREFIX}${relativePath}?${SECRET_PARAMETER}=${secret}`,
  };
}
