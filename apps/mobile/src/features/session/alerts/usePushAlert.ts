import { pushAlert, type AlertContent } from '@tableside/core/alerts';
import { useAppCore } from '../../../hooks/index.ts';
import { useTableState } from '../../displayBar/tableHooks.ts';

interface AlertPusher {
  pushLabel: string;
  pushContent: (content: AlertContent) => Promise<void>;
}

/** An alert is never queued behind Blank, so pushing one turns Blank off. */
export function usePushAlert(): AlertPusher {
  const { runCommand, host } = useAppCore();
  const isBlanked = useTableState((state) => state.isBlanked);
  return {
    pushLabel: isBlanked ? 'Unblank and push' : 'Push',
    async pushContent(content) {
      await runCommand(pushAlert, content);
      if (isBlanked) await host.setBlanked(false);
    },
  };
}
