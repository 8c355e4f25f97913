import type { Ring } from '@nudge/client';
import type { Mascot } from '@nudge/protocol';

export const knockSounds: Record<Mascot, number> = {
  owl: require('../../assets/sounds/knock_owl.wav'),
  cat: require('../../assets/sounds/knock_cat.wav'),
  robot: require('../../assets/sounds/knock_robot.wav'),
  duck: require('../../assets/sounds/knock_duck.wav'),
};

export const ringSounds: Record<Ring['sound'], number> = {
  urgent: require('../../assets/sounds/ring_urgent.wav'),
  sos: require('../../assets/sounds/ring_sos.wav'),
};
