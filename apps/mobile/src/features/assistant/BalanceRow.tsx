import { STARTER_TOKEN_COUNT } from '@tableside/core/backendApi';
import { formatCount } from '@tableside/core/text';
import { Button, Column, IconBadge, ListRow } from '@tableside/ui/primitives';
import Coins from 'lucide-react-native/icons/coins';
import Gift from 'lucide-react-native/icons/gift';
import { useState, type ReactNode } from 'react';
import { useSlots } from '../../app/slots.ts';
import { useAuthSession } from '../account/backendQueries.ts';
import { SignInSheet } from '../account/SignInSheet.tsx';
import { TokenStoreSheet } from '../unlock/TokenStoreSheet.tsx';

/** The token balance, or the invitation to sign in. */
export function BalanceRow(): ReactNode {
  const authSession = useAuthSession();
  const { backendNotice } = useSlots();
  const [openSheet, setOpenSheet] = useState<'signIn' | 'store' | null>(null);
  const isOutOfTokens = authSession?.tokenBalance === 0;

  return (
    <Column gap={6}>
      {authSession ? (
        <ListRow
          title={formatCount(authSession.tokenBalance, 'token')}
          subtitle={isOutOfTokens ? 'You’re out of tokens' : 'Your balance'}
          leading={<IconBadge icon={Coins} color={isOutOfTokens ? 'danger' : 'accent'} />}
          actions={
            <Button
              isCompact
              label="Buy tokens"
              variant={isOutOfTokens ? 'primary' : 'secondary'}
              onPress={() => setOpenSheet('store')}
            />
          }
        />
      ) : (
        <ListRow
          title={`${STARTER_TOKEN_COUNT} free tokens`}
          subtitle="With a new account"
          leading={<IconBadge icon={Gift} color="accent" />}
          actions={
            <Button
              isCompact
              label="Sign in"
              variant="primary"
              onPress={() => setOpenSheet('signIn')}
            />
          }
        />
      )}
      {backendNotice}
      {openSheet === 'signIn' && <SignInSheet onClose={() => setOpenSheet(null)} />}
      {openSheet === 'store' && <TokenStoreSheet onClose={() => setOpenSheet(null)} />}
    </Column>
  );
}
