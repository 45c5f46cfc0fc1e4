import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { Column, commonStyles, Text } from '../primitives/index.ts';
import { createStyleHook, useTheme } from '../theme/index.ts';
import { useControlScale } from './displayScale.ts';

// The edges of a d20 seen face on, in a 120 × 120 view box.
const DIE_OUTLINE = 'M60 28 88 44V76L60 92 32 76V44Z';
const DIE_EDGES =
  'M60 41 77 70H43ZM60 28V41L88 44 77 70 88 76M60 41 32 44 43 70 32 76M43 70 60 92 77 70';

// A phone in landscape, or with its keyboard open, needs the height for the controls.
const MIN_EMBLEM_WINDOW_HEIGHT = 480;

const useStyles = createStyleHook(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, padding: 20 },
  column: { width: '100%', maxWidth: 420 },
}));

/** Drawn here because a browser has received no figures before it joins. */
function Emblem(): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg width={132} height={132} viewBox="0 0 120 120">
      <Circle cx={60} cy={60} r={59} fill={colors.accent} opacity={0.05} />
      <Circle cx={60} cy={60} r={48} fill={colors.accent} opacity={0.1} />
      <Path d={DIE_OUTLINE} fill={colors.accent} />
      <Path
        d={DIE_EDGES}
        fill="none"
        stroke={colors.onAccent}
        strokeWidth={2}
        strokeLinejoin="round"
      />
    </Svg>
  );
}

interface JoinPageProps {
  title: string;
  message?: string;
  children: ReactNode;
}

/** The frame of each step before a device shows the table. */
export function JoinPage({ title, message, children }: JoinPageProps): ReactNode {
  const styles = useStyles();
  const scale = useControlScale();
  const hasEmblem = useWindowDimensions().height >= MIN_EMBLEM_WINDOW_HEIGHT;

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={styles.page}
      contentContainerStyle={[commonStyles.center, styles.content]}
    >
      <Column gap={16} style={[styles.column, { transform: [{ scale }] }]}>
        <Column style={commonStyles.center}>
          {hasEmblem && <Emblem />}
          <Text role="heading" variant="title" isCentered>
            {title}
          </Text>
          {message !== undefined && (
            <Text color="textMuted" isCentered>
              {message}
            </Text>
          )}
        </Column>
        <Column gap={12}>{children}</Column>
      </Column>
    </ScrollView>
  );
}
