import { STARTER_TOKEN_COUNT, type AuthSession } from '@tableside/core/backendApi';
import { formatCount } from '@tableside/core/text';
import {
  Button,
  Column,
  commonStyles,
  Icon,
  MAX_HEADER_FONT_SCALE,
  MaxFontScaleContext,
  Row,
  Text,
} from '@tableside/ui/primitives';
import { createStyleHook } from '@tableside/ui/theme';
import Coins from 'lucide-react-native/icons/coins';
import Gift from 'lucide-react-native/icons/gift';
import { useState, type ReactNode } from 'react';
import { useSlots } from '../../app/slots.ts';
import { useAuthSession } from '../account/backendQueries.ts';
import { SignInSheet } from '../account/SignInSheet.tsx';
import { TokenStoreSheet } from '../unlock/TokenStoreSheet.tsx';

const useStyles = createStyleHook(({ colors, borderRadius }) => ({
  row: { padding: 6, paddingLeft: 14, borderRadius, backgroundColor: colors.surface },
}));

function formatBalance(authSession: AuthSession | null | undefined): string {
  if (!authSession) return `${STARTER_TOKEN_COUNT} free tokens to start`;
  const { tokenBalance } = authSession;
  return tokenBalance === 0 ? 'You’re out of tokens' : formatCount(tokenBalance, 'token');
}

/** The token balance, or the invitation to sign in. It does not scroll, so its font scale is limited. */
export function BalanceRow(): ReactNode {
  const styles = useStyles();
  const authSession = useAuthSession();
  const { backendNotice } = useSlots();
  const [openSheet, setOpenSheet] = useState<'signIn' | 'store' | null>(null);
  const isOutOfTokens = authSession?.tokenBalance === 0;

  return (
    <Column gap={6}>
      <MaxFontScaleContext value={MAX_HEADER_FONT_SCALE}>
        <Row gap={10} style={styles.row}>
          <Icon icon={authSession ? Coins : Gift} color={isOutOfTokens ? 'danger' : 'accent'} />
          <Text variant="label" style={commonStyles.fill}>
            {formatBalance(authSession)}
          </Text>
          <Button
            isCompact
            label={authSession ? 'Buy tokens' : 'Sign in'}
            variant={authSession && !isOutOfTokens ? 'secondary' : 'primary'}
            onPress={() => setOpenSheet(authSession ? 'store' : 'signIn')}
          />
        </Row>
      </MaxFontScaleContext>
      {backendNotice}
      {openSheet === 'signIn' && <SignInSheet onClose={() => setOpenSheet(null)} />}
      {openSheet === 'store' && <TokenStoreSheet onClose={() => setOpenSheet(null)} />}
    </Column>
  );
}
