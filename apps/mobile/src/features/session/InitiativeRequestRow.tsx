import {
  cancelInitiativeRequests,
  findPendingRequest,
  requestInitiative,
} from '@tableside/core/characterLinks';
import { Chip, IconBadge, ListRow } from '@tableside/ui/primitives';
import Dices from 'lucide-react-native/icons/dices';
import type { ReactNode } from 'react';
import { useActiveCampaign, useCommand } from '../../hooks/index.ts';
import { useTableState } from '../displayBar/tableHooks.ts';

/** Asks the linked players for their initiative, then names those who have not sent it. */
export function InitiativeRequestRow(): ReactNode {
  const campaignId = useActiveCampaign().id;
  const links = useTableState((state) => state.characterLinks);
  const combat = useTableState((state) => state.combat);
  const runRequest = useCommand(requestInitiative);
  const runCancel = useCommand(cancelInitiativeRequests);
  if (links.length === 0) return null;

  const pendingLinks = links.filter((link) => findPendingRequest(link, combat) !== null);
  if (pendingLinks.length === 0) {
    return (
      <ListRow
        title="Ask for initiative"
        subtitle="Linked players send their own rolls"
        leading={<IconBadge icon={Dices} />}
        onPress={() => runRequest(campaignId)}
      />
    );
  }

  return (
    <ListRow
      title="Waiting for initiative"
      subtitle={pendingLinks.map(({ characterName }) => characterName).join(', ')}
      leading={<IconBadge icon={Dices} color="accent" />}
      actions={<Chip label="Stop asking" onPress={() => runCancel(undefined)} />}
    />
  );
}
