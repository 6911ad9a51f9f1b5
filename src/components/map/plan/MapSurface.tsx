import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { RendererProps } from '../renderer';

export type MapSurfaceProps = Pick<RendererProps, 'camera' | 'size' | 'description' | 'onTap'> & {
  children: ReactNode;
};

/** A phone has no wheel or arrow keys, so here this only names the map. */
export function MapSurface({ description, children }: MapSurfaceProps) {
  return (
    <View accessible role="img" aria-label={description} testID="map" style={{ flex: 1 }}>
      {children}
    </View>
  );
}
