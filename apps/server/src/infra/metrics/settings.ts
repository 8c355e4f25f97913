import { type Setting, text, wholeNumber } from '../settings.ts';

export const metricsSettings = {
  metricsPort: {
    variable: 'NUDGE_METRICS_PORT',
    help: 'A port of its own for Prometheus metrics, at /metrics. Without it none are kept.',
    ...wholeNumber(0, 65_535),
  },
  metricsHost: {
    variable: 'NUDGE_METRICS_HOST',
    default: '127.0.0.1',
    help: 'The address on which metrics are served. They need no password, so keep it private.',
    ...text,
  },
} as const satisfies Record<string, Setting<unknown>>;
