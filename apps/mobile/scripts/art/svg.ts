import { CANVAS, type Shape } from '../../src/design/art/shapes';

export function markup(shapes: readonly Shape[]): string {
  return shapes
    .map((shape) => {
      if ('shapes' in shape) return `<g transform="${shape.transform}">${markup(shape.shapes)}</g>`;
      const { d, fill, stroke = 'none', strokeWidth = 0, opacity = 1 } = shape;
      return `<path d="${d}" fill="${fill}" stroke="${stroke}" stroke-width="${strokeWidth}" opacity="${opacity}"/>`;
    })
    .join('');
}

export function svg(content: string, pixels: number): string {
  return `<svg width="${pixels}" height="${pixels}" viewBox="0 0 ${CANVAS} ${CANVAS}" stroke-linecap="round" stroke-linejoin="round">${content}</svg>`;
}
