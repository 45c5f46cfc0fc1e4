import { Canvas, DashPathEffect, Group, Rect } from '@shopify/react-native-skia';
import type { ToolContext } from '@tableside/core/canvas';
import { SCENE_BACKGROUNDS } from '@tableside/core/drawing';
import { useTheme } from '@tableside/ui/theme';
import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, useSimultaneousGestures } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
} from 'react-native-reanimated';
import { useErrorHandler, useServices } from '../../../hooks/index.ts';
import { CommandPicture, getBitmapPixelRatio } from '../rendering/CommandLayers.tsx';
import { useSceneLayer } from '../sceneHooks.ts';
import { AlignmentGridLayer } from './AlignmentGridLayer.tsx';
import { DraftLayer, DrawingLayer, FogLayer, ImageLayer } from './EditorLayers.tsx';
import { EditorOverlay } from './EditorOverlay.tsx';
import { GuideLayer } from './GuideLayer.tsx';
import { OverviewLayer } from './OverviewLayer.tsx';
import { ToolOverlay } from './ToolOverlay.tsx';
import type { Camera } from './useCamera.ts';
import { useCameraGestures } from './useCameraGestures.ts';
import { useDesktopInput } from './useDesktopInput.ts';
import { useToolGesture } from './useToolGesture.ts';

const OUTLINE_POINTS = { width: 2, dash: 8, gap: 6 };
/** Keeps the outline visible on a background of its own brightness. */
const OUTLINE_SHADOW_COLOR = '#000000a6';

const styles = StyleSheet.create({
  surface: { position: 'absolute', overflow: 'hidden' },
  overlay: { position: 'absolute', left: 0, top: 0, pointerEvents: 'none' },
});

interface DrawingSurfaceProps {
  toolContext: ToolContext;
  camera: Camera;
}

/**
 * Every layer is positioned in scene units, under one transform that follows the camera on the UI
 * thread. Each layer subscribes to its own state, so that a pointer sample renders only that layer.
 */
export function DrawingSurface({ toolContext, camera }: DrawingSurfaceProps): ReactNode {
  const { editor, toolStore, settings, scale } = toolContext;
  const { liveTransform, size, view } = camera;
  const { fileStore } = useServices();
  const { colors } = useTheme();
  const handleError = useErrorHandler();
  const { background, viewport } = useSceneLayer(editor, 'settings');
  const viewId = useId();
  useDesktopInput(viewId, toolContext, camera);

  const isStylusDown = useSharedValue(false);
  const isPanToolSelected = settings.tool === 'pan';
  const gesture = useSimultaneousGestures(
    useToolGesture(toolContext, camera, isStylusDown),
    ...useCameraGestures(camera, { isStylusDown, isPanToolSelected }),
  );

  const transform = useDerivedValue(() => {
    const live = liveTransform.get();
    return [{ translateX: live.offsetX }, { translateY: live.offsetY }, { scale: live.scale }];
  });
  const overlayStyle = useAnimatedStyle(() => ({ transform: transform.get() }));

  const editing = { editor, toolStore };
  const pixelScale = scale * getBitmapPixelRatio();
  const { color: backgroundColor, commands: backdrop } = SCENE_BACKGROUNDS[background];
  const outlineWidth = OUTLINE_POINTS.width / scale;

  return (
    <View id={viewId} style={[styles.surface, size, { backgroundColor }]}>
      <GestureDetector gesture={gesture}>
        <View accessible aria-label="Drawing surface" style={size}>
          <Canvas style={size}>
            <Group transform={transform}>
              <CommandPicture commands={backdrop} />
              <ImageLayer
                {...editing}
                pixelScale={pixelScale}
                fileStore={fileStore}
                onError={handleError}
              />
              <OverviewLayer editor={editor} excludedView={view} isVisible={camera.isMoving} />
              <DrawingLayer {...editing} view={view} pixelScale={pixelScale} />
              <DraftLayer {...editing} />
              <FogLayer editor={editor} view={view} />
              {settings.tool === 'alignGrid' && (
                <AlignmentGridLayer editor={editor} view={view} scale={scale} />
              )}
              <Rect
                rect={viewport}
                style="stroke"
                strokeWidth={outlineWidth}
                color={OUTLINE_SHADOW_COLOR}
              />
              <Rect rect={viewport} style="stroke" strokeWidth={outlineWidth} color={colors.accent}>
                <DashPathEffect
                  intervals={[OUTLINE_POINTS.dash / scale, OUTLINE_POINTS.gap / scale]}
                />
              </Rect>
              <GuideLayer {...editing} scale={scale} color={colors.accent} />
            </Group>
          </Canvas>
        </View>
      </GestureDetector>
      <Animated.View style={[styles.overlay, overlayStyle]}>
        <EditorOverlay {...editing} view={view} />
        <ToolOverlay {...editing} scale={scale} />
      </Animated.View>
    </View>
  );
}
