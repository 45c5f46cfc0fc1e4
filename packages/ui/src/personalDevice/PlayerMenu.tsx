import type { PlayerView } from '@tableside/core/playerView';
import LogOut from 'lucide-react-native/icons/log-out';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Illustration } from '../art/index.ts';
import { Button, IconBadge, ListRow, MAX_HEADER_FONT_SCALE, Text } from '../primitives/index.ts';
import { createStyleHook, SCREEN_PADDING } from '../theme/index.ts';

/** On a shorter cover, the campaign's name would overlap the figure. */
const MIN_COVER_HEIGHT = 130;

const useStyles = createStyleHook(({ borderRadius }) => ({
  content: {
    width: '100%',
    maxWidth: 480,
    alignSelf: 'center',
    gap: 12,
    padding: SCREEN_PADDING,
    paddingTop: 8,
  },
  cover: { justifyContent: 'flex-end', padding: 14, overflow: 'hidden', borderRadius },
}));

interface PlayerMenuProps {
  view: PlayerView;
  /** Further buttons, such as the browser's full screen switch. */
  children: ReactNode;
  onLeave: () => void;
}

export function PlayerMenu({
  view: { device, character, campaign },
  children,
  onLeave,
}: PlayerMenuProps): ReactNode {
  const styles = useStyles();
  const coverHeight = useWindowDimensions().height / 4;
  return (
    <ScrollView contentContainerStyle={styles.content}>
      {campaign && coverHeight >= MIN_COVER_HEIGHT && (
        <View style={[styles.cover, { minHeight: coverHeight }]}>
          <Illustration art={campaign.cover} hasScrim style={StyleSheet.absoluteFill} />
          <Text
            variant="heading"
            isCentered
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          >
            {campaign.name}
          </Text>
        </View>
      )}
      <ListRow
        title={device.displayName}
        subtitle={character ? `Playing ${character.name}` : 'The GM can link you to a character'}
        leading={<IconBadge icon={Smartphone} color="accent" />}
      />
      {children}
      <Button label="Leave table" variant="secondaryDanger" icon={LogOut} onPress={onLeave} />
      <Text variant="caption" color="textMuted" isCentered>
        If you leave, you lose your messages and need the GM’s code to join again.
      </Text>
    </ScrollView>
  );
}
