import { circle, oval } from '../art/geometry';
import { blush, eyes, line, marked, paint, pair, patch, type Shape, solid } from '../art/shapes';
import type { Character, Look } from './character';

const plumage = '#A586E3';
const shade = '#8A68CF';

const outline =
  'M100 38c12 0 24 2 33 6 7-8 16-14 27-16 4 12 2 25-3 36 8 14 12 33 12 54 0 42-28 63-69 63s-69-21-69-63c0-21 4-40 12-54-5-11-7-24-3-36 11 2 20 8 27 16 9-4 21-6 33-6z';

function face({ mood, atDoor }: Look): Shape[] {
  if (atDoor) {
    return [
      patch(circle(106, 88, 29), paint.cream),
      patch(oval(143, 86, 18, 24), paint.cream),
      blush(96, 107),
      ...eyes([112, 86], [146, 82], 11, mood),
      solid('M146 114c8 9 18 9 26 2z', '#F07F26', 4),
      solid('M141 106c4-9 16-10 25-6 9 4 14 11 15 20-7-3-14-4-25-3-11 0-18-4-15-11z', paint.orange, 4),
      line('M151 105q6-2 12 1', 3, paint.gold),
    ];
  }
  return [
    ...pair([patch(circle(74, 91, 30), paint.cream), blush(60, 109)]),
    ...eyes([76, 90], [124, 90], 13.5, mood),
    solid('M100 100c7 0 11 3 10 7s-6 11-10 13c-4-2-9-9-10-13s3-7 10-7z', paint.orange, 4),
  ];
}

export const owl: Character = {
  body: [
    ...pair([solid('M68 176c-6 5-5 13 2 12 2 4 8 4 10 1 3 3 9 2 10-2 5-1 5-7 1-11z', paint.orange, 4)]),
    ...marked(outline, plumage, [
      patch('M169 118c0 42-28 63-69 63s-69-21-69-63c8 32 33 48 69 48s61-16 69-48z', shade),
      ...pair([patch('M40 28c11 2 20 8 27 16-10 5-18 11-24 20-5-11-7-24-3-36z', shade)]),
      patch('M100 126c24 0 39 15 39 33 0 14-18 22-39 22s-39-8-39-22c0-18 15-33 39-33z', '#E6D9FB'),
      line('M83 143q6 7 12 0M105 143q6 7 12 0M73 158q6 7 12 0M94 160q6 7 12 0M115 158q6 7 12 0', 3.5, plumage),
      line('M92 50l3 6M108 50l-3 6', 3.5, shade),
    ]),
  ],
  face,
  arm: [solid('M-4-9C8-18 32-14 44 0c-2 4-6 5-10 5 0 5-5 7-11 6-3 4-12 5-20 1-9-4-13-15-7-21z', shade)],
  shoulders: [
    [41, 125],
    [159, 125],
  ],
  restingArm: 84,
  knock: { contact: [204, 128], lean: [-9, 11], step: [-4, 5], arm: [100, 90, 116] },
};
