import { box, circle, oval } from '../art/geometry';
import { eyes, HEART, line, marked, paint, pair, patch, place, type Shape, solid, tube } from '../art/shapes';
import type { Character, Look } from './character';

const shell = '#9FE3DA';
const shade = '#6CC4C0';
const joint = '#7C8BB5';
const glow = '#8FF5E2';

function face({ mood, atDoor }: Look): Shape[] {
  const glum = mood === 'sorry' || mood === 'stern';
  return [
    place(
      [atDoor ? 5 : 0, 0],
      [
        patch(box(54, 54, 92, 56, 23), paint.ink),
        line('M63 72q2-8 10-10', 3, '#6B5678'),
        ...pair([patch(oval(69, 96, 7, 4), paint.blush, 0.9)]),
        ...eyes([81, 81], [119, 81], 9.5, mood, glow),
        mood === 'happy'
          ? patch('M91 93h18c0 12-18 12-18 0z', glow)
          : line(glum ? 'M94 100q6-5 12 0' : 'M93 96q7 7 14 0', 3.5, glow),
      ],
    ),
  ];
}

export const robot: Character = {
  body: [
    ...tube('M100 40V24', 2.5, joint),
    solid(circle(100, 17, 8.5), paint.gold),
    patch(circle(102.5, 14.5, 2.5), paint.white),
    ...pair([solid(box(29, 66, 20, 32, 9), paint.orange), solid('M68 189c0-22 28-22 28 0z', joint)]),
    ...marked(box(64, 118, 72, 58, 22), shell, [patch('M68 126h64l4 10q-36 6-72 0z', shade)]),
    solid(circle(100, 154, 13), paint.cream, 3.5),
    place([100, 154], [patch(HEART, paint.rose)], 0, 0.47),
    ...marked(box(40, 39, 120, 87, 34), shell, [
      patch('M160 92a34 34 0 0 1-34 34H74a34 34 0 0 1-34-34c4 16 16 25 34 25h52c18 0 30-9 34-25z', shade),
      line('M68 47h16M92 47h2', 3.5, paint.white),
    ]),
  ],
  face,
  arm: [
    ...tube('M0 0h24', 8, joint),
    line('M10-4v8M17-4v8', 2),
    solid(circle(31, 0, 10.5), shell),
    line('M35-3h5M35 3h5', 2.5),
  ],
  shoulders: [
    [64, 141],
    [136, 141],
  ],
  restingArm: 56,
  knock: { contact: [194, 138], lean: [-3, 2], step: [-3, 13], arm: [-24, -52, -10] },
};
