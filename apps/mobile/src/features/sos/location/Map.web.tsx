import { type ComponentType, type ReactElement, useEffect, useState } from 'react';
import { useEngineState } from '@/engine';
import type { MapProps } from './map-contract';
import type { TileMapProps } from './TileMap';

/** Only where the host chose a tile server, since that server learns the position. */
export function PositionMap(props: MapProps): ReactElement | null {
  const tiles = useEngineState((state) => state.server?.mapTiles);
  const [loaded, setLoaded] = useState<{ TileMap: ComponentType<TileMapProps> }>();
  useEffect(() => {
    // If the code cannot be fetched, the coordinates stand alone.
    if (tiles) import('./TileMap').then(setLoaded, () => {});
  }, [tiles]);
  return tiles && loaded ? <loaded.TileMap {...props} url={tiles.url} attribution={tiles.attribution} /> : null;
}
