import { getAngle, getDistance, type Point } from '@tableside/core/drawing';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';

const POINTER_COLOR = '#ff4d3d';
const TRAIL_DURATION_MS = 700;
const PING_DURATION_MS = 700;
const PING_COUNT = 2;
/** Diameters, relative to the width of the view. */
const SIZE_RATIOS = { dot: 0.02, trail: 0.012, ping: 0.14 };

interface TimedPoint extends Point {
  ageMs: number;
}

interface PointerAnimation {
  elapsedMs: number;
  /** The position on each recent frame, newest first. */
  trail: TimedPoint[];
}

function usePointerAnimation(position: Point): PointerAnimation {
  const [animation, setAnimation] = useState<PointerAnimation>({ elapsedMs: 0, trail: [] });

  const advanceAnimation = useEffectEvent((frameDurationMs: number) => {
    setAnimation(({ elapsedMs, trail }) => ({
      elapsedMs: elapsedMs + frameDurationMs,
      trail: [
        { x: position.x, y: position.y, ageMs: 0 },
        ...trail
          .map((point) => ({ ...point, ageMs: point.ageMs + frameDurationMs }))
          .filter(({ ageMs }) => ageMs < TRAIL_DURATION_MS),
      ],
    }));
  });

  useEffect(() => {
    let previousTime: number | undefined;
    let frameId = requestAnimationFrame(function handleFrame(time) {
      advanceAnimation(time - (previousTime ?? time));
      previousTime = time;
      frameId = requestAnimationFrame(handleFrame);
    });
    return () => cancelAnimationFrame(frameId);
  }, []);

  return animation;
}

/** Returns the style of a line with round caps. With `from` equal to `to`, it is a circle. */
function createCapsuleStyle(from: Point, to: Point, diameter: number): ViewStyle {
  const width = getDistance(from, to) + diameter;
  return {
    position: 'absolute',
    left: (from.x + to.x - width) / 2,
    top: (from.y + to.y - diameter) / 2,
    width,
    height: diameter,
    borderRadius: diameter / 2,
    transform: [{ rotate: `${getAngle(from, to)}rad` }],
  };
}

interface PointerMarkProps {
  position: Point;
  /** The width of the view, in scene units. */
  size: number;
}

/** A dot that pings when it appears and leaves a fading trail. Its parent applies the view's transform. */
export function PointerMark({ position, size }: PointerMarkProps): ReactNode {
  const { elapsedMs, trail } = usePointerAnimation(position);
  const pingProgress = (elapsedMs % PING_DURATION_MS) / PING_DURATION_MS;
  const dotSize = size * SIZE_RATIOS.dot;

  return (
    <>
      {trail.map((point, index) => {
        const newerPoint = trail[index - 1] ?? position;
        if (getDistance(point, newerPoint) === 0) return null;
        const diameter = size * SIZE_RATIOS.trail * (1 - point.ageMs / TRAIL_DURATION_MS);
        const style = createCapsuleStyle(point, newerPoint, diameter);
        return <View key={index} style={[style, { backgroundColor: POINTER_COLOR }]} />;
      })}
      {elapsedMs < PING_COUNT * PING_DURATION_MS && (
        <View
          style={[
            createCapsuleStyle(position, position, size * SIZE_RATIOS.ping * pingProgress),
            {
              borderWidth: dotSize / 3,
              borderColor: POINTER_COLOR,
              opacity: 1 - pingProgress ** 2,
            },
          ]}
        />
      )}
      <View
        aria-label="The GM’s pointer"
        style={[
          createCapsuleStyle(position, position, dotSize),
          { borderWidth: dotSize / 6, borderColor: '#ffffff', backgroundColor: POINTER_COLOR },
        ]}
      />
    </>
  );
}
