import { address, type Setting } from '../../infra/settings.ts';

export const crashSettings = {
  rollbarToken: {
    variable: 'NUDGE_ROLLBAR_TOKEN',
    help: 'A Rollbar token with the scope post_client_item. It switches on crash reports from the app.',
    expected: 'a Rollbar access token',
    parse: (typed: string): string | undefined => (/^[\w-]+$/.test(typed) ? typed : undefined),
  },
  rollbarUrl: {
    variable: 'NUDGE_ROLLBAR_URL',
    default: 'https://api.rollbar.com',
    help: 'Where Rollbar is reached.',
    ...address('https', 'http'),
  },
} as const satisfies Record<string, Setting<unknown>>;
