import {
  findStrongestGroup,
  formatEncounterName,
  formatGroups,
  rateEncounter,
  type Encounter,
} from '@tableside/core/encounters';
import { Illustration } from '@tableside/ui/art';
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

const useStyles = createStyleHook(({ borderRadius }) => ({
  card: { minHeight: 190, overflow: 'hidden', borderRadius },
  cover: { minHeight: 112, justifyContent: 'flex-end', paddingHorizontal: 14, paddingBottom: 8 },
  monsters: { paddingHorizontal: 14, paddingTop: 10 },
  actions: { paddingLeft: 14, paddingRight: 10, paddingTop: 6, paddingBottom: 10 },
  menuButton: { backgroundColor: 'transparent' },
}));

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
  const cardStyle = [styles.card, { backgroundColor: useItemColor() }];
  const { cover } = useActiveCampaign();
  const roster = useRoster(encounter);
  if (!roster) return <View style={cardStyle} />;

  const name = formatEncounterName(encounter.name, roster);

  return (
    <View style={cardStyle}>
      <Touchable onPress={onOpen}>
        <View style={styles.cover}>
          <Illustration
            art={findStrongestGroup(roster)?.art ?? cover}
            figurePosition="right"
            hasScrim
            style={StyleSheet.absoluteFill}
          />
          <Text variant="heading" numberOfLines={2} maxFontSizeMultiplier={1.3}>
            {name}
          </Text>
        </View>
        <Text variant="caption" color="textMuted" numberOfLines={2} style={styles.monsters}>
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
