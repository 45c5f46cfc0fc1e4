import type { Campaign } from '@tableside/core/campaign';
import { getGameSystem } from '@tableside/core/gameSystems';
import { formatRelativeDay } from '@tableside/core/text';
import { Illustration } from '@tableside/ui/art';
import { useWindowLayout } from '@tableside/ui/layout';
import { IconButton, MAX_HEADER_FONT_SCALE, Text, Touchable } from '@tableside/ui/primitives';
import { applyOpacity, createStyleHook, ThemeProvider } from '@tableside/ui/theme';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../hooks/index.ts';

const useStyles = createStyleHook(({ colors, borderRadius }) => ({
  frame: { flexGrow: 1, borderRadius },
  active: { boxShadow: `0 0 0 2px ${colors.accent}, 0 0 14px ${applyOpacity(colors.accent, 0.4)}` },
  card: {
    flexGrow: 1,
    minHeight: 196,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius,
  },
  wideCard: { minHeight: 272 },
  // A scrim that grows with the text, which can cross the pale moon of the cover.
  caption: {
    marginTop: 56,
    paddingHorizontal: 14,
    paddingBottom: 14,
    backgroundColor: applyOpacity(colors.scrim, 0.5),
    boxShadow: `0 0 24px 24px ${applyOpacity(colors.scrim, 0.5)}`,
  },
  menuButton: {
    position: 'absolute',
    top: 8,
    left: 8,
    backgroundColor: applyOpacity(colors.scrim, 0.5),
  },
}));

interface CampaignCardProps {
  campaign: Campaign;
  isActive: boolean;
  onPress: () => void;
  onOpenMenu: () => void;
}

export function CampaignCard({
  campaign,
  isActive,
  onPress,
  onOpenMenu,
}: CampaignCardProps): ReactNode {
  const styles = useStyles();
  const { isWide } = useWindowLayout();
  const { clock } = useServices();
  const { name, system, cover, lastPlayedAt } = campaign;
  const playedText =
    lastPlayedAt === null
      ? 'not played yet'
      : `played ${formatRelativeDay(lastPlayedAt, clock.now())}`;
  const details = `${getGameSystem(system).name} · ${playedText}`;

  return (
    <View style={[styles.frame, isActive && styles.active]}>
      <Touchable
        aria-label={`${name}, ${details}`}
        aria-selected={isActive}
        style={[styles.card, isWide && styles.wideCard]}
        onPress={onPress}
      >
        <Illustration art={cover} figurePosition="right" hasScrim style={StyleSheet.absoluteFill} />
        <View style={styles.caption}>
          <ThemeProvider systemId={system}>
            <Text variant="title" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
              {name}
            </Text>
          </ThemeProvider>
          <Text variant="caption">{details}</Text>
        </View>
      </Touchable>
      <IconButton
        label={`Options for ${name}`}
        icon={Ellipsis}
        style={styles.menuButton}
        onPress={onOpenMenu}
      />
    </View>
  );
}
