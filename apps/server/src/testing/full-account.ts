import { randomBytes, randomUUID } from 'node:crypto';
import { HOUR, type Sealed, toTimestamp } from '@nudge/protocol';
import type { RawDevice, TestServer } from '@nudge/testkit/server';

/** The smallest bytes that have a JPEG's structure: start, a frame of one pixel, a scan, end. */
export const JPEG = Buffer.from('ffd8ffc0000b080001000101011100ffda0008010100003f0000ffd9', 'hex').toString('base64');

export async function sealForCircle(sender: RawDevice, type: 'sos' | 'check-in', id: string): Promise<Sealed> {
  return sender.seal({ type, id, to: id, urgent: true }, { message: 'Help', position: null }, await sender.readers());
}

export async function sendPhoto(sender: RawDevice, to: RawDevice): Promise<{ nudgeId: string; mediaId: string }> {
  const mediaId = randomUUID();
  const { url } = await sender.call('create_upload', { mediaId, recipientId: to.userId, bytes: 100 });
  const headers = { 'content-type': 'application/octet-stream' };
  await fetch(sender.home.url + url, { method: 'PUT', headers, body: randomBytes(100) });
  const input = sender.nudgeFor(to, { urgent: true, readers: await sender.readers([to]) });
  await sender.call('send_nudge', { ...input, kind: 'photo', mediaId });
  return { nudgeId: input.id, mediaId };
}

export async function startSos(server: TestServer, sender: RawDevice): Promise<string> {
  const sosId = randomUUID();
  const sealed = await sealForCircle(sender, 'sos', sosId);
  await sender.call('start_sos', { sosId, sealed, writtenAt: toTimestamp(server.clock.now()) });
  return sosId;
}

export async function setCheckIn(server: TestServer, user: RawDevice): Promise<{ checkInId: string; dueAt: string }> {
  const checkInId = randomUUID();
  const dueAt = toTimestamp(server.clock.now() + HOUR);
  await user.call('set_check_in', {
    checkInId,
    when: { dueAt },
    sealed: await sealForCircle(user, 'check-in', checkInId),
  });
  return { checkInId, dueAt };
}

export async function setAvatar(user: RawDevice): Promise<string> {
  await user.call('set_avatar', { jpeg: JPEG });
  const account = (await user.snapshot()).find((event) => event.type === 'account.changed')?.account;
  return account?.avatarId ?? '';
}
