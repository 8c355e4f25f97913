export { type ApnsPush, type FakeApns, startFakeApns } from './apns.ts';
export { type FakeApple, startFakeApple } from './apple.ts';
export { type FakeFcm, type FcmMessage, fcmError, startFakeFcm } from './fcm.ts';
export { type FakeRollbar, startFakeRollbar } from './rollbar.ts';
export type { FakeService, ServiceReply, ServiceRequest } from './service.ts';
export { type FakeWebPush, startFakeWebPush, type WebPushMessage } from './web-push.ts';
