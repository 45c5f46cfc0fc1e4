import { formatHostAddress, formatInvitationUrl, type Invitation } from '@tableside/core/pairing';
import { useWindowLayout } from '@tableside/ui/layout';
import { Card, Column, Text } from '@tableside/ui/primitives';
import { createStyleHook, useTheme } from '@tableside/ui/theme';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import QrCode from 'react-native-qrcode-svg';

const useStyles = createStyleHook(({ colors, borderRadius }) => ({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 14, rowGap: 8 },
  quietZone: { padding: 13, borderRadius, backgroundColor: colors.documentBackground },
  details: { flexGrow: 1, maxWidth: '100%' },
  code: { fontSize: 24, letterSpacing: 2.5, marginTop: 4 },
  typedAddress: { width: '100%', lineHeight: 21 },
}));

export function InvitationCard({ invitation }: { invitation: Invitation }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { isWide } = useWindowLayout();
  const url = formatInvitationUrl(invitation);

  return (
    <Card style={styles.card}>
      <View accessible role="img" aria-label={`QR code for ${url}`} style={styles.quietZone}>
        <QrCode
          value={url}
          ecl="L"
          size={isWide ? 264 : 124}
          color={colors.documentText}
          backgroundColor={colors.documentBackground}
        />
      </View>
      <Column gap={4} style={styles.details}>
        <Text role="heading" variant="heading">
          Scan to join
        </Text>
        <Text variant="caption" color="textMuted">
          {'Any camera works.\nNo app needed.'}
        </Text>
        <Text
          selectable
          aria-label={`Code ${[...invitation.sessionCode].join(' ')}`}
          variant="numeral"
          color="accent"
          style={styles.code}
        >
          {invitation.sessionCode}
        </Text>
      </Column>
      <Text selectable variant="caption" color="textMuted" style={styles.typedAddress}>
        On a TV, open <Text variant="label">{formatHostAddress(invitation)}</Text>
      </Text>
    </Card>
  );
}
