import { Animated, Easing } from 'react-native';
import { nativeDriver } from '../environment/motion';
import type { Character } from './character';
import { knockTiming } from './knock';

export type MascotPose = 'idle' | 'knock' | 'knock-loop' | 'hop';

/** Values at times, in milliseconds into the pose. */
type Keyframes = readonly (readonly [time: number, value: number])[];

export type Track = 'lean' | 'step' | 'lift' | 'stretch' | 'arm' | 'expression' | 'ripple';

const { lean: drawnBack, taps, cycle } = knockTiming;
const [first, second] = taps;
const HOP = 760;
const IDLE = 9000;
/** One long run keeps time with the ringtone, where restarting each knock would drift. */
const KNOCKS_PER_RUN = 128;

function hold(value: number): Keyframes {
  return [
    [0, value],
    [1, value],
  ];
}

function during(from: number, to: number): Keyframes {
  return [
    [from - 1, 0],
    [from, 1],
    [to, 1],
    [to + 1, 0],
  ];
}

function twoTaps(ready: number, back: number, tap: number): Keyframes {
  const rebound = (ready + back) / 2;
  const settling = ready + (back - ready) * 0.15;
  return [
    [0, ready],
    [drawnBack * 0.55, ready + (back - ready) * 0.8],
    [drawnBack, back],
    [first, tap],
    [first + 25, tap],
    [second - 65, rebound],
    [second, tap],
    [second + 50, tap],
    [second + 220, settling],
    [second + 360, ready],
  ];
}

export function keyframes({ knock, restingArm }: Character, pose: MascotPose): Record<Track, Keyframes> {
  const rest = {
    lean: hold(0),
    step: hold(0),
    lift: hold(0),
    stretch: hold(1),
    arm: hold(restingArm),
    ripple: hold(0),
  };
  if (pose === 'idle') {
    return { ...rest, expression: [...during(2200, 2330), ...during(5600, 5730), ...during(8600, 8730)] };
  }
  if (pose === 'hop') {
    return {
      ...rest,
      lift: [
        [110, 0],
        [190, -20],
        [270, -30],
        [320, -32],
        [370, -30],
        [450, -20],
        [530, 0],
      ],
      stretch: [
        [0, 1],
        [110, 0.87],
        [200, 1.08],
        [330, 1],
        [520, 1.04],
        [590, 0.9],
        [680, 1.02],
        [HOP, 1],
      ],
      arm: [
        [0, restingArm],
        [220, -35],
      ],
      expression: hold(1),
    };
  }
  return {
    lean: twoTaps(0, ...knock.lean),
    step: twoTaps(0, ...knock.step),
    lift: hold(0),
    stretch: twoTaps(1, 0.97, 1.05),
    arm: twoTaps(...knock.arm),
    expression: during(first - 30, second + 130),
    ripple: [
      [first - 1, 0],
      [first, 1],
      [second - 1, 0],
      [second, 1],
      [second + 140, 1],
      [second + 340, 0],
    ],
  };
}

export function poseLength(pose: MascotPose): number {
  return { idle: IDLE, hop: HOP, knock: cycle, 'knock-loop': cycle }[pose];
}

/** The moment shown when motion is reduced. */
export function stillMoment(pose: MascotPose): number {
  return { idle: 0, hop: HOP, knock: second + 132, 'knock-loop': second + 132 }[pose];
}

/** Runs `clock` through the pose, in milliseconds. */
export function play(clock: Animated.Value, pose: MascotPose): Animated.CompositeAnimation {
  const looping = pose === 'knock-loop';
  const duration = poseLength(pose) * (looping ? KNOCKS_PER_RUN : 1);
  const run = Animated.timing(clock, {
    toValue: duration,
    duration,
    easing: Easing.linear,
    isInteraction: false,
    useNativeDriver: nativeDriver,
  });
  return looping ? Animated.loop(run) : run;
}

export function fadeIn(opacity: Animated.Value): Animated.CompositeAnimation {
  return Animated.timing(opacity, { toValue: 1, duration: 200, useNativeDriver: nativeDriver });
}
