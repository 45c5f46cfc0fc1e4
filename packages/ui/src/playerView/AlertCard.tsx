import type { AlertContent, AlertLevel } from '@tableside/core/alerts';
import type { GameSystemId } from '@tableside/core/gameSystems';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Compass from 'lucide-react-native/icons/compass';
import Flame from 'lucide-react-native/icons/flame';
import Info from 'lucide-react-native/icons/info';
import Skull from 'lucide-react-native/icons/skull';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import {
  commonStyles,
  createTitleStyle,
  Icon,
  Text,
  type IconComponent,
} from '../primitives/index.ts';
import { applyOpacity, useTheme } from '../theme/index.ts';
import { createDisplayStyleHook, useDisplayScale } from './displayScale.ts';

/** The `DisplayScaleContext` at which an alert suits a phone. */
export const PHONE_ALERT_SCALE = 0.38;
/** At this font scale, an alert on a phone is as large as body text at 200%. */
export const MAX_ALERT_FONT_SCALE = 1.5;

interface AlertAppearance {
  icons: Record<AlertLevel, IconComponent>;
  /** A solid block behind the icon, as on a signal flag, replaces the glow. */
  hasFlag: boolean;
}

export const ALERT_APPEARANCES: Record<GameSystemId, AlertAppearance> = {
  dnd5e: { icons: { info: Info, warning: TriangleAlert, danger: Flame }, hasFlag: false },
  pirateborg: { icons: { info: Compass, warning: BellRing, danger: Skull }, hasFlag: true },
};

/** A longer text is set smaller, so that it covers less of the picture. */
const SHORT_TEXT_LENGTH = 90;
const MIN_SPEAKER_FONT_SIZE = 13;

const TINT_OPACITIES: Record<AlertLevel, number> = { info: 0.14, warning: 0.2, danger: 0.26 };

const useStyles = createDisplayStyleHook((theme, scale) => ({
  card: {
    minHeight: 150 * scale,
    flexDirection: 'row',
    overflow: 'hidden',
    borderWidth: Math.max(1, 2 * scale),
    borderRadius: theme.borderRadius * 2 * scale,
    backgroundColor: theme.colors.background,
  },
  icon: { width: 140 * scale },
  content: {
    flex: 1,
    justifyContent: 'center',
    paddingVertical: 24 * scale,
    paddingRight: 36 * scale,
  },
  contentBesideFlag: { paddingLeft: 32 * scale },
  speaker: createTitleStyle(theme, Math.max(MIN_SPEAKER_FONT_SIZE, 32 * scale)),
  text: { fontSize: 52 * scale, lineHeight: 60 * scale },
  longText: { fontSize: 44 * scale, lineHeight: 51 * scale },
}));

function Tint({ color, opacity }: { color: string; opacity: number }): ReactNode {
  const gradientId = useId();
  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient id={gradientId} x2="100%" y2="0%">
          <Stop offset={0} stopColor={color} stopOpacity={opacity} />
          <Stop offset={1} stopColor={color} stopOpacity={0.03} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
    </Svg>
  );
}

interface AlertCardProps {
  alert: Omit<AlertContent, 'dismissSeconds'>;
  system: GameSystemId;
  /** An overlay, such as the timer bar. */
  children?: ReactNode;
}

export function AlertCard({ alert, system, children }: AlertCardProps): ReactNode {
  const { level, speaker, text } = alert;
  const styles = useStyles();
  const scale = useDisplayScale();
  const color = useTheme().colors[level];
  const { icons, hasFlag } = ALERT_APPEARANCES[system];
  const glow = `0 0 ${40 * scale}px ${applyOpacity(color, TINT_OPACITIES[level])}`;

  return (
    <View
      style={[
        styles.card,
        hasFlag
          ? { borderColor: color }
          : { borderColor: applyOpacity(color, 0.6), boxShadow: glow },
      ]}
    >
      <Tint color={color} opacity={TINT_OPACITIES[level]} />
      <View style={[commonStyles.center, styles.icon, hasFlag && { backgroundColor: color }]}>
        <Icon icon={icons[level]} size={72 * scale} color={hasFlag ? 'onStatus' : level} />
      </View>
      <View style={[styles.content, hasFlag && styles.contentBesideFlag]}>
        {speaker !== '' && (
          <Text color={level} style={styles.speaker}>
            {speaker}
          </Text>
        )}
        <Text
          variant="document"
          style={text.length > SHORT_TEXT_LENGTH ? styles.longText : styles.text}
        >
          {text}
        </Text>
      </View>
      {children}
    </View>
  );
}
