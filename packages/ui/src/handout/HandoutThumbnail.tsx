import type { PlayerHandout } from '@tableside/core/handouts';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { applyOpacity, createStyleHook } from '../theme/index.ts';
import { HandoutPicture } from './HandoutPicture.tsx';

const useStyles = createStyleHook(({ colors }) => ({
  page: { flex: 1, gap: 3, padding: 6, backgroundColor: colors.documentBackground },
  title: { width: '55%', height: 4, backgroundColor: colors.documentAccent },
  line: { height: 2, backgroundColor: applyOpacity(colors.documentText, 0.45) },
}));

const LINE_WIDTHS = ['100%', '92%', '100%', '64%'] as const;

/** A handout at a size where no text is legible. */
export function HandoutThumbnail({ handout }: { handout: PlayerHandout }): ReactNode {
  const styles = useStyles();
  if (handout.kind !== 'document') return <HandoutPicture handout={handout} />;
  return (
    <View style={styles.page}>
      <View style={styles.title} />
      {LINE_WIDTHS.map((width, index) => (
        <View key={index} style={[styles.line, { width }]} />
      ))}
    </View>
  );
}
