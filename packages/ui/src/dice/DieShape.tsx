import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { commonStyles, Text } from '../primitives/index.ts';
import { useTheme, type ThemeColor } from '../theme/index.ts';

interface DiePaths {
  outline: string;
  facets: string;
}

const COIN_PATHS: DiePaths = {
  outline: 'M6 50a44 44 0 1 0 88 0a44 44 0 1 0-88 0Z',
  facets: 'M14 50a36 36 0 1 0 72 0a36 36 0 1 0-72 0Z',
};
const D10_PATHS: DiePaths = {
  outline: 'M50 3 96 42V60L50 97 4 60V42Z',
  facets: 'M50 3 80 62 50 78 20 62ZM4 60 20 62M96 60 80 62M50 78V97',
};

/** In a 100 × 100 view box, by side count. */
const DIE_PATHS: Record<number, DiePaths> = {
  4: { outline: 'M50 3 97 84H3Z', facets: '' },
  6: { outline: 'M20 10H80Q90 10 90 20V80Q90 90 80 90H20Q10 90 10 80V20Q10 10 20 10Z', facets: '' },
  8: { outline: 'M50 3 95 50 50 97 5 50Z', facets: 'M50 3 78 68H22Z' },
  10: D10_PATHS,
  12: {
    outline: 'M50 4 77 13 94 36V64L77 87 50 96 23 87 6 64V36L23 13Z',
    facets: 'M50 17 81 40 69 77H31L19 40ZM50 4V17M94 36 81 40M77 87 69 77M23 87 31 77M6 36 19 40',
  },
  20: {
    outline: 'M50 3 91 26V74L50 97 9 74V26Z',
    facets: 'M50 16 82 71H18ZM50 3V16L9 26 18 71 50 97 82 71 91 26 50 16M9 74 18 71M91 74 82 71',
  },
  100: D10_PATHS,
};

interface DieShapeProps {
  sideCount: number;
  /** The text on the die, such as its face. */
  label: string;
  size: number;
  color?: ThemeColor;
}

export function DieShape({ sideCount, label, size, color = 'accent' }: DieShapeProps): ReactNode {
  const stroke = useTheme().colors[color];
  const { outline, facets } = DIE_PATHS[sideCount] ?? COIN_PATHS;
  const fontSize = size * Math.min(0.36, 0.95 / label.length);

  return (
    <View style={[commonStyles.center, { width: size, height: size }]}>
      <Svg
        aria-hidden
        width={size}
        height={size}
        viewBox="0 0 100 100"
        style={StyleSheet.absoluteFill}
      >
        <Path
          d={outline}
          fill={stroke}
          fillOpacity={0.14}
          stroke={stroke}
          strokeWidth={3.5}
          strokeLinejoin="round"
        />
        {facets !== '' && (
          <Path d={facets} fill="none" stroke={stroke} strokeOpacity={0.3} strokeWidth={2} />
        )}
      </Svg>
      <Text variant="numeral" allowFontScaling={false} style={{ fontSize }}>
        {label}
      </Text>
    </View>
  );
}
