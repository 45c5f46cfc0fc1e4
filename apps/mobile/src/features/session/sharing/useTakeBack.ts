import {
  restoreSharedHandout,
  revokeSharedHandout,
  type RevokedHandout,
} from '@tableside/core/sharedHandouts';
import { useToast } from '@tableside/ui/layout';
import { useCommand } from '../../../hooks/index.ts';

/** The returned function revokes a shared handout, and offers Undo. */
export function useTakeBack(): (handoutId: string) => void {
  const runRevoke = useCommand(revokeSharedHandout);
  const runRestore = useCommand(restoreSharedHandout);
  const showToast = useToast();

  function offerUndo(revoked: RevokedHandout | null): void {
    if (revoked === null) return;
    showToast({
      message: 'Taken back',
      action: { label: 'Undo', onPress: () => runRestore(revoked) },
    });
  }

  return (handoutId) => runRevoke(handoutId, offerUndo);
}
