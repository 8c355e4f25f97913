import type { Point } from '../art/geometry';
import { type Mood, place, type Shape } from '../art/shapes';

/** Where every character stands. */
export const FEET: Point = [100, 188];

export interface Look {
  mood: Mood;
  /** Turned to the door, which is on the right. */
  atDoor?: boolean;
}

/** Degrees, for the left and the right arm: 0 is straight out, 90 straight down. */
export type Arms = readonly [left: number, right: number];

export interface Character {
  body: readonly Shape[];
  face: (look: Look) => Shape[];
  /** A right arm, pointing along x from a shoulder at the origin. */
  arm: readonly Shape[];
  shoulders: readonly [left: Point, right: Point];
  restingArm: number;
  knock: {
    /** The point that meets the door. */
    contact: Point;
    /** The body's lean in degrees and its step forward, drawn back and then on a tap. */
    lean: readonly [number, number];
    step: readonly [number, number];
    /** The right arm's angle: ready, drawn back, on a tap. */
    arm: readonly [number, number, number];
  };
}

export function leftArm({ arm, shoulders }: Character, degrees: number): Shape {
  return place(shoulders[0], [{ transform: `scale(-1 1) rotate(${degrees})`, shapes: arm }]);
}

export function rightArm({ arm, shoulders }: Character, degrees: number): Shape {
  return place(shoulders[1], arm, degrees);
}

/** The whole character, with anything it holds between its body and its arms. */
export function figure(character: Character, look: Look, arms?: Arms, held: readonly Shape[] = []): Shape[] {
  const [left, right] = arms ?? [character.restingArm, character.restingArm];
  return [...character.body, ...character.face(look), ...held, leftArm(character, left), rightArm(character, right)];
}
