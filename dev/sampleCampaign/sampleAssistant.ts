import type { AppCore } from '@tableside/core/appCore';
import { addExchange, describeRequest } from '@tableside/core/assistant';
import type { AiRequest } from '@tableside/core/backendApi';
import type { Campaign } from '@tableside/core/campaign';
import { getCannedResult } from '../fakes/cannedResults.ts';

export async function addSampleExchange(core: AppCore, { id, system }: Campaign): Promise<void> {
  const request: AiRequest = { mode: 'monster', system, prompt: 'Something that drowned long ago' };
  await core.runCommand(addExchange, {
    campaignId: id,
    requestText: describeRequest(request),
    result: getCannedResult(request),
  });
}
