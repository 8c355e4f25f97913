import type { Mascot } from '@nudge/protocol';

export const knockSounds: Record<Mascot, number> = {
  owl: require('../../assets/sounds/knock_owl.wav'),
  cat: require('../../assets/sounds/knock_cat.wav'),
  robot: require('../../assets/sounds/knock_robot.wav'),
  duck: require('../../assets/sounds/knock_duck.wav'),
};
