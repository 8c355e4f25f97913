import { address, type Setting, text, wholeNumber } from '../settings.ts';

export const mediaSettings = {
  mediaQuotaMb: {
    variable: 'NUDGE_MEDIA_QUOTA_MB',
    default: '1000',
    help: 'How many megabytes of photos and voice the server holds for one sender.',
    ...wholeNumber(0, 1_000_000),
  },
  s3Url: {
    variable: 'NUDGE_S3_URL',
    help: 'An S3-compatible bucket for media, such as https://s3.example.org/nudge. Without it media is kept in the data folder.',
    ...address('https', 'http'),
  },
  s3Region: { variable: 'NUDGE_S3_REGION', default: 'us-east-1', help: "That bucket's region.", ...text },
  s3AccessKeyId: {
    variable: 'NUDGE_S3_ACCESS_KEY_ID',
    help: 'A key that may read, write, list and delete in it.',
    ...text,
  },
  s3SecretAccessKey: { variable: 'NUDGE_S3_SECRET_ACCESS_KEY', help: "That key's secret.", ...text },
} as const satisfies Record<string, Setting<unknown>>;
