import type { BestiaryMonster } from '@tableside/core/bestiary';
import { Illustration } from '@tableside/ui/art';
import { QuickActionsContext, Screen, useWindowLayout } from '@tableside/ui/layout';
import { commonStyles, IconButton, LoadingState, Row, Text } from '@tableside/ui/primitives';
import { createStyleHook, MIN_TOUCH_SIZE, SCREEN_PADDING } from '@tableside/ui/theme';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { use, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { RootScreenProps } from '../../navigation/routes.ts';
import { BestiaryPanes } from './BestiaryScreen.tsx';
import { MissingMonster } from './MissingMonster.tsx';
import { MonsterFooter, ShowArtButton } from './MonsterActions.tsx';
import { MonsterEditorProvider } from './monsterEditor.tsx';
import { MonsterMenu } from './MonsterMenu.tsx';
import { MonsterStatblock } from './MonsterStatblock.tsx';
import { useMonster } from './useMonster.ts';

const ART_HEIGHT_SHARE = 0.31;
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
  artButtons: { marginTop: 'auto', justifyContent: 'space-between', padding: SCREEN_PADDING },
}));

type MonsterPageProps = Pick<RootScreenProps<'Monster'>, 'navigation'> & {
  monster: BestiaryMonster;
};

/** The art extends under the status bar. The top bar turns opaque once the art has scrolled away. */
function MonsterPage({ monster, navigation }: MonsterPageProps): ReactNode {
  const styles = useStyles();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const quickActions = use(QuickActionsContext);
  const artHeight = Math.max(MIN_ART_HEIGHT, useWindowDimensions().height * ART_HEIGHT_SHARE);
  const [isArtHidden, setIsArtHidden] = useState(false);

  return (
    <View
      style={[styles.screen, { paddingLeft: left, paddingRight: right, paddingBottom: bottom }]}
    >
      <View style={commonStyles.fill}>
        <ScrollView
          contentContainerStyle={commonStyles.grow}
          scrollEventThrottle={32}
          onScroll={({ nativeEvent }) =>
            setIsArtHidden(nativeEvent.contentOffset.y > artHeight - 2 * BAR_HEIGHT)
          }
        >
          <View style={{ height: top + artHeight }}>
            <View
              accessible
              role="img"
              aria-label={`Art of ${monster.name}`}
              style={StyleSheet.absoluteFill}
            >
              <Illustration art={monster.art} style={commonStyles.fill} />
            </View>
            <Row style={styles.artButtons}>
              <MonsterMenu
                monster={monster}
                onOpenCopy={({ id }) => navigation.setParams({ monsterId: id })}
                onDeleted={navigation.goBack}
              />
              <ShowArtButton monster={monster} />
            </Row>
          </View>
          <MonsterStatblock statblock={monster.statblock} />
        </ScrollView>
        <Row
          style={[styles.bar, { paddingTop: top + BAR_PADDING }, isArtHidden && styles.opaqueBar]}
        >
          <IconButton label="Back" icon={ChevronLeft} onPress={navigation.goBack} />
          <Text
            variant="heading"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
            style={commonStyles.fill}
          >
            {isArtHidden && monster.name}
          </Text>
          {quickActions}
        </Row>
      </View>
      <MonsterFooter monster={monster} />
    </View>
  );
}

function MonsterLayout({ route, navigation }: RootScreenProps<'Monster'>): ReactNode {
  const { monsterId } = route.params;
  const { isWide } = useWindowLayout();
  const monster = useMonster(monsterId);

  if (isWide) return <BestiaryPanes key={monsterId} initialMonsterId={monsterId} />;
  if (monster) return <MonsterPage key={monsterId} monster={monster} navigation={navigation} />;
  return (
    <Screen title="Bestiary" onBack={navigation.goBack}>
      {monster === null ? <MissingMonster /> : <LoadingState />}
    </Screen>
  );
}

export function MonsterScreen(props: RootScreenProps<'Monster'>): ReactNode {
  return (
    <MonsterEditorProvider>
      <MonsterLayout {...props} />
    </MonsterEditorProvider>
  );
}
