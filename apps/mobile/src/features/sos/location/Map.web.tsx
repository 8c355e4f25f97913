import { type ComponentType, type ReactElement, useEffect, useState } from 'react';
import { ThemeScope } from '@/design';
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
  if (!tiles || !loaded) return null;
  // Tiles are light in every theme, so what is drawn on them does not follow it.
  return (
    <ThemeScope theme="mono">
      <loaded.TileMap {...props} url={tiles.url} attribution={tiles.attribution} />
    </ThemeScope>
  );
}
