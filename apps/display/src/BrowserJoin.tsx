import type { DeviceProfile } from '@tableside/core/pairing';
import type { PairedState, SessionClient, SessionState } from '@tableside/core/sessionClient';
import { JOIN_FAILURE_MESSAGES, JoinPage, ProfileForm } from '@tableside/ui/playerView';
import { Button, LoadingState, Notice } from '@tableside/ui/primitives';
import { useState, type ReactNode } from 'react';
import { getPageAddress } from './pairingStorage.ts';
import { setFullScreen } from './screenControl.ts';
import { SessionCodeForm } from './SessionCodeForm.tsx';

interface BrowserJoinProps {
  client: SessionClient;
  state: Exclude<SessionState, PairedState>;
  invitedCode: string | null;
  /** Null unless this page has shown the table since it was loaded. */
  previousProfile: DeviceProfile | null;
}

export function BrowserJoin({
  client,
  state,
  invitedCode,
  previousProfile,
}: BrowserJoinProps): ReactNode {
  const isSignedOut = state.status === 'unpaired' && state.failure === 'notPaired';
  // Ending the session replaces the code. A page that has just been loaded can have the new one.
  const isInvitationStale = isSignedOut && previousProfile !== null;
  const [sessionCode, setSessionCode] = useState(isInvitationStale ? null : invitedCode);
  const [profile, setProfile] = useState<DeviceProfile | null>(null);

  /** Stores the answers so far, and joins once both are known. */
  function submitAnswers(nextCode: string, nextProfile: DeviceProfile | null): void {
    setSessionCode(nextCode);
    setProfile(nextProfile);
    if (nextProfile === null) return;
    if (nextProfile.kind === 'display') setFullScreen(true);
    client.join({ address: getPageAddress(), sessionCode: nextCode, profile: nextProfile });
  }

  if (state.status === 'joining') {
    return (
      <JoinPage title="Joining the table" message="This takes a moment.">
        <LoadingState />
      </JoinPage>
    );
  }

  if (state.failure === 'versionMismatch') {
    return (
      <JoinPage
        title="Tableside was updated"
        message="The GM’s app is now a different version from this page."
      >
        <Button label="Reload" variant="primary" onPress={() => location.reload()} />
      </JoinPage>
    );
  }

  const hasAttemptFailed = profile !== null;

  if (sessionCode === null || hasAttemptFailed) {
    return (
      <JoinPage title="Join the table" message="The code is on the GM’s Session tab.">
        {state.failure && (
          <Notice
            level={isSignedOut ? 'info' : 'danger'}
            message={JOIN_FAILURE_MESSAGES[state.failure]}
          />
        )}
        <SessionCodeForm
          initialCode={sessionCode ?? ''}
          onSubmit={(typedCode) => submitAnswers(typedCode, profile)}
        />
      </JoinPage>
    );
  }

  return (
    <JoinPage title="Join the table">
      <ProfileForm
        initialName={previousProfile?.kind === 'player' ? previousProfile.displayName : ''}
        onSubmit={(nextProfile) => submitAnswers(sessionCode, nextProfile)}
      />
    </JoinPage>
  );
}
