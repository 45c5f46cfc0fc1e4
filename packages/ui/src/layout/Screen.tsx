import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { use, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  commonStyles,
  Header,
  IconButton,
  MAX_HEADER_FONT_SCALE,
  MaxFontScaleContext,
  Row,
} from '../primitives/index.ts';
import { createStyleHook, SCREEN_PADDING } from '../theme/index.ts';
import { useHasRoomForHeader, useWindowLayout } from './deviceHooks.ts';
import { QuickActionsContext } from './quickActions.ts';

/** The widest that a single column of rows or fields becomes. */
export const MAX_COLUMN_WIDTH = 640;

const useStyles = createStyleHook(({ colors }) => ({
  background: { flex: 1, backgroundColor: colors.background },
  column: { flex: 1, width: '100%', alignSelf: 'center' },
  footer: { paddingHorizontal: SCREEN_PADDING, paddingTop: 8, paddingBottom: 10 },
}));

/** Fills its parent with the background colour and keeps `children` inside the safe area. */
export function SafeArea({ children }: { children: ReactNode }): ReactNode {
  const { top, right, bottom, left } = useSafeAreaInsets();
  const padding = {
    paddingTop: top,
    paddingRight: right,
    paddingBottom: bottom,
    paddingLeft: left,
  };
  return <View style={[useStyles().background, padding]}>{children}</View>;
}

export interface PaneProps {
  title: string;
  subtitle?: string;
  /** Buttons at the end of the header. */
  actions?: ReactNode;
  /** The main action, within thumb reach. */
  footer?: ReactNode;
  maxWidth?: number;
  /** Set on a screen for writing, whose `actions` hold no text field. */
  canHideHeader?: boolean;
  /** Set on a pushed screen. It adds the back button and the quick actions. */
  onBack?: () => void;
  children: ReactNode;
}

/** A header, content and a footer. A wide screen puts several side by side in one `SafeArea`. */
export function Pane({
  title,
  subtitle,
  actions,
  footer,
  maxWidth,
  canHideHeader,
  onBack,
  children,
}: PaneProps): ReactNode {
  const styles = useStyles();
  const quickActions = use(QuickActionsContext);
  const { isShort } = useWindowLayout();
  const hasHeader = useHasRoomForHeader() || !canHideHeader;

  return (
    <View style={[styles.column, { maxWidth }]}>
      {hasHeader && (
        <Header
          isCompact={isShort}
          title={title}
          subtitle={subtitle}
          leading={onBack && <IconButton label="Back" icon={ChevronLeft} onPress={onBack} />}
        >
          {onBack && quickActions}
          {actions}
        </Header>
      )}
      <View style={commonStyles.fill}>{children}</View>
      {footer ? (
        <Row style={styles.footer}>
          <MaxFontScaleContext value={MAX_HEADER_FONT_SCALE}>{footer}</MaxFontScaleContext>
        </Row>
      ) : null}
    </View>
  );
}

export function Screen(props: PaneProps): ReactNode {
  return (
    <SafeArea>
      <Pane {...props} />
    </SafeArea>
  );
}
