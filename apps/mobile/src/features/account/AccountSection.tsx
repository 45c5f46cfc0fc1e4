import { formatCount } from '@tableside/core/text';
import { Confirmation, useToast } from '@tableside/ui/layout';
import {
  Button,
  commonStyles,
  Icon,
  IconBadge,
  ListRow,
  Row,
  Section,
} from '@tableside/ui/primitives';
import { useMutation } from '@tanstack/react-query';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Coins from 'lucide-react-native/icons/coins';
import LogOut from 'lucide-react-native/icons/log-out';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ReactNode } from 'react';
import { useErrorHandler, useServices } from '../../hooks/index.ts';
import { TokenStoreSheet } from '../unlock/TokenStoreSheet.tsx';
import { useAuthSession, useBackendQuery } from './backendQueries.ts';
import { SignInSheet } from './SignInSheet.tsx';

const CHEVRON = <Icon icon={ChevronRight} color="textMuted" />;

function SignedInRows({ email, tokenBalance }: { email: string; tokenBalance: number }): ReactNode {
  const { authClient, aiClient } = useServices();
  const showToast = useToast();
  const onError = useErrorHandler();
  const [openSheet, setOpenSheet] = useState<'store' | 'deletion' | null>(null);
  useBackendQuery('tokenBalance', aiClient.getTokenBalance);

  const signOut = useMutation({ mutationFn: authClient.signOut, onError });
  const deletion = useMutation({
    mutationFn: authClient.deleteAccount,
    onMutate: () => setOpenSheet(null),
    onSuccess: () => showToast({ message: 'Your account was deleted' }),
    onError,
  });

  return (
    <>
      <ListRow
        title={email}
        subtitle="Signed in"
        leading={<IconBadge icon={UserRound} color="success" />}
      />
      <ListRow
        title={formatCount(tokenBalance, 'token')}
        subtitle="Buy tokens"
        leading={<IconBadge icon={Coins} color="accent" />}
        trailing={CHEVRON}
        onPress={() => setOpenSheet('store')}
      />
      <Row wraps gap={6}>
        <Button
          label="Sign out"
          icon={LogOut}
          style={commonStyles.grow}
          onPress={() => signOut.mutate()}
        />
        <Button
          label="Delete account"
          variant="secondaryDanger"
          isBusy={deletion.isPending}
          style={commonStyles.grow}
          onPress={() => setOpenSheet('deletion')}
        />
      </Row>
      {openSheet === 'store' && <TokenStoreSheet onClose={() => setOpenSheet(null)} />}
      {openSheet === 'deletion' && (
        <Confirmation
          isDestructive
          title="Delete your account?"
          message={`Your email address and ${formatCount(tokenBalance, 'token')} are deleted for good. Your campaigns, and an unlock on this device, stay.`}
          confirmLabel="Delete"
          onConfirm={() => deletion.mutate()}
          onCancel={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}

function SignedOutRow(): ReactNode {
  const { hasBackend } = useServices();
  const [isSigningIn, setIsSigningIn] = useState(false);

  if (!hasBackend) {
    return (
      <ListRow
        title="No account needed"
        subtitle="The assistant is unavailable in this copy"
        leading={<IconBadge icon={CloudOff} />}
      />
    );
  }
  return (
    <>
      <ListRow
        title="Sign in"
        subtitle="For the assistant, and to use your unlock on other platforms"
        leading={<IconBadge icon={UserRound} />}
        trailing={CHEVRON}
        onPress={() => setIsSigningIn(true)}
      />
      {isSigningIn && <SignInSheet onClose={() => setIsSigningIn(false)} />}
    </>
  );
}

export function AccountSection(): ReactNode {
  const authSession = useAuthSession();
  return (
    <Section title="Account">
      {authSession ? (
        <SignedInRows email={authSession.email} tokenBalance={authSession.tokenBalance} />
      ) : (
        <SignedOutRow />
      )}
    </Section>
  );
}
