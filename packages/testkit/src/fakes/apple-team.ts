import { generateKeyPairSync, type KeyObject } from 'node:crypto';

export const TEAM_ID = 'TEAM123456';
export const BUNDLE_ID = 'org.example.nudge';
export const teamSettings = { NUDGE_APPLE_TEAM_ID: TEAM_ID, NUDGE_APPLE_BUNDLE_ID: BUNDLE_ID };

/** A key as Apple's developer site hands it out, and the half that Apple keeps. */
export function createTeamKey(): { p8: string | Buffer; publicKey: KeyObject } {
  const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  return { p8: privateKey.export({ type: 'pkcs8', format: 'pem' }), publicKey };
}
