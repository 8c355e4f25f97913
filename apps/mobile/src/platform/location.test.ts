import { beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { location, reportPosition } from './location';
import { scheduleSosReminders } from './phone/reminders';

const phone = vi.hoisted(() => ({
  app: { currentState: 'active' },
  granted: true,
  prompts: 0,
  /** The person's answer to the permission prompt. */
  answer: Promise.resolve(true),
  /** The options of the updates that are running. */
  updates: null,
  /** What the system will show later, by identifier. */
  scheduled: new Map(),
}));

vi.mock('@/locale', () => ({ t: (text) => text }));
vi.mock('react-native', () => ({ AppState: phone.app, Linking: {} }));
vi.mock('./errors', () => ({ reportError: expect.unreachable }));
vi.mock('./alert-text', () => ({
  locationStoppedText: () => ({ title: 'stopped' }),
  sosReminderText: () => ({ title: 'reminder' }),
}));
vi.mock('expo-notifications', () => ({
  SchedulableTriggerInputTypes: {},
  async scheduleNotificationAsync({ identifier = crypto.randomUUID(), content, trigger }) {
    phone.scheduled.set(identifier, [content.title, performance.now() / 1000 + trigger.seconds]);
  },
  getAllScheduledNotificationsAsync: async () => [...phone.scheduled.keys()].map((identifier) => ({ identifier })),
  cancelScheduledNotificationAsync: async (identifier) => phone.scheduled.delete(identifier),
}));
vi.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  getForegroundPermissionsAsync: async () => ({ granted: phone.granted, canAskAgain: true }),
  async requestForegroundPermissionsAsync() {
    phone.prompts++;
    return { granted: await phone.answer, canAskAgain: false };
  },
  hasServicesEnabledAsync: async () => true,
  getLastKnownPositionAsync: async () => null,
  hasStartedLocationUpdatesAsync: async () => phone.updates !== null,
  async startLocationUpdatesAsync(_task, options) {
    if (phone.app.currentState !== 'active') throw new Error('A foreground service cannot start in the background.');
    phone.updates = options;
  },
  async stopLocationUpdatesAsync() {
    phone.updates = null;
  },
}));

beforeEach(() => {
  Object.assign(phone, { granted: true, prompts: 0, updates: null });
  phone.app.currentState = 'active';
});

const position = (accuracy) => ({ coords: { latitude: 0, longitude: 32.58, accuracy }, timestamp: 1000.4 });

test('it keeps reporting for someone lying still, passes over invalid fixes, and ends at stop', async () => {
  const fixes = [];
  expect(await location.start((fix) => fixes.push(fix))).toBe(true);
  expect(phone.updates).toMatchObject({ distanceInterval: 0, pausesUpdatesAutomatically: false, timeInterval: 15_000 });
  reportPosition(position(8));
  reportPosition(position(-1));
  await location.stop();
  reportPosition(position(5));
  expect(fixes).toEqual([{ latitude: 0, longitude: 32.58, accuracyM: 8, takenAt: 1000 }]);
  expect(phone.updates).toBeNull();
});

test('the system is left a notice for when positions stop, which each position puts off and stop takes back', async () => {
  const now = vi.spyOn(performance, 'now').mockReturnValue(0);
  onTestFinished(() => now.mockRestore());
  const expectScheduled = (...notices) => vi.waitFor(() => expect([...phone.scheduled.values()]).toEqual(notices));
  await location.start(() => {});
  await expectScheduled(['stopped', 120]);
  now.mockReturnValue(15_000);
  reportPosition(position(8));
  scheduleSosReminders([60_000]);
  await expectScheduled(['stopped', 135], ['reminder', 75]);
  await location.stop();
  scheduleSosReminders([]);
  reportPosition(position(8));
  await expectScheduled();
});

test('permission that is given after "I\'m safe" starts nothing', async () => {
  const prompt = Promise.withResolvers();
  Object.assign(phone, { granted: false, answer: prompt.promise });
  const starting = location.start(() => {});
  await expect.poll(() => phone.prompts).toBe(1);
  await location.stop();
  prompt.resolve(true);
  expect([await starting, phone.updates]).toEqual([false, null]);
});

test('in the background it asks for nothing, and goes on only with updates that are still running', async () => {
  phone.app.currentState = 'background';
  expect(await location.start(() => {})).toBe(false);
  phone.updates = {};
  expect(await location.start(() => {})).toBe(true);
  phone.granted = false;
  expect([await location.start(() => {}), phone.prompts]).toEqual([false, 0]);
});
