import type { Unsubscribe } from '../services/index.ts';
import { addTableHandout, isSameHandout } from '../sharedHandouts/index.ts';
import { listConnectedPlayerIds, type HostContext } from './hostContext.ts';

/**
 * Lets players reopen the shown handout once a player's device has received it. One that the GM
 * shows while preparing alone, or only behind Blank, is never added.
 */
export function watchShownHandout(context: HostContext): Unsubscribe {
  const { services, tableStore, runCommand, presence } = context;

  function recordHandout(): void {
    const { campaign, handout, isBlanked, sharedHandouts } = tableStore.getState();
    if (!campaign || !handout || isBlanked || listConnectedPlayerIds(context).length === 0) return;
    if (
      sharedHandouts.some((shared) => !shared.isPrivate && isSameHandout(shared.handout, handout))
    )
      return;
    runCommand(addTableHandout, { campaignId: campaign.id, handout }).catch(
      services.errorReporter.report,
    );
  }

  const unsubscribeFromPresence = presence.store.subscribe(recordHandout);
  const unsubscribeFromTable = tableStore.subscribe(({ handout, isBlanked }, previousState) => {
    if (handout !== previousState.handout || isBlanked !== previousState.isBlanked) recordHandout();
  });
  return () => {
    unsubscribeFromPresence();
    unsubscribeFromTable();
  };
}
