import { createStatblockHandout, type BestiaryMonster } from '@tableside/core/bestiary';
import { getGameSystem } from '@tableside/core/gameSystems';
import { Button, Column, MaxFontScaleContext, Row, Text } from '@tableside/ui/primitives';
import { SCREEN_PADDING } from '@tableside/ui/theme';
import Cast from 'lucide-react-native/icons/cast';
import ImageIcon from 'lucide-react-native/icons/image';
import Swords from 'lucide-react-native/icons/swords';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useWorkspace } from '../../hooks/index.ts';
import { useOpenTab } from '../../navigation/routes.ts';
import { AddMonsterSheet } from '../combat/adding/AddMonsterSheet.tsx';
import { MatchingHandoutControls } from '../handouts/HandoutControls.tsx';
import { useShowHandout } from '../handouts/useShowHandout.ts';
import { usePlayerDevices } from '../session/sessionHooks.ts';
import { ShareHandoutButton } from '../session/sharing/ShareHandoutButton.tsx';

const MAX_FOOTER_FONT_SCALE = 1.4;
/** In a narrower window, the share button takes the room of the other buttons' icons. */
const FULL_FOOTER_MIN_WIDTH = 420;

const styles = StyleSheet.create({
  footer: { paddingHorizontal: SCREEN_PADDING, paddingVertical: 10 },
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 8 },
});

interface MonsterProps {
  monster: BestiaryMonster;
}

export function ShowArtButton({ monster: { name, art } }: MonsterProps): ReactNode {
  const showHandout = useShowHandout();
  return (
    <Button
      isCompact
      label="Show art"
      variant="quiet"
      icon={ImageIcon}
      onPress={() => showHandout({ kind: 'art', name, art })}
    />
  );
}

/** The monster's main actions, and the buttons of its handout for as long as that is shown. */
export function MonsterFooter({ monster }: MonsterProps): ReactNode {
  const showHandout = useShowHandout();
  const openTab = useOpenTab();
  const isActiveSystem = useWorkspace().system === monster.system;
  const { width } = useWindowDimensions();
  const hasIcons = usePlayerDevices().length === 0 || width >= FULL_FOOTER_MIN_WIDTH;
  const [isAdding, setIsAdding] = useState(false);

  return (
    <MaxFontScaleContext value={MAX_FOOTER_FONT_SCALE}>
      <Column style={styles.footer}>
        <MatchingHandoutControls title={monster.name} />
        {!isActiveSystem && (
          <Text isCentered variant="caption" color="textMuted">
            {`It can only fight in a ${getGameSystem(monster.system).name} campaign.`}
          </Text>
        )}
        <Row>
          <ShareHandoutButton createHandout={() => createStatblockHandout(monster)} />
          <Button
            label="Send as handout"
            icon={hasIcons ? Cast : undefined}
            style={styles.button}
            onPress={() => showHandout(createStatblockHandout(monster))}
          />
          <Button
            label="Add to combat"
            variant="primary"
            icon={hasIcons ? Swords : undefined}
            disabled={!isActiveSystem}
            style={styles.button}
            onPress={() => setIsAdding(true)}
          />
        </Row>
      </Column>
      {isAdding && (
        <AddMonsterSheet
          monsterId={monster.id}
          onAdd={() => openTab('Combat')}
          onClose={() => setIsAdding(false)}
        />
      )}
    </MaxFontScaleContext>
  );
}
