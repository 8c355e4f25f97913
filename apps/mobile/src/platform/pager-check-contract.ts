import type { Cancel } from '@nudge/client';
import type { ServerInfo } from '@nudge/protocol';

export type Requirement =
  | 'notifications'
  | 'full_screen'
  | 'dnd_access'
  | 'alarms_in_dnd'
  | 'alarm_volume'
  | 'battery'
  | 'hibernation'
  | 'sounds'
  | 'lock_screen'
  | 'critical_alerts'
  | 'time_sensitive'
  | 'push_token'
  | 'server_credentials'
  | 'browser_notifications'
  | 'browser_sound'
  | 'browser_push'
  | 'browser_silent_mode';

export interface Finding {
  requirement: Requirement;
  /** `unavailable`: this build or browser cannot have it, whatever the person does. */
  state: 'granted' | 'missing' | 'unavailable';
  /** Asks for it, or opens the system's page for it. */
  fix?: () => Promise<unknown>;
}

export interface PagerCheck {
  read(server: ServerInfo | null): Promise<Finding[]>;
  /** Something that `read` looks at has changed while the app stayed in front. */
  onChange(listener: () => void): Cancel;
}

export function finding(requirement: Requirement, granted: boolean, fix?: Finding['fix']): Finding {
  return { requirement, state: granted ? 'granted' : 'missing', fix };
}
