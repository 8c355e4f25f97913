import './location-task';
import { startServer } from '../../testing/app';
import { phone } from '../../testing/phone';
import { getEngine } from './engine';

// Android ended the app during an SOS, and a position has now started its JavaScript without a screen.

jest.mock('expo-location', () => ({
  Accuracy: {},
  getForegroundPermissionsAsync: async () => ({ granted: true }),
  hasServicesEnabledAsync: async () => true,
  startLocationUpdatesAsync: () => Promise.reject(new Error('Not from the background.')),
  hasStartedLocationUpdatesAsync: async () => true,
  stopLocationUpdatesAsync: async () => {},
  getLastKnownPositionAsync: async () => null,
}));

let server;
let engine;

afterAll(async () => {
  await engine?.close();
  await server?.close();
});

test('a position that starts the app without a screen is shared', async () => {
  phone.moveApp('background');
  server = await startServer();
  engine = await getEngine();
  const email = 'sam@example.org';
  await engine.account.setServer(server.url);
  await engine.account.requestCode(email);
  await engine.account.verifyCode({ email, code: await server.ask('codeFor', email), displayName: 'Sam' });
  await engine.sos.start('Help');
  await engine.sync();

  const coords = { latitude: 51.5, longitude: 0, accuracy: 8 };
  await phone.tasks.get('sos-location')({ data: { locations: [{ coords, timestamp: Date.now() }] } });

  expect(engine.getState().ownSos.position).toMatchObject({ latitude: 51.5, longitude: 0 });
  expect(engine.getState().outboxCount).toBe(0);
});
