import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { CountBadge } from '@tableside/ui/chat';
import { useToastsAbovePanel } from '@tableside/ui/layout';
import {
  commonStyles,
  Icon,
  MaxFontScaleContext,
  Text,
  Touchable,
  useMeasuredSize,
  type IconComponent,
} from '@tableside/ui/primitives';
import { createStyleHook } from '@tableside/ui/theme';
import BookOpen from 'lucide-react-native/icons/book-open';
import PenTool from 'lucide-react-native/icons/pen-tool';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Swords from 'lucide-react-native/icons/swords';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useUnreadCount } from '../features/session/sessionHooks.ts';
import type { TabRoutes } from './routes.ts';

// Five labels share a 360 pt width.
const MAX_BAR_FONT_SCALE = 1.25;

const UNREAD_PARAMS: TabRoutes['Session'] = { segment: 'messages' };

const TAB_ICONS: Record<keyof TabRoutes, IconComponent> = {
  Canvas: PenTool,
  Combat: Swords,
  Toolkit: BookOpen,
  Campaign: ScrollText,
  Session: Users,
};

const useStyles = createStyleHook(({ colors }) => ({
  panel: { backgroundColor: colors.surface, borderTopWidth: 1, borderTopColor: colors.border },
  bar: { flexDirection: 'row' },
  barTab: { flex: 1, minHeight: 52, gap: 2, paddingBottom: 4 },
  rail: { backgroundColor: colors.surface },
  railTab: { width: 80, height: 72, flexShrink: 1, gap: 2 },
  badge: { position: 'absolute', top: -6, left: 15 },
  label: { fontSize: 11, lineHeight: 15 },
}));

function TabButtons({
  state,
  navigation,
  style,
}: BottomTabBarProps & Pick<ViewProps, 'style'>): ReactNode {
  const styles = useStyles();
  const unreadCount = useUnreadCount();
  return state.routes.map(({ key, name, params }, index) => {
    const badgeCount = name === 'Session' ? unreadCount : 0;
    const color = index === state.index ? 'accent' : 'textMuted';
    return (
      <Touchable
        key={key}
        role="tab"
        aria-label={name}
        accessibilityHint={badgeCount > 0 ? `${badgeCount} unread` : undefined}
        aria-selected={index === state.index}
        style={[commonStyles.center, style]}
        onPress={() => navigation.navigate(name, badgeCount > 0 ? UNREAD_PARAMS : params)}
      >
        <View>
          <Icon icon={TAB_ICONS[name as keyof TabRoutes]} size={23} color={color} />
          <CountBadge count={badgeCount} style={styles.badge} />
        </View>
        <Text color={color} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} style={styles.label}>
          {name}
        </Text>
      </Touchable>
    );
  });
}

export function TabBar(props: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.bar}>
      <TabButtons {...props} style={styles.barTab} />
    </View>
  );
}

export function TabRail(props: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const { top, left } = props.insets;
  return (
    <View role="tablist" style={[styles.rail, { paddingTop: top + 4, paddingLeft: left }]}>
      <TabButtons {...props} style={styles.railTab} />
    </View>
  );
}

/** The surface along the bottom edge of the window. */
export function BottomPanel({ children }: { children: ReactNode }): ReactNode {
  const { left, right, bottom } = useSafeAreaInsets();
  const [size, handleLayout] = useMeasuredSize();
  useToastsAbovePanel(useIsFocused() && size ? size.height : 0);

  return (
    <View
      style={[useStyles().panel, { paddingLeft: left, paddingRight: right, paddingBottom: bottom }]}
      onLayout={handleLayout}
    >
      <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>{children}</MaxFontScaleContext>
    </View>
  );
}
