import type { DeviceSummary } from '@nudge/protocol';
import type { IconName } from '@/design';
import { formatAge, t } from '@/locale';

const icons: Record<string, IconName> = { web: 'computer', cli: 'terminal' };

export function describeDevice(
  device: DeviceSummary,
  now: number,
): { label: string; description: string; icon: IconName } {
  return {
    label: device.name,
    icon: icons[device.platform] ?? 'phone',
    description: [
      t('Last seen {{age}}', { age: formatAge(Date.parse(device.lastSeenAt), now) }),
      t('Added {{age}}', { age: formatAge(Date.parse(device.addedAt), now) }),
    ].join('\n'),
  };
}
