import {
  PointerType,
  usePanGesture,
  usePinchGesture,
  type PanGesture,
  type PinchGesture,
} from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { panView, zoomView, type Camera } from './useCamera.ts';

interface CameraGestureOptions {
  /** While a stylus draws, any other contact is a palm and moves nothing. */
  isStylusDown: SharedValue<boolean>;
  isPanToolSelected: boolean;
}

/** Returns the gestures that pan and zoom `camera`. Their callbacks run on the UI thread. */
export function useCameraGestures(
  { liveTransform, beginMovement, endMovement }: Camera,
  { isStylusDown, isPanToolSelected }: CameraGestureOptions,
): [PanGesture, PinchGesture] {
  function isPalm(pointerType: PointerType): boolean {
    'worklet';
    return !isPanToolSelected && (isStylusDown.get() || pointerType === PointerType.STYLUS);
  }

  function onActivate(): void {
    'worklet';
    if (!isStylusDown.get()) scheduleOnRN(beginMovement);
  }

  function onDeactivate(): void {
    'worklet';
    scheduleOnRN(endMovement, liveTransform.get());
  }

  const panGesture = usePanGesture({
    testID: 'canvasPan',
    minPointers: isPanToolSelected ? 1 : 2,
    averageTouches: true,
    onActivate,
    onDeactivate,
    onUpdate: ({ changeX, changeY, pointerType }) => {
      'worklet';
      if (!isPalm(pointerType)) liveTransform.set(panView(liveTransform.get(), changeX, changeY));
    },
  });

  const pinchGesture = usePinchGesture({
    testID: 'canvasPinch',
    onActivate,
    onDeactivate,
    onUpdate: ({ focalX, focalY, scaleChange, pointerType }) => {
      'worklet';
      if (isPalm(pointerType)) return;
      liveTransform.set(zoomView(liveTransform.get(), { x: focalX, y: focalY }, scaleChange));
    },
  });

  return [panGesture, pinchGesture];
}
