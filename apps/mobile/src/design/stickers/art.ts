import { circle, type Point } from '../art/geometry';
import { line, paint, place, type Shape, solid, turn } from '../art/shapes';
import { cat } from '../mascots/cat';
import { FEET, figure } from '../mascots/character';
import { duck } from '../mascots/duck';
import { owl } from '../mascots/owl';
import { robot } from '../mascots/robot';
import type { StickerId } from './ids';
import {
  blanket,
  confetti,
  drop,
  flower,
  heart,
  mug,
  nightcap,
  noodles,
  partyHat,
  paws,
  receiver,
  sign,
  skateboard,
  sparkle,
} from './props';

/** Stands a character with its feet at a point. */
function stand([x, y]: Point, shapes: Shape[], lean = 0, scale = 0.8): Shape {
  return place([x - FEET[0] * scale, y - FEET[1] * scale], [turn(lean, FEET, shapes)], 0, scale);
}

const scenes: Record<StickerId, () => Shape[]> = {
  hello: () => [
    stand([96, 168], figure(owl, { mood: 'wink' }, [84, -48]), -7),
    line('M172 58q8 6 9 16M181 48q10 9 11 23', 3.5),
    sparkle([24, 34]),
  ],
  love: () => [
    stand([100, 168], figure(cat, { mood: 'happy' }, [118, 118]).concat(heart([100, 152], 2.3), paws(34, 150)), 3),
    heart([174, 42], 0.85, 18),
    heart([24, 66], 0.65, -18),
    heart([172, 104], 0.5, 12),
  ],
  hug: () => [
    stand([58, 164], figure(cat, { mood: 'closed' }, [66, 0]), 8, 0.68),
    stand([142, 164], figure(duck, { mood: 'happy' }, [-4, 70]), -9, 0.68),
    heart([104, 27], 1, 6),
  ],
  yes: () => [
    stand(
      [78, 168],
      figure(robot, { mood: 'happy' }, [-20, -10], [place([190, 64], sign(paint.green, 'M-14 1l10 10 18-20'), 15)]),
      -3,
    ),
    sparkle([178, 130], 0.9),
  ],
  no: () => [
    stand(
      [78, 168],
      figure(
        cat,
        { mood: 'stern' },
        [130, -10],
        [place([187, 64], sign(paint.indigo, 'M-11-11l22 22M11-11l-22 22'), 15)],
      ),
      -3,
    ),
  ],
  'call-me': () => [
    stand([108, 168], figure(robot, { mood: 'wink' }, [-32, 20], [place([30, 88], receiver, 4, 1.05)]), 5),
    line('M34 36q4-8 13-10M22 31q6-14 22-17', 3.5),
  ],
  'on-my-way': () => [
    line('M156 56h26M166 76h22M174 132h14', 4),
    stand([98, 134], [place([100, 195], skateboard), ...figure(duck, { mood: 'happy' }, [-8, -12])], -8, 0.72),
  ],
  food: () => [
    stand([100, 166], figure(cat, { mood: 'happy' }).concat(place([100, 142], noodles, 0, 1.08), paws(46, 156))),
    sparkle([178, 56]),
    sparkle([22, 44], 0.7),
  ],
  coffee: () => [
    stand([88, 168], [...figure(owl, { mood: 'closed' }), place([166, 148], mug, 4, 1.15)], -4),
    line('M160 98c-9-9 8-14 0-24M174 100c-8-8 7-12 0-21', 3.5),
  ],
  sleep: () => [
    stand([96, 168], [...duck.body, ...duck.face({ mood: 'closed' }), place([92, 48], nightcap, -6), ...blanket], -3),
    line('M152 34h11l-11 13h11M171 14h15l-15 18h15', 4),
    sparkle([22, 40], 0.8),
  ],
  sorry: () => [
    stand(
      [86, 168],
      [...figure(owl, { mood: 'sorry' }, [104, 18], [place([203, 82], flower, 10, 1.1)]), drop([62, 118])],
      -4,
    ),
  ],
  party: () => [
    stand([100, 168], [...figure(duck, { mood: 'happy' }, [-35, -35]), place([76, 38], partyHat, -20)], 6, 0.74),
    confetti([24, 50], 30, paint.teal),
    confetti([172, 36], -30, paint.rose),
    confetti([180, 88], 50, paint.indigo),
    confetti([20, 132], -40, paint.rose),
    solid(circle(138, 18, 4.5) + circle(18, 88, 4) + circle(180, 136, 4.5), paint.green, 3),
    sparkle([46, 22], 0.8),
  ],
};

function unknownSticker(): Shape[] {
  return [
    stand([92, 168], figure(robot, { mood: 'sorry' }, [10, 10]), -5),
    line('M158 34c0-16 26-16 26 0 0 10-13 9-13 20M171 66v.5', 6),
  ];
}

const BORDER = 11;

/** A white edge around everything outlined, as if cut from a sheet, so that a sticker shows on any ground. */
function dieCut(shape: Shape, scale: number): Shape[] {
  if ('shapes' in shape) {
    const within = scale * (shape.scale ?? 1);
    return [{ ...shape, shapes: shape.shapes.flatMap((part) => dieCut(part, within)) }];
  }
  if (shape.stroke !== paint.ink) return [];
  return [{ ...shape, stroke: paint.white, strokeWidth: (shape.strokeWidth ?? 0) + BORDER / scale }];
}

export function stickerArt(id: StickerId | undefined): Shape[] {
  const scene = id ? scenes[id]() : unknownSticker();
  return [...scene.flatMap((shape) => dieCut(shape, 1)), ...scene];
}
