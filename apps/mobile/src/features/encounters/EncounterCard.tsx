import {
  findStrongestGroup,
  formatEncounterName,
  formatGroups,
  rateEncounter,
  type Encounter,
} from '@tableside/core/encounters';
import { Illustration } from '@tableside/ui/art';
import { useWindowLayout } from '@tableside/ui/layout';
import {
  commonStyles,
  IconButton,
  Row,
  Text,
  Touchable,
  useItemColor,
} from '@tableside/ui/primitives';
import { createStyleHook } from '@tableside/ui/theme';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useActiveCampaign } from '../../hooks/index.ts';
import { DifficultyBadge } from './difficulty/DifficultyBadge.tsx';
import { RunEncounterButton } from './RunEncounterButton.tsx';
import { useRoster } from './useRoster.ts';

/** The height below the cover, with one line of monsters. */
const DETAILS_HEIGHT = 88;

const useStyles = createStyleHook(({ borderRadius }) => ({
  card: { overflow: 'hidden', borderRadius },
  cover: { justifyContent: 'flex-end', paddingHorizontal: 14, paddingBottom: 8 },
  // Keeps the title off the bright disc behind the figure.
  title: { maxWidth: '64%' },
  monsters: { paddingHorizontal: 14, paddingTop: 10 },
  // Cards side by side have the same height.
  twoLines: { minHeight: 46 },
  actions: { paddingLeft: 14, paddingRight: 10, paddingTop: 6, paddingBottom: 10 },
  menuButton: { backgroundColor: 'transparent' },
}));

/** Returns the least height of a card. In landscape, a whole card has to fit in a sheet. */
export function useEncounterCardHeight(): number {
  const { isWide, isShort } = useWindowLayout();
  if (isWide) return 280;
  return isShort ? 164 : 200;
}

interface EncounterCardProps {
  encounter: Encounter;
  onOpen: () => void;
  onOpenMenu: (name: string) => void;
  onRun?: () => void;
}

export function EncounterCard({
  encounter,
  onOpen,
  onOpenMenu,
  onRun,
}: EncounterCardProps): ReactNode {
  const styles = useStyles();
  const { isWide, isShort } = useWindowLayout();
  const minHeight = useEncounterCardHeight();
  const cardStyle = [styles.card, { minHeight, backgroundColor: useItemColor() }];
  const { cover } = useActiveCampaign();
  const roster = useRoster(encounter);
  if (!roster) return <View style={cardStyle} />;

  const name = formatEncounterName(encounter.name, roster);

  return (
    <View style={cardStyle}>
      <Touchable onPress={onOpen}>
        <View style={[styles.cover, { minHeight: minHeight - DETAILS_HEIGHT }]}>
          <Illustration
            art={findStrongestGroup(roster)?.art ?? cover}
            figurePosition="right"
            hasScrim
            style={StyleSheet.absoluteFill}
          />
          <Text
            variant="heading"
            numberOfLines={3}
            maxFontSizeMultiplier={1.3}
            style={styles.title}
          >
            {name}
          </Text>
        </View>
        <Text
          variant="caption"
          color="textMuted"
          numberOfLines={isShort ? 1 : 2}
          style={[styles.monsters, isWide && styles.twoLines]}
        >
          {formatGroups(roster) || 'No monsters yet'}
        </Text>
      </Touchable>
      <Row wraps gap={4} style={styles.actions}>
        <DifficultyBadge difficulty={rateEncounter(roster)?.difficulty} />
        <View style={commonStyles.fill} />
        <IconButton
          label={`Options for ${name}`}
          icon={Ellipsis}
          style={styles.menuButton}
          onPress={() => onOpenMenu(name)}
        />
        <RunEncounterButton
          isCompact
          aria-label={`Run ${name}`}
          draft={encounter}
          roster={roster}
          onRun={onRun}
        />
      </Row>
    </View>
  );
}
