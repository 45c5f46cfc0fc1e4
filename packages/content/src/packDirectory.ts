import path from 'node:path';

/** The absolute path of the build's output, which holds one `<systemId>.db` per game system. */
export const PACK_DIRECTORY: string = path.join(import.meta.dirname, '..', 'dist');
