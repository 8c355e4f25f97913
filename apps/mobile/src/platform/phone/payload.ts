import { type PushPayload, pushPayload, pushWireNames } from '@nudge/protocol';

/** From a notification's data: an object on iOS, and JSON text on Android. */
export function payloadIn(data: Record<string, unknown> | null | undefined): PushPayload | undefined {
  const payload = data?.[pushWireNames.payloadKey];
  return pushPayload.safeParse(typeof payload === 'string' ? JSON.parse(payload) : payload).data;
}
