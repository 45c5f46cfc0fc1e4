import { use, useEffect, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { Column, commonStyles, Entrance, Row } from '../primitives/index.ts';
import { applyOpacity, createStyleHook, MOTION_DURATION_MS } from '../theme/index.ts';
import { useHasRoomForHeader, useWindowLayout } from './deviceHooks.ts';
import { IsFrontLayerContext } from './Portal.tsx';
import { QuickActionsContext } from './quickActions.ts';

const ENTER_DISTANCE = 96;
const DISMISS_DISTANCE = 80;
const TIMING = { duration: MOTION_DURATION_MS };

const useStyles = createStyleHook(({ colors, borderRadius }) => ({
  backdrop: { backgroundColor: applyOpacity(colors.scrim, 0.66) },
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  wideContainer: { justifyContent: 'center' },
  column: { flexShrink: 1, width: '100%', maxWidth: 560, pointerEvents: 'box-none' },
  wideColumn: { maxHeight: 860, marginBottom: 24 },
  shortColumn: { marginTop: 8 },
  sideActions: { position: 'absolute', top: 8, right: 6 },
  quickActions: { alignSelf: 'flex-end', height: 60, paddingHorizontal: 12 },
  panel: {
    flexShrink: 1,
    overflow: 'hidden',
    backgroundColor: colors.surface,
    borderTopLeftRadius: borderRadius * 1.6,
    borderTopRightRadius: borderRadius * 1.6,
  },
  widePanel: {
    borderRadius: borderRadius * 1.6,
    borderWidth: 1,
    borderColor: colors.border,
    paddingTop: 8,
    paddingBottom: 4,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: 8,
    borderRadius: 2,
    backgroundColor: colors.border,
  },
}));

interface SheetFrameProps {
  label: string;
  /** Dragging it down closes the sheet. */
  header: ReactNode;
  isFullHeight: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** Positions and animates a sheet: at the bottom of a phone, in the centre of a wide window. */
export function SheetFrame({
  label,
  header,
  isFullHeight,
  onClose,
  children,
}: SheetFrameProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isWide, isShort } = useWindowLayout();
  const hasRoomForHeader = useHasRoomForHeader();
  const quickActions = use(IsFrontLayerContext) ? use(QuickActionsContext) : null;

  const offsetY = useSharedValue(ENTER_DISTANCE);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));
  useEffect(() => offsetY.set(withTiming(0, TIMING)), [offsetY]);

  const dragGesture = usePanGesture({
    activeOffsetY: 8,
    onUpdate: ({ translationY }) => offsetY.set(Math.max(0, translationY)),
    onDeactivate: ({ translationY }) => {
      offsetY.set(withTiming(0, TIMING));
      if (translationY > DISMISS_DISTANCE) scheduleOnRN(onClose);
    },
  });

  return (
    <>
      <Entrance effect="fade" style={[StyleSheet.absoluteFill, styles.backdrop]}>
        <Pressable aria-hidden tabIndex={-1} style={commonStyles.fill} onPress={() => onClose()} />
      </Entrance>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.container, isWide && styles.wideContainer, { paddingTop: insets.top }]}
      >
        <Animated.View
          style={[
            styles.column,
            isWide && styles.wideColumn,
            isShort && styles.shortColumn,
            isFullHeight && commonStyles.fill,
            offsetStyle,
          ]}
        >
          {!isShort && <Row style={styles.quickActions}>{quickActions}</Row>}
          <View
            role="dialog"
            aria-label={label}
            onAccessibilityEscape={onClose}
            style={[
              styles.panel,
              { paddingBottom: insets.bottom },
              isWide && styles.widePanel,
              isFullHeight && commonStyles.fill,
            ]}
          >
            <GestureDetector gesture={dragGesture}>
              <View>
                {!isWide && <View style={styles.handle} />}
                {hasRoomForHeader && header}
              </View>
            </GestureDetector>
            {children}
          </View>
        </Animated.View>
      </KeyboardAvoidingView>
      {isShort && (
        <Column style={[styles.sideActions, { marginTop: insets.top, marginRight: insets.right }]}>
          {quickActions}
        </Column>
      )}
    </>
  );
}
