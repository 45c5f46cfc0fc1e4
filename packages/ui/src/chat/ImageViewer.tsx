import type { ReactNode } from 'react';
import { Image, View } from 'react-native';
import { commonStyles } from '../primitives/index.ts';
import { useTheme } from '../theme/index.ts';
import { ZoomArea } from './ZoomArea.tsx';

/** Shows a whole picture in the space of its parent. Two fingers zoom it. */
export function ImageViewer({ uri }: { uri: string }): ReactNode {
  const backgroundColor = useTheme().colors.displayBackground;
  return (
    <View style={[commonStyles.fill, { backgroundColor }]}>
      <ZoomArea>
        <Image
          accessible
          aria-label="Picture"
          source={{ uri }}
          resizeMode="contain"
          style={commonStyles.fill}
        />
      </ZoomArea>
    </View>
  );
}
