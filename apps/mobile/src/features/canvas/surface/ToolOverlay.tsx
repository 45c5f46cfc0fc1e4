import { listSelectionHandles } from '@tableside/core/canvas';
import type { Point } from '@tableside/core/drawing';
import { commonStyles, Icon, Text } from '@tableside/ui/primitives';
import { createStyleHook } from '@tableside/ui/theme';
import MoveDiagonal2 from 'lucide-react-native/icons/move-diagonal-2';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import type { EditingProps } from '../sceneHooks.ts';
import { useDraftVersions, useSelection } from './draftHooks.ts';

const HANDLE_ICONS = { resize: MoveDiagonal2, rotate: RotateCw };
const MARKER_BOX_SIZE = 160;

const useStyles = createStyleHook(({ colors, chipRadius }) => ({
  marker: { position: 'absolute', width: MARKER_BOX_SIZE, height: MARKER_BOX_SIZE },
  handle: {
    width: 28,
    height: 28,
    borderRadius: 14,
    borderWidth: 1.5,
    borderColor: colors.onAccent,
    backgroundColor: colors.accent,
  },
  label: {
    // Lifts the label clear of the finger.
    marginBottom: 90,
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderRadius: chipRadius,
    backgroundColor: colors.surface,
  },
}));

interface MarkerProps {
  position: Point;
  scale: number;
  children: ReactNode;
}

/** Centres `children` on a scene point, at their normal size on the screen. */
function Marker({ position, scale, children }: MarkerProps): ReactNode {
  const transform = [
    { translateX: position.x - MARKER_BOX_SIZE / 2 },
    { translateY: position.y - MARKER_BOX_SIZE / 2 },
    { scale: 1 / scale },
  ];
  return <View style={[useStyles().marker, commonStyles.center, { transform }]}>{children}</View>;
}

/** The selection's handles and the ruler's reading. The tools do their own hit testing. */
export function ToolOverlay({ scale, ...editing }: EditingProps & { scale: number }): ReactNode {
  const styles = useStyles();
  const selection = useDraftVersions(editing.toolStore, useSelection(editing));
  const label = useStore(editing.toolStore, ({ guide }) => guide?.label);

  return (
    <>
      {listSelectionHandles(selection, scale).map(({ kind, position }) => (
        <Marker key={kind} position={position} scale={scale}>
          <View style={[styles.handle, commonStyles.center]}>
            <Icon icon={HANDLE_ICONS[kind]} size={15} color="onAccent" />
          </View>
        </Marker>
      ))}
      {label && (
        <Marker position={label.position} scale={scale}>
          <View style={styles.label}>
            <Text variant="numeral">{label.text}</Text>
          </View>
        </Marker>
      )}
    </>
  );
}
