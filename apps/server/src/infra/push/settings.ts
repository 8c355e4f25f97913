import { createPrivateKey, type KeyObject, X509Certificate } from 'node:crypto';
import * as z from 'zod';
import { appleId, appleKeyFile, fileWith } from '../key-files.ts';
import { address, listOf, type Setting } from '../settings.ts';
import { parsePushHost } from './web-push-hosts.ts';

const serviceAccountFile = z.object({
  project_id: z.string().regex(/^[\w.:-]+$/),
  client_email: z.string(),
  token_uri: z.url(),
  private_key: z.string().transform((pem): KeyObject => createPrivateKey(pem)),
});
export type ServiceAccount = z.output<typeof serviceAccountFile>;

export const pushSettings = {
  appleTeamId: {
    variable: 'NUDGE_APPLE_TEAM_ID',
    help: 'Your Apple developer team, for APNs and Sign in with Apple.',
    ...appleId,
  },
  appleBundleId: {
    variable: 'NUDGE_APPLE_BUNDLE_ID',
    help: 'The bundle id of your iOS build, for APNs and Sign in with Apple.',
    expected: 'a bundle id such as org.example.nudge',
    parse: (typed: string): string | undefined => (/^[\w-]+(\.[\w-]+)+$/.test(typed) ? typed : undefined),
  },
  apnsKey: { variable: 'NUDGE_APNS_KEY_FILE', help: 'The APNs key. It switches on push to iPhones.', ...appleKeyFile },
  apnsKeyId: { variable: 'NUDGE_APNS_KEY_ID', help: 'The id of that key.', ...appleId },
  apnsUrl: {
    variable: 'NUDGE_APNS_URL',
    help: "A relay or test service to use in place of Apple's production and sandbox APNs.",
    ...address('https'),
  },
  apnsCa: {
    variable: 'NUDGE_APNS_CA_FILE',
    help: 'The certificate to trust for NUDGE_APNS_URL.',
    ...fileWith('a PEM certificate', (pem) => new X509Certificate(pem) && pem),
  },
  fcmAccount: {
    variable: 'NUDGE_FCM_KEY_FILE',
    help: 'A Firebase service account key. It switches on push to Android phones.',
    ...fileWith('a service account key as JSON, which is not google-services.json', (json) =>
      serviceAccountFile.parse(JSON.parse(json)),
    ),
  },
  fcmUrl: {
    variable: 'NUDGE_FCM_URL',
    default: 'https://fcm.googleapis.com',
    help: 'Where FCM is reached.',
    ...address('https', 'http'),
  },
  webPushHosts: {
    variable: 'NUDGE_WEB_PUSH_HOSTS',
    help: 'Web Push services to allow beside those of Chrome, Firefox, Safari and Edge.',
    ...listOf({ expected: 'a host such as push.example.org, or an address without a path', parse: parsePushHost }),
  },
} as const satisfies Record<string, Setting<unknown>>;
