import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  commonStyles,
  Header,
  IconButton,
  MAX_HEADER_FONT_SCALE,
  MaxFontScaleContext,
} from '../primitives/index.ts';
import { useIsLandscape } from './pageLayout.ts';

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: 860, alignSelf: 'center' },
  landscape: { flexDirection: 'row-reverse' },
  noticesAbove: { maxHeight: '55%' },
});

interface PageFrameProps {
  title: string;
  /** A picture uses the whole window. Text and rows are limited to a column. */
  isFullWidth: boolean;
  xCardButton: ReactNode;
  xCardReceipt: string | undefined;
  notices: ReactNode;
  children: ReactNode;
  onBack: () => void;
}

/** The header and the notices around a page that covers the `TablePage`. */
export function PageFrame(props: PageFrameProps): ReactNode {
  const { title, isFullWidth, xCardButton, xCardReceipt, notices, children, onBack } = props;
  const isLandscape = useIsLandscape();

  return (
    <View style={[commonStyles.fill, !isFullWidth && styles.column]}>
      <MaxFontScaleContext value={MAX_HEADER_FONT_SCALE}>
        <Header
          isCompact={isLandscape}
          title={title}
          subtitle={xCardReceipt}
          leading={<IconButton label="Back" icon={ChevronLeft} onPress={onBack} />}
        >
          {xCardButton}
        </Header>
      </MaxFontScaleContext>
      <View style={[commonStyles.fill, isLandscape && styles.landscape]}>
        <View style={!isLandscape && styles.noticesAbove}>{notices}</View>
        <View style={commonStyles.fill}>{children}</View>
      </View>
    </View>
  );
}
