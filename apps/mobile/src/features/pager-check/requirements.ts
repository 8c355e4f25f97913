import type { IconName } from '@/design';
import { t } from '@/locale';
import type { Finding, Requirement } from '@/platform/pager-check-contract';

interface Wording {
  icon: IconName;
  label: string;
  /** What happens without it. */
  without: string;
}

const wordings: Record<Requirement, (finding: Finding) => Wording> = {
  notifications: () => ({ icon: 'bell', label: t('Notifications'), without: t('Nothing can alert you.') }),
  full_screen: () => ({
    icon: 'fullscreen',
    label: t('Full-screen alerts'),
    without: t('An urgent nudge cannot take over the lock screen.'),
  }),
  dnd_access: () => ({
    icon: 'moon',
    label: t('Do Not Disturb access'),
    without: t('Do Not Disturb can hide an urgent nudge.'),
  }),
  alarms_in_dnd: () => ({
    icon: 'clock',
    label: t('Alarms in Do Not Disturb'),
    without: t('Do Not Disturb silences alarms, and the ring is one.'),
  }),
  alarm_volume: () => ({
    icon: 'sound',
    label: t('Alarm volume'),
    without: t('The ring plays at your alarm volume, which is too low to wake you.'),
  }),
  battery: () => ({
    icon: 'battery',
    label: t('Unrestricted battery'),
    without: t('The phone may hold a page back to save power.'),
  }),
  hibernation: () => ({
    icon: 'pause',
    label: t('Stays on when unused'),
    without: t('Android switches off apps that you rarely open. Turn off its setting for unused apps.'),
  }),
  sounds: () => ({ icon: 'sound', label: t('Sounds'), without: t('A page arrives without a sound.') }),
  lock_screen: () => ({
    icon: 'lock',
    label: t('On the lock screen'),
    without: t('You would have to unlock to see or acknowledge a page.'),
  }),
  critical_alerts: ({ state }) => ({
    icon: 'bell-ring',
    label: t('Critical alerts'),
    without:
      state === 'unavailable'
        ? t('This build lacks Apple’s approval for them, so it cannot ring in silent mode.')
        : t('Silent mode mutes an urgent nudge.'),
  }),
  time_sensitive: () => ({
    icon: 'moon',
    label: t('Time-sensitive alerts'),
    without: t('A Focus can hold an urgent nudge back.'),
  }),
  push_token: () => ({
    icon: 'phone',
    label: t('Known to the push service'),
    without: t('The phone’s push service has not answered, so pages arrive only while the app is open.'),
  }),
  server_credentials: () => ({
    icon: 'server',
    label: t('Your server can wake this app'),
    without: t('It has no push credentials for this build, so pages arrive only while the app is open. Tell its host.'),
  }),
  browser_notifications: ({ state, fix }) => {
    const refused = t('Blocked. Allow them in this site’s settings, beside the address bar.');
    return {
      icon: 'bell',
      label: t('Notifications'),
      without:
        state === 'unavailable'
          ? t('This browser has none. On an iPhone, add this page to the Home Screen first.')
          : fix
            ? t('You can miss a page while you are in another window.')
            : refused,
    };
  },
  browser_sound: () => ({
    icon: 'sound',
    label: t('Sound in this tab'),
    without: t('A browser keeps a page quiet until you touch it.'),
  }),
  browser_push: () => ({
    icon: 'computer',
    label: t('With this tab closed'),
    without: t('Nothing arrives. Keep this tab open.'),
  }),
  browser_silent_mode: () => ({
    icon: 'moon',
    label: t('Through silent mode'),
    without: t('No browser can. For the night, use the phone app.'),
  }),
};

export function wordingOf(finding: Finding): Wording {
  return wordings[finding.requirement](finding);
}
