import { useEffect, useState, type ComponentType } from 'react';
import { loadMapbox } from './mapbox/load-mapbox';
import type { MapboxRendererProps } from './mapbox/MapboxRenderer';
import { Plan } from './plan/Plan';
import type { RendererProps } from './renderer';

/** Mapbox where it has a token and its style loads. The plan shows until then, and stays otherwise. */
export function MapRenderer(props: RendererProps) {
  const [Mapbox, setMapbox] = useState<ComponentType<MapboxRendererProps> | null>(null);
  const [styleState, setStyleState] = useState<'loading' | 'loaded' | 'failed'>('loading');
  useEffect(() => {
    void loadMapbox().then((component) => component && setMapbox(() => component));
  }, []);

  return (
    <>
      {Mapbox && styleState !== 'failed' && (
        <Mapbox
          {...props}
          shown={styleState === 'loaded'}
          onStyleLoaded={() => setStyleState('loaded')}
          // The same event reports each missing tile, which is no reason to drop a style that has loaded.
          onLoadingError={() => setStyleState((state) => (state === 'loaded' ? state : 'failed'))}
        />
      )}
      {styleState !== 'loaded' && <Plan {...props} />}
    </>
  );
}
