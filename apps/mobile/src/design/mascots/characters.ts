import { cat } from './cat';
import type { Character } from './character';
import { duck } from './duck';
import type { MascotKind } from './knock';
import { owl } from './owl';
import { robot } from './robot';

export const characters: Record<MascotKind, Character> = { owl, cat, robot, duck };
