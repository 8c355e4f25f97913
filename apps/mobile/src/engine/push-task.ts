import { type NotificationTaskPayload, registerTaskAsync } from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import { reportError } from '@/platform/errors';
import { registerAddress } from '@/platform/phone/address';
import { shareServerTime } from '@/platform/phone/ledger';
import { payloadIn } from '@/platform/phone/payload';
import { getEngine } from './engine';

const PUSH_TASK = 'pager-push';

/** The phone is already ringing by now. This fetches the text, and also runs when the push token has changed. */
async function catchUp(message: NotificationTaskPayload | null): Promise<void> {
  const engine = await getEngine();
  const payload = message && 'data' in message ? payloadIn(message.data) : undefined;
  if (payload) await engine.ringing.handlePush(payload);
  else await registerAddress(engine);
  if (await engine.sync()) shareServerTime(engine);
  await engine.idle();
}

// iOS starts no JavaScript for an alert.
if (Platform.OS === 'android') {
  defineTask<NotificationTaskPayload | null>(PUSH_TASK, ({ data }) => catchUp(data).catch(reportError));
  registerTaskAsync(PUSH_TASK).catch(reportError);
}
