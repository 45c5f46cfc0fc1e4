import type { Command } from '@tableside/core/commands';
import { useActiveCampaign, useCommand, type DispatchCommand } from '../../hooks/index.ts';

/** Like `useCommand`, for the fight of the active campaign. */
export function useCombatCommand<Input>(
  command: Command<Input & { campaignId: string }>,
): DispatchCommand<Input, void> {
  const campaignId = useActiveCampaign().id;
  const dispatchCommand = useCommand(command);
  return (input, onSuccess) => dispatchCommand({ ...input, campaignId }, onSuccess);
}
