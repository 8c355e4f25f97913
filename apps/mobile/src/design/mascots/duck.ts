import { circle, oval } from '../art/geometry';
import { blush, eyes, line, marked, paint, patch, type Shape, solid } from '../art/shapes';
import type { Character, Look } from './character';

const down = '#FFDD5C';
const shade = '#F7BE3A';

const torso = 'M58 112c-14 10-21 24-19 38 3 22 27 32 61 32 44 0 71-20 77-58 1-8-4-12-10-7-9 7-23 6-35-5z';
const head =
  'M88 31c-5-5-6-11-3-15 5 1 9 4 11 9 2-7 8-11 15-11 1 7-2 13-7 17 27 4 44 24 44 50 0 28-22 43-53 43s-53-15-53-43c0-27 19-47 46-50z';

function face({ mood, atDoor }: Look): Shape[] {
  const glance = atDoor ? 4 : 0;
  const bill =
    mood === 'happy'
      ? [solid('M80 97c0 21 30 21 30 0z', paint.orange, 4), patch(oval(95, 104, 8, 4.5), '#C9435F')]
      : [solid('M79 97c2 14 30 14 32 0z', '#F07F26', 4)];
  return [
    blush(59, 96),
    blush(131, 96),
    ...eyes([70 + glance, 77], [120 + glance, 77], 9.5, mood),
    ...bill,
    solid('M95 84c8 0 10 5 19 7 6 2 4 9-19 9s-25-7-19-9c9-2 11-7 19-7z', paint.orange, 4),
    patch(circle(91.5, 90, 1.3) + circle(98.5, 90, 1.3), paint.ink),
  ];
}

export const duck: Character = {
  body: [
    solid('M72 174c-8 4-13 10-12 15h30l-2-15zM108 174l-2 15h30c1-5-4-11-12-15z', paint.orange, 4),
    ...marked(torso, down, [
      patch('M177 124c-6 38-33 58-77 58-34 0-58-10-61-32 12 15 32 20 61 20 38 0 64-16 77-46z', shade),
      patch(oval(90, 153, 24, 17), '#FFF0AD'),
    ]),
    solid('M60 112c-2 6 0 10 4 12 9 4 17 8 31 22 14-14 22-18 31-22 4-2 6-6 4-12z', paint.teal, 4),
    patch(circle(95, 134, 2.2) + circle(82, 128, 2) + circle(108, 128, 2), paint.white),
    ...marked(head, down, [line('M62 53q6-8 15-11', 4, '#FFF6CC')]),
  ],
  face,
  arm: [
    patch('M-3-9C10-16 29-11 37 0 30 13 10 16-3 9q-6-9 0-18z', shade),
    line('M-3-9C10-16 29-11 37 0 30 13 12 16 1 11'),
  ],
  shoulders: [
    [50, 136],
    [134, 138],
  ],
  restingArm: 70,
  // It bumps the door with its tail.
  knock: { contact: [196, 112], lean: [5, -9], step: [-12, 27], arm: [70, 90, 30] },
};
