import type { PushPayload } from '@nudge/protocol';
import type { AlertRef } from './notifications';

/** From the service worker. The tab that is the pager answers on the message's port whether it has dealt with it. */
export type TabRequest =
  { type: 'push'; payload: PushPayload } | { type: 'acknowledge'; about: AlertRef } | { type: 'open'; href: string };

/** The Web Lock that the tab which is the pager holds. */
export const PAGER_LOCK = 'pager';
