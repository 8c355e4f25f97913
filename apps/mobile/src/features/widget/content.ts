import type { Contact, Engine } from '@nudge/client';
import { fromByteArray } from 'base64-js';
import { avatarTint, initialOf, type Theme, themes } from '@/design';
import { t } from '@/locale';
import { linkTo } from '@/platform/phone/links';

const MOST_FAVOURITES = 4;

export type Colour = `#${string}`;

export interface WidgetFace {
  name: string;
  initial: string;
  tint: Colour;
  picture?: `data:image${string}`;
  link: string;
}

/** All that a widget shows, ready to draw: it runs where the app's code and translations are out of reach. */
export interface WidgetContent {
  colours: Record<'canvas' | 'ink' | 'inkMuted' | 'sos' | 'onSos', Colour>;
  sos: { label: string; spokenLabel: string; link: string };
  faces: WidgetFace[];
  /** In place of the faces, when there are none. */
  hint: { text: string; link: string };
}

export function favouritesOf(contacts: readonly Contact[]): Contact[] {
  return contacts.filter(({ isFavourite }) => isFavourite).slice(0, MOST_FAVOURITES);
}

async function faceOf(engine: Engine, { userId, displayName, avatarId }: Contact, theme: Theme): Promise<WidgetFace> {
  // Offline, a picture that is not in the cache leaves the initial.
  const jpeg = avatarId && (await engine.account.avatar(avatarId).catch(() => null));
  return {
    name: displayName,
    initial: initialOf(displayName) ?? '',
    tint: avatarTint(theme, displayName) as Colour,
    ...(jpeg && { picture: `data:image/jpeg;base64,${fromByteArray(jpeg)}` as const }),
    link: linkTo(`/thread/${userId}`),
  };
}

export async function widgetContent(engine: Engine): Promise<WidgetContent> {
  const { me, contacts } = engine.getState();
  const theme = themes[me?.theme ?? 'sunrise'];
  const { canvas, ink, inkMuted, sos, onSos } = theme.colors;
  return {
    colours: { canvas, ink, inkMuted, sos, onSos } as WidgetContent['colours'],
    // Any app can open a link, so it leads only to the hold.
    sos: { label: t('SOS'), spokenLabel: t('Open the SOS button'), link: linkTo('/sos') },
    faces: await Promise.all(favouritesOf(contacts).map((contact) => faceOf(engine, contact, theme))),
    hint: { text: me ? t('Your favourites appear here.') : t('Sign in to Urgent Nudge.'), link: linkTo('/') },
  };
}
