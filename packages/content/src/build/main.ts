import { PACK_DIRECTORY } from '../packDirectory.ts';
import { PACK_SOURCES } from '../packSources.ts';
import { buildContent } from './buildContent.ts';

await buildContent(PACK_SOURCES, PACK_DIRECTORY);
