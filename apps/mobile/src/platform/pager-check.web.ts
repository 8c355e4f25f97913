import { type Finding, finding, type PagerCheck } from './pager-check-contract';
import { askToNotify, onWebPushChange, webPushState } from './push.web';
import { canSound, onSoundChange, unlockSound } from './sound.web';

function notifications(): Finding {
  if (!('Notification' in window)) return { requirement: 'browser_notifications', state: 'unavailable' };
  const { permission } = Notification;
  // A page that was refused may not ask again, and cannot open the browser's settings.
  return finding('browser_notifications', permission === 'granted', permission === 'default' ? askToNotify : undefined);
}

export const pagerCheck: PagerCheck = {
  async read() {
    const allowed = notifications();
    const subscribed = allowed.state === 'granted' && webPushState() === 'subscribed';
    return [
      allowed,
      finding('browser_sound', canSound(), async () => unlockSound()),
      { requirement: 'browser_push', state: subscribed ? 'granted' : 'unavailable' },
      { requirement: 'browser_silent_mode', state: 'unavailable' },
    ];
  },
  onChange(listener) {
    const stops = [onSoundChange(listener), onWebPushChange(listener)];
    return () => {
      for (const stop of stops) stop();
    };
  },
};
