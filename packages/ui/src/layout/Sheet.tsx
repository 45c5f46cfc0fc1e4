import X from 'lucide-react-native/icons/x';
import { useLayoutEffect, type ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import {
  commonStyles,
  IconButton,
  ItemColorContext,
  MAX_HEADER_FONT_SCALE,
  MaxFontScaleContext,
  Row,
  Text,
} from '../primitives/index.ts';
import { useBackHandler } from './backAction.ts';
import { Portal } from './Portal.tsx';
import { SheetFrame } from './SheetFrame.tsx';
import { useToastsAtTop } from './Toast.tsx';

const styles = StyleSheet.create({
  header: { minHeight: 56, paddingLeft: 16, paddingRight: 8, paddingTop: 6, paddingBottom: 10 },
  content: { gap: 12, paddingHorizontal: 16, paddingBottom: 16 },
  footer: { paddingHorizontal: 16, paddingTop: 4, paddingBottom: 12 },
});

export interface SheetProps {
  title: string;
  subtitle?: string;
  /** Content before the title, such as a portrait. */
  leading?: ReactNode;
  /** Controls between the title and the close button. */
  actions?: ReactNode;
  /** Buttons that stay visible below the content and above the keyboard. */
  footer?: ReactNode;
  /** Gives `children` the full height, without padding or scrolling. Use it for a virtualised list. */
  isFullHeight?: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** A modal sheet. It is open for as long as it is mounted. */
export function Sheet({
  title,
  subtitle,
  leading,
  actions,
  footer,
  isFullHeight = false,
  onClose,
  children,
}: SheetProps): ReactNode {
  useBackHandler(onClose);
  useToastsAtTop();
  // A field under the sheet must not keep the keyboard. This runs before the content mounts.
  useLayoutEffect(() => Keyboard.dismiss(), []);

  const header = (
    <Row gap={10} style={styles.header}>
      {leading}
      <View style={commonStyles.fill}>
        <Text
          role="heading"
          variant="heading"
          numberOfLines={3}
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        >
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text
            variant="caption"
            color="textMuted"
            numberOfLines={3}
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          >
            {subtitle}
          </Text>
        )}
      </View>
      {actions}
      <IconButton label="Close" icon={X} onPress={onClose} />
    </Row>
  );

  return (
    <Portal>
      <ItemColorContext value="surfaceRaised">
        <SheetFrame label={title} header={header} isFullHeight={isFullHeight} onClose={onClose}>
          {isFullHeight ? (
            <View style={commonStyles.fill}>{children}</View>
          ) : (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          )}
          {footer ? (
            <Row style={styles.footer}>
              <MaxFontScaleContext value={MAX_HEADER_FONT_SCALE}>{footer}</MaxFontScaleContext>
            </Row>
          ) : null}
        </SheetFrame>
      </ItemColorContext>
    </Portal>
  );
}
