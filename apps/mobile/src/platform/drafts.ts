import { decryptMedia, encryptMedia } from '@nudge/protocol';
import { files } from './files';
import { personKey } from './person-preferences';
import type { Photo } from './photo';
import { getPreference, setPreference } from './preferences';
import { loadSodium } from './sodium';
import type { Recording } from './voice';

// What waits in each thread's composer. As in the cache, a photo or recording is written only encrypted, and both the
// file and its key go at sign-out, or when the other person deletes their account.

export type Attachment = ({ kind: 'photo' } & Photo) | ({ kind: 'voice' } & Recording);

export interface DraftExtras {
  urgent: boolean;
  attachment: Attachment | null;
}

interface Kept {
  urgent: boolean;
  mediaKey: string;
  facts: ({ kind: 'photo' } & Omit<Photo, 'bytes'>) | ({ kind: 'voice' } & Omit<Recording, 'bytes'>);
}

export const draftTextKey = (contactId: string): string => personKey('draft', contactId);
const keptKey = (contactId: string): string => personKey('attachment', contactId);
const fileOf = (contactId: string): string => `draft-${contactId}`;

function kept(contactId: string): Kept | null {
  return JSON.parse(getPreference(keptKey(contactId)) ?? 'null') as Kept | null;
}

export const hasKeptAttachment = (contactId: string): boolean => kept(contactId) !== null;

export const hasDraft = (contactId: string): boolean =>
  hasKeptAttachment(contactId) || Boolean(getPreference(draftTextKey(contactId))?.trim());

export async function keepAttachment(contactId: string, attachment: Attachment, urgent: boolean): Promise<void> {
  const { bytes, ...facts } = attachment;
  const { mediaKey, blob } = encryptMedia(await loadSodium(), bytes);
  await files.write(fileOf(contactId), blob);
  setPreference(keptKey(contactId), JSON.stringify({ urgent, mediaKey, facts } satisfies Kept));
}

export function keepUrgency(contactId: string, urgent: boolean): void {
  const known = kept(contactId);
  if (known) setPreference(keptKey(contactId), JSON.stringify({ ...known, urgent }));
}

export async function dropAttachment(contactId: string): Promise<void> {
  setPreference(keptKey(contactId), null);
  await files.remove(fileOf(contactId));
}

export async function restoreAttachment(contactId: string): Promise<DraftExtras> {
  const known = kept(contactId);
  const blob = await files.read(fileOf(contactId));
  if (!known || !blob) throw new Error('The draft’s file is gone.');
  const bytes = decryptMedia(await loadSodium(), blob, known.mediaKey);
  return { urgent: known.urgent, attachment: { ...known.facts, bytes } };
}
