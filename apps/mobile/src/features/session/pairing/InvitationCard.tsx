import { formatHostAddress, formatInvitationUrl, type Invitation } from '@tableside/core/pairing';
import { useWindowLayout } from '@tableside/ui/layout';
import { Card, Column, commonStyles, Text } from '@tableside/ui/primitives';
import { createStyleHook, useTheme } from '@tableside/ui/theme';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import QrCode from 'react-native-qrcode-svg';

const useStyles = createStyleHook(({ colors, borderRadius }) => ({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 14, rowGap: 8 },
  quietZone: { padding: 13, borderRadius, backgroundColor: colors.documentBackground },
  details: { flexGrow: 1, maxWidth: '100%' },
  code: { fontSize: 24, letterSpacing: 2.5, marginTop: 4 },
  typedAddress: { width: '100%', lineHeight: 21 },
  // A tablet or monitor is turned towards the table, so its card is legible from further away.
  wideCard: { alignItems: 'center', gap: 20, paddingVertical: 32 },
  wideQuietZone: { padding: 24 },
  wideCode: { fontSize: 52, letterSpacing: 8 },
}));

export function InvitationCard({ invitation }: { invitation: Invitation }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { isWide } = useWindowLayout();
  const windowHeight = useWindowDimensions().height;
  const hintVariant = isWide ? 'body' : 'caption';
  const url = formatInvitationUrl(invitation);

  return (
    <Card style={isWide ? styles.wideCard : styles.card}>
      <View
        accessible
        role="img"
        aria-label={`QR code for ${url}`}
        style={[styles.quietZone, isWide && styles.wideQuietZone]}
      >
        <QrCode
          value={url}
          ecl="L"
          size={isWide ? windowHeight / 3 : 124}
          color={colors.documentText}
          backgroundColor={colors.documentBackground}
        />
      </View>
      <Column gap={4} style={isWide ? commonStyles.center : styles.details}>
        <Text role="heading" variant={isWide ? 'title' : 'heading'}>
          Scan to join
        </Text>
        <Text variant={hintVariant} color="textMuted">
          Any camera works.{isWide ? ' ' : '\n'}No app needed.
        </Text>
        <Text
          selectable
          aria-label={`Code ${[...invitation.sessionCode].join(' ')}`}
          variant="numeral"
          color="accent"
          style={[styles.code, isWide && styles.wideCode]}
        >
          {invitation.sessionCode}
        </Text>
      </Column>
      <Text
        selectable
        variant={hintVariant}
        isCentered={isWide}
        color="textMuted"
        style={styles.typedAddress}
      >
        On a TV, open <Text variant="label">{formatHostAddress(invitation)}</Text>
      </Text>
    </Card>
  );
}
