import { circle, oval } from '../art/geometry';
import { blush, eyes, line, marked, paint, pair, patch, place, type Shape, solid, tube } from '../art/shapes';
import type { Character, Look } from './character';

const fur = '#FFAB5E';
const stripe = '#E8803A';

const head = 'M100 36c38 0 62 22 64 54 1 26-26 39-64 39s-65-13-64-39c2-32 26-54 64-54z';
const torso = 'M72 118c-10 14-16 30-15 44 1 16 17 22 43 22s42-6 43-22c1-14-5-30-15-44z';

function face({ mood, atDoor }: Look): Shape[] {
  const mouths: Partial<Record<Look['mood'], Shape[]>> = {
    sorry: [line('M92 110q8-8 16 0', 3.5)],
    stern: [line('M100 98v6M91 110l9-6 9 6', 3.5)],
  };
  const tongue = mood === 'happy' ? [solid('M92 106q8 17 16 0l-8-4z', paint.rose, 3.5)] : [];
  const mouth = mouths[mood] ?? [...tongue, line('M100 98v3c-1 7-11 8-14 2M100 101c1 7 11 8 14 2', 3.5)];
  return [
    place(
      [atDoor ? 10 : 0, 0],
      [
        patch(oval(100, 106, 24, 17), paint.cream),
        ...pair([blush(62, 102)]),
        ...eyes([73, 85], [127, 85], 10.5, mood),
        ...mouth,
        solid('M95 94h10l-5 5z', paint.rose, 3),
      ],
    ),
  ];
}

export const cat: Character = {
  body: [
    ...tube('M66 172c-24 4-40-6-38-22 1-6 3-10 1-16', 13, fur),
    line('M29.5 141c.5-2 .5-4-.5-7', 13, paint.cream),
    ...marked(torso, fur, [
      patch(oval(100, 160, 22, 23), paint.cream),
      patch('M72 118h56l8 14c-20 10-52 10-72 0z', stripe),
    ]),
    ...pair([
      solid(oval(77, 182, 16, 8.5), paint.cream),
      solid('M42 70c-5-16-5-34 0-47 2-4 5-4 9-3 12 4 24 12 32 22z', fur),
      patch('M50 56c-2-8-2-17 0-24 7 3 13 7 18 12z', paint.blush),
    ]),
    ...marked(head, fur, [line('M100 39v17M85 41l2 11M115 41l-2 11', 6, stripe)]),
    ...pair([line('M42 92l-17-3M43 103l-16 4', 3.5)]),
    solid(circle(100, 135, 7), paint.gold, 3.5),
    line('M100 137v4', 2.5),
  ],
  face,
  arm: [
    patch('M-2-10H30a10.5 10.5 0 0 1 0 21H-2a10 10 0 0 1 0-21z', fur),
    patch('M25-10h5a10.5 10.5 0 0 1 0 21h-5q-5-10 0-21z', paint.cream),
    line('M2-10H30a10.5 10.5 0 0 1 0 21H4'),
    line('M35-3h4M35 4h4', 2.5),
  ],
  shoulders: [
    [69, 140],
    [131, 140],
  ],
  restingArm: 66,
  knock: { contact: [192, 140], lean: [-6, 5], step: [-3, 10], arm: [-22, -48, -8] },
};
