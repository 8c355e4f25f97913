import { box, circle, oval, type Point } from '../art/geometry';
import { HEART, line, marked, paint, pair, patch, place, type Shape, solid, tube } from '../art/shapes';

export function heart(at: Point, scale: number, degrees = 0): Shape {
  return place(at, [solid(HEART, paint.rose, 4 / scale), line('M-11-6q0-4 4-4', 2.2, paint.white)], degrees, scale);
}

/** The cat's paws around something that it holds. */
export function paws(apart: number, y: number): Shape[] {
  return pair([solid(oval(100 - apart, y, 11, 10), paint.cream, 4), line(`M${104 - apart} ${y - 3}h5m-5 6h5`, 2.5)]);
}

export function sparkle(at: Point, scale = 1, fill: string = paint.gold): Shape {
  return place(at, [solid('M0-12Q2-2 12 0 2 2 0 12-2 2-12 0-2-2 0-12z', fill, 3 / scale)], 0, scale);
}

export function drop(at: Point, degrees = 0): Shape {
  return place(at, [solid('M0-11C5-4 8 0 8 4A8 8 0 0 1-8 4C-8 0-5-4 0-11z', paint.sky, 3)], degrees);
}

export function sign(fill: string, mark: string): Shape[] {
  return [...tube('M0 20v58', 4, paint.cream), solid(circle(0, 0, 31), fill), line(mark, 8, paint.white)];
}

export const receiver: Shape[] = [
  solid(
    'M14-44C-8-44-18-24-18 0s10 44 32 44c9 0 12-4 11-11l-2-11c-1-6-8-6-15-3-5-4-6-11-6-19s1-15 6-19c7 3 14 3 15-3l2-11c1-7-2-11-11-11z',
    paint.green,
  ),
  line('M-8-18q3-13 12-17', 3.5, paint.white),
];

export const skateboard: Shape[] = [
  solid(circle(-38, 14, 9) + circle(38, 14, 9), paint.cream, 4),
  ...tube('M-68-9q6 9 18 9H50q12 0 18-9', 6, paint.rose),
];

export const noodles: Shape[] = [
  ...tube('M14-6l38-34M22-4l38-24', 2.5, paint.cream),
  solid('M-34 0c0-22 62-22 62 0z', '#FFE9A8', 4),
  line('M-22-2q6-10 14-8M-6-2q6-10 16-6', 2.5, paint.orange),
  ...marked('M-44-2h88c0 22-12 34-26 38v6h-36v-6c-14-4-26-16-26-38z', paint.indigo, [
    line('M-30 14q5-6 10 0t10 0 10 0 10 0 10 0 10 0', 3.5, paint.white),
  ]),
];

export const mug: Shape[] = [
  ...tube('M22-8c22-4 22 26 0 22', 4, paint.white),
  solid('M-26-18h52v30c0 12-8 18-18 18H-8c-10 0-18-6-18-18z', paint.white),
  solid(oval(0, -18, 26, 7), paint.cocoa, 4),
  place([0, 9], [patch(HEART, paint.rose)], 0, 0.6),
];

export const nightcap: Shape[] = [
  solid('M-46 0C-40-34-8-52 24-42 48-34 64-14 68 14 58 4 50-2 42-6l2 6z', paint.indigo),
  patch(circle(-12, -24, 3) + circle(14, -30, 3) + circle(36, -20, 3) + circle(10, -15, 2), paint.gold),
  solid(box(-54, -8, 106, 18, 9), paint.cream),
  solid(circle(69, 20, 10), paint.cream),
];

export const blanket: Shape[] = [
  ...marked('M22 140c40-12 116-12 156 0 6 18 6 34 0 48H22c-6-14-6-30 0-48z', paint.sky, [
    patch(circle(48, 168, 4) + circle(82, 172, 4) + circle(118, 168, 4) + circle(152, 172, 4), paint.white),
  ]),
  solid('M22 140c40-12 116-12 156 0l3 14c-42-12-120-12-162 0z', paint.white),
];

export const partyHat: Shape[] = [
  ...marked('M-22 0L0-46 22 0q-22 10-44 0z', paint.rose, [line('M-13-15l22-8M-13 0l28-10', 5, paint.cream)]),
  solid(circle(0, -48, 7), paint.gold, 4),
];

export const flower: Shape[] = [
  ...tube('M0 8v44', 2.5, paint.green),
  ...[0, 72, 144, 216, 288].map((degrees) => place([0, 0], [solid(oval(0, -13, 8, 10), paint.white, 3.5)], degrees)),
  solid(circle(0, 0, 7.5), paint.gold, 3.5),
];

export function confetti(at: Point, degrees: number, fill: string): Shape {
  return place(at, [solid(box(-7, -4, 14, 8, 3), fill, 3)], degrees);
}
