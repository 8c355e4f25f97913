import type { Mascot } from '@nudge/protocol';
import type { Counterpart } from '../harness/counterpart.ts';
import { type Looks, portrait } from './pictures.ts';
import type { Tour } from './tour.ts';

const PEOPLE = {
  Maya: ['cat', { ground: '#ffd9c2', skin: '#c98c62', hair: '#2e1f1c', shirt: '#8a3f7a', style: 'long' }],
  Dad: ['robot', { ground: '#cfe6e4', skin: '#a86f4a', hair: '#55504f', shirt: '#2f5d7c', style: 'short' }],
  Gran: ['owl', { ground: '#e6dcf5', skin: '#d9a583', hair: '#f7f4f0', shirt: '#4f8a6b', style: 'bun', glasses: true }],
  Leo: ['duck', { ground: '#ffe9a8', skin: '#b57a52', hair: '#35241e', shirt: '#d96a4a', style: 'curls' }],
  Priya: [
    'cat',
    { ground: '#d8e8c8', skin: '#9c6442', hair: '#1f1a22', shirt: '#e3a63b', style: 'long', glasses: true },
  ],
  Tom: ['duck', null],
} satisfies Record<string, [Mascot, Looks | null]>;

export type Family = Record<keyof typeof PEOPLE, Counterpart>;

/** Sam's circle. Maya and Dad are favourites and emergency contacts; Tom has no picture and a phone that may not ring. */
export async function gatherFamily(tour: Tour, sam: Counterpart): Promise<Family> {
  const members = Object.entries(PEOPLE).map(async ([name, [mascot, looks]]) => {
    const person = await tour.person(name);
    await person.engine.account.updateProfile({ mascot });
    if (looks) {
      await person.engine.account.setAvatar(await portrait(looks));
      await person.engine.account.updateDevice({ ringLevel: 'rings' });
    }
    await tour.stage.connect(sam, person);
    return [name, person];
  });
  const family: Family = Object.fromEntries(await Promise.all(members));
  for (const { userId } of [family.Maya, family.Dad])
    await sam.engine.circle.update(userId, { isFavourite: true, isEmergency: true });
  return family;
}
