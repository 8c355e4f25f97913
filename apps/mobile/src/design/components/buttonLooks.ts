import type { ColorRole } from '../themes';

export type ButtonVariant = 'primary' | 'secondary' | 'surface' | 'quiet' | 'danger' | 'urgent' | 'sos' | 'positive';

export const buttonLooks: Record<ButtonVariant, { ground?: ColorRole; pen: ColorRole }> = {
  primary: { ground: 'accent', pen: 'onAccent' },
  secondary: { ground: 'accentSoft', pen: 'accent' },
  surface: { ground: 'surface', pen: 'ink' },
  quiet: { pen: 'accent' },
  // Red belongs to SOS alone.
  danger: { ground: 'ink', pen: 'canvas' },
  urgent: { ground: 'urgent', pen: 'onUrgent' },
  sos: { ground: 'sos', pen: 'onSos' },
  positive: { ground: 'positive', pen: 'onPositive' },
};
