import type { BestiaryMonster } from '@tableside/core/bestiary';
import { QuickActionsContext, useWindowLayout } from '@tableside/ui/layout';
import { commonStyles, IconButton, Row, Text } from '@tableside/ui/primitives';
import { createStyleHook, MIN_TOUCH_SIZE, SCREEN_PADDING } from '@tableside/ui/theme';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { use, useState, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MonsterArt } from './MonsterArt.tsx';
import { MonsterFooter } from './MonsterFooter.tsx';
import type { MonsterMenuEvents } from './MonsterMenu.tsx';
import { MonsterStatblock } from './MonsterStatblock.tsx';

const ART_HEIGHT_RATIO = 0.27;
const MIN_ART_HEIGHT = 150;
const BAR_PADDING = 10;
const BAR_HEIGHT = MIN_TOUCH_SIZE + 2 * BAR_PADDING;

const useStyles = createStyleHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    paddingHorizontal: SCREEN_PADDING,
    paddingBottom: BAR_PADDING,
    pointerEvents: 'box-none',
  },
  opaqueBar: { backgroundColor: colors.background, pointerEvents: 'auto' },
  columns: { flex: 1, flexDirection: 'row' },
  artColumn: { width: '36%' },
}));

interface MonsterPageProps extends MonsterMenuEvents {
  monster: BestiaryMonster;
  onBack: () => void;
}

/** Overlays the top of its parent. It is transparent unless it has a `title`. */
function TopBar({ title, onBack }: { title?: string; onBack: () => void }): ReactNode {
  const styles = useStyles();
  const paddingTop = useSafeAreaInsets().top + BAR_PADDING;
  const quickActions = use(QuickActionsContext);

  return (
    <Row style={[styles.bar, { paddingTop }, title !== undefined && styles.opaqueBar]}>
      <IconButton label="Back" icon={ChevronLeft} onPress={onBack} />
      <Text
        aria-hidden
        variant="heading"
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        style={commonStyles.fill}
      >
        {title}
      </Text>
      {quickActions}
    </Row>
  );
}

/** The art extends under the status bar. The top bar shows the name once the art has scrolled away. */
function PortraitContent({ monster, onBack, ...menuEvents }: MonsterPageProps): ReactNode {
  const { top } = useSafeAreaInsets();
  const artHeight = Math.max(MIN_ART_HEIGHT, useWindowDimensions().height * ART_HEIGHT_RATIO);
  const [isArtHidden, setIsArtHidden] = useState(false);

  return (
    <View style={commonStyles.fill}>
      <ScrollView
        contentContainerStyle={commonStyles.grow}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setIsArtHidden(nativeEvent.contentOffset.y > artHeight - 2 * BAR_HEIGHT)
        }
      >
        <MonsterArt monster={monster} style={{ height: top + artHeight }} {...menuEvents} />
        <MonsterStatblock statblock={monster.statblock} />
      </ScrollView>
      <TopBar title={isArtHidden ? monster.name : undefined} onBack={onBack} />
    </View>
  );
}

function LandscapeContent({ monster, onBack, ...menuEvents }: MonsterPageProps): ReactNode {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();

  return (
    <View style={styles.columns}>
      <View style={styles.artColumn}>
        <MonsterArt monster={monster} style={commonStyles.fill} {...menuEvents} />
        <TopBar onBack={onBack} />
      </View>
      <ScrollView
        style={[commonStyles.fill, { marginTop: top }]}
        contentContainerStyle={commonStyles.grow}
      >
        <MonsterStatblock statblock={monster.statblock} />
      </ScrollView>
    </View>
  );
}

/** A monster that fills a phone's screen. */
export function MonsterPage(props: MonsterPageProps): ReactNode {
  const styles = useStyles();
  const { isShort } = useWindowLayout();
  const { right, bottom, left } = useSafeAreaInsets();

  return (
    <View
      style={[styles.screen, { paddingLeft: left, paddingRight: right, paddingBottom: bottom }]}
    >
      {isShort ? <LandscapeContent {...props} /> : <PortraitContent {...props} />}
      <MonsterFooter monster={props.monster} />
    </View>
  );
}
