import { MAX_HEADER_FONT_SCALE, MaxFontScaleContext, Row } from '@tableside/ui/primitives';
import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';

/** Buttons that stay visible beside a list. Their font scale is limited, to leave the list room. */
export function ButtonRow({ style, children }: Pick<ViewProps, 'style' | 'children'>): ReactNode {
  return (
    <Row wraps style={style}>
      <MaxFontScaleContext value={MAX_HEADER_FONT_SCALE}>{children}</MaxFontScaleContext>
    </Row>
  );
}
