import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import { FigurePath } from './FigurePath.tsx';

interface FigureProps {
  name: string;
  size: number;
  color: string;
}

export const Figure = memo(function Figure({ name, size, color }: FigureProps): ReactNode {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="-50 -50 100 100">
        <FigurePath name={name} size={100} color={color} />
      </Svg>
    </View>
  );
});
