import { AI_TOKEN_COSTS, type AiMode } from '@tableside/core/backendApi';
import { formatCount } from '@tableside/core/text';
import { Notice } from '@tableside/ui/primitives';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useState, type ReactNode } from 'react';
import { useServices, useUnlockGuard } from '../../hooks/index.ts';
import { useAuthSession, useBackendQuery } from '../account/backendQueries.ts';
import { SignInSheet } from '../account/SignInSheet.tsx';
import { TokenStoreSheet } from '../unlock/TokenStoreSheet.tsx';

const AVAILABILITY_POLL_INTERVAL_MS = 15_000;

export interface AiAccess {
  /** Such as "2 tokens". */
  costLabel: string;
  isDisabled: boolean;
  /** Says why the mode is disabled. */
  notice: ReactNode;
  /**
   * Runs `action`, or asks for the unlock, the sign-in or the tokens that it needs. A sign-in
   * is followed by `action`.
   */
  guardAction(action: () => void): void;
  /** The sheet that `guardAction` has opened. */
  prompt: ReactNode;
}

type Prompt = { kind: 'signIn'; action: () => void } | { kind: 'store' };

/** Returns null if `mode` can be used. */
function useUnavailableReason(
  mode: AiMode,
  isSignedIn: boolean,
  canContactBackend: boolean,
): string | null {
  const { hasBackend, aiClient } = useServices();

  async function refreshAvailability(): Promise<AiMode[]> {
    const [modes] = await Promise.all([
      aiClient.listAvailableModes(),
      isSignedIn && aiClient.getTokenBalance(),
    ]);
    return modes;
  }

  const query = useBackendQuery('aiModes', refreshAvailability, {
    isEnabled: hasBackend && canContactBackend,
    pollIntervalMs: AVAILABILITY_POLL_INTERVAL_MS,
  });

  if (!hasBackend) return 'The assistant is unavailable in this copy of Tableside.';
  if (!canContactBackend) return null;
  // Unlike isError, this stays true while the query is being repeated.
  if (query.errorUpdatedAt > query.dataUpdatedAt)
    return 'You’re offline. AI needs an internet connection.';
  return query.data?.includes(mode) === false
    ? 'The server doesn’t offer this at the moment.'
    : null;
}

/** For a signed-out user, the backend is contacted only if `isInAssistant`. */
export function useAiAccess(mode: AiMode, { isInAssistant = false } = {}): AiAccess {
  const authSession = useAuthSession();
  const guardEditor = useUnlockGuard();
  const isSignedIn = Boolean(authSession);
  const reason = useUnavailableReason(mode, isSignedIn, isSignedIn || isInAssistant);
  const [openPrompt, setOpenPrompt] = useState<Prompt | null>(null);
  const cost = AI_TOKEN_COSTS[mode];
  const closePrompt = (): void => setOpenPrompt(null);

  function guardTokens(action: () => void, session = authSession): void {
    closePrompt();
    if (!session) setOpenPrompt({ kind: 'signIn', action });
    else if (session.tokenBalance < cost) setOpenPrompt({ kind: 'store' });
    else action();
  }

  return {
    costLabel: formatCount(cost, 'token'),
    isDisabled: reason !== null,
    notice: reason !== null && <Notice level="warning" icon={CloudOff} message={reason} />,
    // After the trial, tokens are not spent on a result that could not be saved.
    guardAction: (action) =>
      mode === 'rules' ? guardTokens(action) : guardEditor(() => guardTokens(action)),
    prompt: (
      <>
        {openPrompt?.kind === 'signIn' && (
          <SignInSheet
            onSignedIn={(session) => guardTokens(openPrompt.action, session)}
            onClose={closePrompt}
          />
        )}
        {openPrompt?.kind === 'store' && (
          <TokenStoreSheet requiredTokenCount={cost} onClose={closePrompt} />
        )}
      </>
    ),
  };
}
