import type { PlayerView } from '@tableside/core/playerView';
import LogOut from 'lucide-react-native/icons/log-out';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Button, IconBadge, ListRow, Text } from '../primitives/index.ts';
import { SCREEN_PADDING } from '../theme/index.ts';

const styles = StyleSheet.create({
  content: {
    width: '100%',
    maxWidth: 480,
    alignSelf: 'center',
    gap: 12,
    padding: SCREEN_PADDING,
    paddingTop: 8,
  },
});

interface PlayerMenuProps {
  view: PlayerView;
  /** Further buttons, such as the browser's full screen switch. */
  children: ReactNode;
  onLeave: () => void;
}

export function PlayerMenu({
  view: { device, character },
  children,
  onLeave,
}: PlayerMenuProps): ReactNode {
  return (
    <ScrollView contentContainerStyle={styles.content}>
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
