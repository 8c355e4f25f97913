import { box, circle, oval, type Point } from '../art/geometry';
import { line, marked, paint, patch, place, type Shape, solid } from '../art/shapes';
import type { Theme } from '../themes';

/** How a character is shrunk and moved to stand at the door. */
export const AT_DOOR = { scale: 0.68, offset: [2, 62] as Point };

export function atDoor([x, y]: Point): Point {
  return [AT_DOOR.offset[0] + x * AT_DOOR.scale, AT_DOOR.offset[1] + y * AT_DOOR.scale];
}

export function doorway({ leaf, panel }: Theme['door']): Shape[] {
  const scale = AT_DOOR.scale;
  // Drawn at the characters' scale, so that the pen is as wide as theirs.
  return [
    patch(oval(102, 191, 92, 6), paint.ink, 0.13),
    place(
      [92, 12],
      [
        solid('M0 250V72a72 72 0 0 1 144 0v178z', paint.cream),
        ...marked('M12 250V72a60 60 0 0 1 120 0v178z', leaf, [line('M42 24v226M72 14v236M102 24v226', 3, panel)]),
        solid(circle(72, 68, 26), '#FFE9A8'),
        patch('M48 76a26 26 0 0 0 48 0z', paint.gold),
        line(`${circle(72, 68, 26)}M72 42v52M46 68h52`, 4),
        solid(circle(117, 158, 7.5), paint.gold, 4),
        solid(box(-7, 248, 158, 14, 7), '#E4CDB4'),
      ],
      0,
      scale,
    ),
  ];
}

export function ripple(centre: Point): Shape[] {
  return [place(centre, [line('M4-9a10 10 0 0 1 0 18M8-18a20 20 0 0 1 0 36', 3.5, paint.white)], -12)];
}
