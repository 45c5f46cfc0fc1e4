import type { BestiaryMonster } from '@tableside/core/bestiary';
import { Illustration } from '@tableside/ui/art';
import { Button, commonStyles, MaxFontScaleContext, Row } from '@tableside/ui/primitives';
import { SCREEN_PADDING } from '@tableside/ui/theme';
import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useShowHandout } from '../handouts/useShowHandout.ts';
import { MonsterMenu, type MonsterMenuEvents } from './MonsterMenu.tsx';

/** A larger button would cover the figure. */
const MAX_FONT_SCALE = 1.3;

const styles = StyleSheet.create({
  buttons: { marginTop: 'auto', justifyContent: 'space-between', padding: SCREEN_PADDING },
});

interface MonsterArtProps extends MonsterMenuEvents {
  monster: BestiaryMonster;
  style: ViewProps['style'];
}

/** The monster's illustration, with its menu and "Show art" along the bottom edge. */
export function MonsterArt({ monster, style, ...menuEvents }: MonsterArtProps): ReactNode {
  const showHandout = useShowHandout();
  const { name, art } = monster;

  return (
    <View style={style}>
      <View accessible role="img" aria-label={`Art of ${name}`} style={StyleSheet.absoluteFill}>
        <Illustration art={art} style={commonStyles.fill} />
      </View>
      <Row style={styles.buttons}>
        <MonsterMenu monster={monster} {...menuEvents} />
        <MaxFontScaleContext value={MAX_FONT_SCALE}>
          <Button
            isCompact
            label="Show art"
            variant="quiet"
            icon={ImageIcon}
            onPress={() => showHandout({ kind: 'art', name, art })}
          />
        </MaxFontScaleContext>
      </Row>
    </View>
  );
}
