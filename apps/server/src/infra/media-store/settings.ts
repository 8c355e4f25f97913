import { type Setting, wholeNumber } from '../settings.ts';

export const mediaSettings = {
  mediaQuotaMb: {
    variable: 'NUDGE_MEDIA_QUOTA_MB',
    default: '1000',
    help: 'How many megabytes of photos and voice the server holds for one sender.',
    ...wholeNumber(0, 1_000_000),
  },
} as const satisfies Record<string, Setting<unknown>>;
