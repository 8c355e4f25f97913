import { memo, type ReactElement } from 'react';
import { CANVAS, type Shape } from './shapes';
import { G, Path, Svg } from './vector';

function draw(shape: Shape, key: number): ReactElement {
  if ('d' in shape) return <Path key={key} {...shape} strokeLinecap="round" strokeLinejoin="round" />;
  return (
    <G key={key} transform={shape.transform}>
      {shape.shapes.map(draw)}
    </G>
  );
}

export const Drawing = memo(function Drawing({
  shapes,
  size,
}: {
  shapes: readonly Shape[];
  size: number;
}): ReactElement {
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${CANVAS} ${CANVAS}`}>
      {shapes.map(draw)}
    </Svg>
  );
});
