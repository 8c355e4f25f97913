import { t } from '@/locale';
import type { MascotKind } from './mascots/knock';
import { isStickerId, type StickerId } from './stickers/ids';
import type { ThemeName } from './themes';

export function themeLabel(theme: ThemeName): string {
  return { sunrise: t('Sunrise'), ocean: t('Ocean'), night: t('Night'), mono: t('Mono') }[theme];
}

export function mascotLabel(kind: MascotKind): string {
  return { owl: t('Owl'), cat: t('Cat'), robot: t('Robot'), duck: t('Duck') }[kind];
}

const stickerLabels: Record<StickerId, string> = {
  hello: t('Hello'),
  love: t('Love you'),
  hug: t('Hug'),
  yes: t('Yes'),
  no: t('No'),
  'call-me': t('Call me'),
  'on-my-way': t('On my way'),
  food: t('Time to eat'),
  coffee: t('Coffee?'),
  sleep: t('Good night'),
  sorry: t('Sorry'),
  party: t('Hooray'),
};

export function stickerLabel(id: string): string {
  return isStickerId(id) ? stickerLabels[id] : t('New sticker');
}
