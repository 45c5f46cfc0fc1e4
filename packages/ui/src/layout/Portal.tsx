import { createContext, use, useId, useLayoutEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonStyles } from '../primitives/index.ts';

type Layers = ReadonlyMap<string, ReactNode>;
type UpdateLayers = (update: (layers: Layers) => Layers) => void;

const PortalContext = createContext<UpdateLayers | null>(null);

/** False in a layer that another one covers. */
export const IsFrontLayerContext = createContext(true);

/** `inert` applies only on a desktop, where it keeps the keyboard focus out of a covered layer. */
function getLayerProps(isCovered: boolean): { 'aria-hidden': boolean; inert: boolean } {
  return { 'aria-hidden': isCovered, inert: isCovered };
}

/**
 * Renders each `Portal` above `children`. Unlike a native modal, this lets toasts and banners stay
 * on top, and lets sheets stack on iOS. Screen readers reach only the top layer.
 */
export function PortalHost({ children }: { children: ReactNode }): ReactNode {
  const [layers, updateLayers] = useState<Layers>(new Map());

  return (
    <PortalContext value={updateLayers}>
      <View {...getLayerProps(layers.size > 0)} collapsable={false} style={commonStyles.fill}>
        {children}
      </View>
      {[...layers].map(([layerId, content], index) => (
        <View
          key={layerId}
          {...getLayerProps(index < layers.size - 1)}
          collapsable={false}
          style={StyleSheet.absoluteFill}
        >
          <IsFrontLayerContext value={index === layers.size - 1}>{content}</IsFrontLayerContext>
        </View>
      ))}
    </PortalContext>
  );
}

/** `children` receive the contexts of the `PortalHost`, not those of the caller. */
export function Portal({ children }: { children: ReactNode }): null {
  const updateLayers = use(PortalContext);
  if (updateLayers === null) throw new Error('Portal requires a PortalHost ancestor');
  const layerId = useId();

  useLayoutEffect(() => {
    updateLayers((layers) => new Map(layers).set(layerId, children));
  }, [updateLayers, layerId, children]);

  useLayoutEffect(() => {
    return () => updateLayers((layers) => new Map([...layers].filter(([id]) => id !== layerId)));
  }, [updateLayers, layerId]);

  return null;
}
