import { circle, oval, type Point } from './geometry';

/** Every drawing is on a square of this side. */
export const CANVAS = 200;

export interface Stroke {
  d: string;
  fill: string;
  stroke?: string;
  strokeWidth?: number;
  opacity?: number;
}

export interface Group {
  transform: string;
  /** How much the transform enlarges. */
  scale?: number;
  shapes: readonly Shape[];
}

/** Plain data, so that the app and the icon script draw the same art. */
export type Shape = Stroke | Group;

export const paint = {
  ink: '#38223F',
  white: '#FFFFFF',
  cream: '#FFF4E0',
  blush: '#FF8FA0',
  rose: '#FF6F91',
  orange: '#FF9838',
  gold: '#FFD04A',
  green: '#4CC38A',
  teal: '#3DB8C4',
  sky: '#8FD4FF',
  indigo: '#5F63D1',
  cocoa: '#8A5A3C',
} as const;

const PEN = 4.5;

/** Filled and outlined. */
export function solid(d: string, fill: string, strokeWidth = PEN): Stroke {
  return { d, fill, stroke: paint.ink, strokeWidth };
}

/** Filled, with no outline: shading, markings and highlights. */
export function patch(d: string, fill: string, opacity = 1): Stroke {
  return { d, fill, opacity };
}

export function line(d: string, strokeWidth = PEN, stroke: string = paint.ink): Stroke {
  return { d, fill: 'none', stroke, strokeWidth };
}

/** A thick outlined stroke, such as a tail. */
export function tube(d: string, width: number, fill: string): Stroke[] {
  return [line(d, width + 2 * PEN), line(d, width, fill)];
}

/** Markings go under the outline, so that they may run right up to it. */
export function marked(d: string, fill: string, markings: readonly Shape[]): Shape[] {
  return [patch(d, fill), ...markings, line(d)];
}

export function place([x, y]: Point, shapes: readonly Shape[], degrees = 0, scale = 1): Group {
  return { transform: `translate(${x} ${y}) rotate(${degrees}) scale(${scale})`, scale, shapes };
}

export function turn(degrees: number, [x, y]: Point, shapes: readonly Shape[]): Group {
  return { transform: `rotate(${degrees} ${x} ${y})`, shapes };
}

/** The shapes and their mirror image across the canvas. */
export function pair(shapes: readonly Shape[]): Shape[] {
  return [...shapes, { transform: `translate(${CANVAS} 0) scale(-1 1)`, shapes }];
}

export function blush(x: number, y: number): Stroke {
  return patch(oval(x, y, 9.5, 6), paint.blush, 0.75);
}

export type Mood = 'awake' | 'happy' | 'closed' | 'straining' | 'wink' | 'sorry' | 'stern';

function eye([x, y]: Point, r: number, mood: Mood, inward: number, pen: string): Shape[] {
  const open = [
    patch(oval(x, y, r * 0.9, r), pen),
    patch(circle(x + r * 0.28, y - r * 0.38, r * 0.34), paint.white),
    patch(circle(x - r * 0.3, y + r * 0.42, r * 0.15), paint.white, 0.85),
  ];
  const stroke = (d: string): Stroke => line(d, 5, pen);
  const brow = (outer: number, inner: number): Stroke =>
    line(`M${x - inward * r * 0.9} ${y - r - outer}L${x + inward * r * 0.7} ${y - r - inner}`, 4, pen);
  const smiling = [stroke(`M${x - r} ${y + r * 0.35}q${r} ${-r * 1.5} ${2 * r} 0`)];
  const moods: Record<Mood, Shape[]> = {
    awake: open,
    happy: smiling,
    closed: [stroke(`M${x - r} ${y}q${r} ${r * 1.1} ${2 * r} 0`)],
    straining: [
      stroke(
        `M${x - inward * r * 0.7} ${y - r * 0.65}l${inward * r * 1.4} ${r * 0.65}l${-inward * r * 1.4} ${r * 0.65}`,
      ),
    ],
    wink: inward > 0 ? open : smiling,
    sorry: [...open, brow(3, 10)],
    stern: [...open, brow(7, 0)],
  };
  return moods[mood];
}

export function eyes(left: Point, right: Point, r: number, mood: Mood, pen: string = paint.ink): Shape[] {
  return [...eye(left, r, mood, 1, pen), ...eye(right, r, mood, -1, pen)];
}

export const HEART = 'M0 14C-10 7-16 1-16-6a8.5 8.5 0 0 1 16-4 8.5 8.5 0 0 1 16 4C16 1 10 7 0 14z';
