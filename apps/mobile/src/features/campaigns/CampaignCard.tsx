import type { Campaign } from '@tableside/core/campaign';
import { getGameSystem } from '@tableside/core/gameSystems';
import { formatRelativeDay } from '@tableside/core/text';
import { useWindowLayout } from '@tableside/ui/layout';
import { commonStyles, IconButton, Touchable } from '@tableside/ui/primitives';
import { applyOpacity, createStyleHook } from '@tableside/ui/theme';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useServices } from '../../hooks/index.ts';
import { CampaignCover } from './CampaignCover.tsx';

const useStyles = createStyleHook(({ colors, borderRadius }) => ({
  frame: { flexGrow: 1, borderRadius },
  active: { boxShadow: `0 0 0 2px ${colors.accent}, 0 0 14px ${applyOpacity(colors.accent, 0.4)}` },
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
  const { name, system, lastPlayedAt } = campaign;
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
        style={commonStyles.grow}
        onPress={onPress}
      >
        <CampaignCover campaign={campaign} details={details} minHeight={isWide ? 272 : 196} />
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
