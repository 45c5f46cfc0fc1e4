import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  commonStyles,
  Icon,
  MAX_HEADER_FONT_SCALE,
  Row,
  Text,
  Touchable,
} from '../primitives/index.ts';
import { applyOpacity, createStyleHook, MIN_TOUCH_SIZE } from '../theme/index.ts';
import { useWindowLayout } from './deviceHooks.ts';

const SHORT_DURATION_MS = 3_000;
const LONG_DURATION_MS = 8_000;
const FOOTER_CLEARANCE = 80;

export interface Toast {
  message: string;
  /** An error appears at the top, where the keyboard cannot cover it. */
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

type ShowToast = (toast: Toast) => void;

const ToastContext = createContext<ShowToast | null>(null);

export function useToast(): ShowToast {
  const showToast = use(ToastContext);
  if (showToast === null) throw new Error('useToast requires a ToastProvider ancestor');
  return showToast;
}

const TopRequestContext = createContext<(update: (count: number) => number) => void>(() => {});

/** Moves toasts to the top while the caller is mounted, so that they do not cover its controls. */
export function useToastsAtTop(): void {
  const updateRequestCount = use(TopRequestContext);
  useEffect(() => {
    updateRequestCount((count) => count + 1);
    return () => updateRequestCount((count) => count - 1);
  }, [updateRequestCount]);
}

const PanelHeightContext = createContext<(height: number) => void>(() => {});

/** Raises toasts above a panel at the window's bottom edge. `height` includes the safe area inset. */
export function useToastsAbovePanel(height: number): void {
  const setPanelHeight = use(PanelHeightContext);
  useEffect(() => {
    setPanelHeight(height);
    return () => setPanelHeight(0);
  }, [setPanelHeight, height]);
}

const useStyles = createStyleHook(({ colors, borderRadius }) => ({
  container: {
    position: 'absolute',
    left: 12,
    right: 12,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  // Leaves a sheet's Blank button uncovered.
  besideQuickActions: { right: 116 },
  toast: {
    minHeight: 48,
    maxWidth: 480,
    paddingHorizontal: 16,
    borderRadius,
    borderWidth: 1,
    borderColor: applyOpacity(colors.text, 0.35),
    backgroundColor: colors.surfaceRaised,
    boxShadow: `0 6px 20px ${applyOpacity(colors.scrim, 0.5)}`,
  },
  withoutAction: { pointerEvents: 'none' },
  error: { borderColor: colors.danger },
  message: { flexShrink: 1, paddingVertical: 10 },
  action: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
}));

interface ToastViewProps {
  toast: Toast;
  isTopRequested: boolean;
  panelHeight: number;
  onDismiss: () => void;
}

function ToastView({ toast, isTopRequested, panelHeight, onDismiss }: ToastViewProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { message, isError, action } = toast;
  const { isShort, hasRail } = useWindowLayout();
  const isAtTop = isError || isShort || isTopRequested;
  const bottom = Math.max(insets.bottom, panelHeight) + FOOTER_CLEARANCE;
  const position = isAtTop ? { top: insets.top + 8 } : { bottom };

  return (
    <View
      style={[styles.container, position, isTopRequested && !hasRail && styles.besideQuickActions]}
    >
      <Row
        gap={12}
        style={[styles.toast, isError && styles.error, !action && styles.withoutAction]}
      >
        {isError && <Icon icon={CircleAlert} color="danger" />}
        <Text role="alert" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE} style={styles.message}>
          {message}
        </Text>
        {action && (
          <Touchable
            style={[commonStyles.center, styles.action]}
            onPress={() => {
              onDismiss();
              action.onPress();
            }}
          >
            <Text variant="control" color="accent" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </Row>
    </View>
  );
}

/** Shows one toast at a time above `children`. */
export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const [toast, setToast] = useState<Toast | null>(null);
  const [topRequestCount, setTopRequestCount] = useState(0);
  const [panelHeight, setPanelHeight] = useState(0);

  useEffect(() => {
    if (toast === null) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs = toast.action || toast.isError ? LONG_DURATION_MS : SHORT_DURATION_MS;
    const timerId = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timerId);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      <TopRequestContext value={setTopRequestCount}>
        <PanelHeightContext value={setPanelHeight}>{children}</PanelHeightContext>
      </TopRequestContext>
      {toast && (
        <ToastView
          toast={toast}
          isTopRequested={topRequestCount > 0}
          panelHeight={panelHeight}
          onDismiss={() => setToast(null)}
        />
      )}
    </ToastContext>
  );
}
