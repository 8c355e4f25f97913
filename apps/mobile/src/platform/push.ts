import type { Cancel, Engine } from '@nudge/client';
import {
  addNotificationReceivedListener,
  addNotificationResponseReceivedListener,
  addPushTokenListener,
  clearLastNotificationResponse,
  DEFAULT_ACTION_IDENTIFIER,
  getLastNotificationResponse,
  type Notification,
  type NotificationBehavior,
  type NotificationResponse,
  setNotificationHandler,
} from 'expo-notifications';
import { router } from 'expo-router';
import { Platform } from 'react-native';
import { pushText } from './alert-text';
import { reportError } from './errors';
import { follow } from './follow';
import { isInFront, onFrontChange } from './front';
import { onPushToken, registerAddress, serverCanWake, takePushToken } from './phone/address';
import { payloadIn } from './phone/payload';

function open(response: NotificationResponse | null): void {
  if (response?.actionIdentifier !== DEFAULT_ACTION_IDENTIFIER) return;
  clearLastNotificationResponse();
  const { data } = response.notification.request.content;
  const payload = payloadIn(data);
  const href = payload ? pushText(payload, '?', false).href : data?.href;
  if (typeof href === 'string') router.navigate(href);
}

/** Whether the system shows a push while the app is in front. */
function isShownInFront(engine: Engine, { request }: Notification): boolean {
  const payload = payloadIn(request.content.data);
  if (!payload) return Boolean(request.content.title);
  // Android's pushes are the native module's to show. On iOS the app shows its own, if it can reach the server.
  return Platform.OS === 'ios' && payload.alert !== 'stop' && engine.getState().link !== 'live';
}

function behaviour(shown: boolean): NotificationBehavior {
  return { shouldShowBanner: shown, shouldShowList: shown, shouldPlaySound: shown, shouldSetBadge: false };
}

export function startPush(engine: Engine): Cancel {
  const register = (): void => void registerAddress(engine).catch(reportError);
  setNotificationHandler({
    handleNotification: async (notification) => behaviour(isShownInFront(engine, notification)),
  });
  open(getLastNotificationResponse());

  const subscriptions = [
    addNotificationResponseReceivedListener(open),
    addNotificationReceivedListener(({ request }) => {
      const payload = payloadIn(request.content.data);
      if (payload) engine.ringing.handlePush(payload).catch(reportError);
    }),
    addPushTokenListener(({ data }) => takePushToken(data)),
  ];
  const stops = [
    follow(
      engine,
      ({ session, me, server }) => [session, me?.deviceId, server && serverCanWake(server)],
      () => registerAddress(engine),
    ),
    // The address says whether critical alerts are allowed, which the system asks in front of the app.
    onFrontChange(() => isInFront() && register()),
    onPushToken(register),
  ];
  return () => {
    setNotificationHandler(null);
    for (const subscription of subscriptions) subscription.remove();
    for (const stop of stops) stop();
  };
}
