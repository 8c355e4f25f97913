export { createFakeClock, createRunningClock, type FakeClock } from '../fakes/clock.ts';
export { type Mail, type MailSink, startMailSink } from '../fakes/mail.ts';
export { type Caller, codeOf, httpCaller } from './api.ts';
export { connect, type Identity, newIdentity, RawDevice } from './device.ts';
export { eventsOf, type NumberedEvent, RawSocket } from './socket.ts';
export { startTestServer, type TestServer, type TestServerOptions } from './test-server.ts';
