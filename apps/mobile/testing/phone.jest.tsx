import '@/background';
import { act, cleanup, fireEvent, screen, userEvent, waitFor, within } from '@testing-library/react-native/pure';
import { requestForegroundPermissionsAsync } from 'expo-location';
import { router } from 'expo-router';
import { Dimensions, Platform } from 'react-native';
import { getEngine } from '@/engine';
import { reportError } from '@/platform/errors';
import { openApp, signUpElsewhere, startServer } from './app';
import { phone } from './phone';

// One person's first day with the app, in order: each test starts where the last one ended.

const android = Platform.OS === 'android';
const { ringing } = phone;
const PHOTO = new Uint8Array([0xff, 0xd8, 0xff, 0xe0, 7, 7, 7, 7]);
const errors = [];
// A real engine changes the screen whenever the server speaks, which no act() can wrap.
jest.spyOn(console, 'error').mockImplementation((...parts) => /act\(/.test(`${parts[0]}`) || errors.push(parts));

let server;
let engine;
let maya;

const go = (href) => act(() => router.navigate(href));
const moveApp = (state) => act(() => phone.moveApp(state));
const press = async (name, inside = screen) =>
  fireEvent.press(await inside.findByRole('button', { name, disabled: false }));
const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);
const until = (condition) => waitFor(async () => expect(await condition()).toBeTruthy());
const me = () => engine.getState().me;
const page = (text, urgent) => maya.engine.nudges.send(me().userId, { kind: 'text', text }, { urgent });
const reaches = (id, state) => until(async () => (await maya.engine.nudges.get(id)).state === state);
const isLooping = () => phone.players.some(({ loop, playing }) => loop && playing);
const handedOver = (id) => ringing.ring.mock.calls.flat(2).filter((ring) => ring.id === id);
const decrypted = () => [...phone.files.values()].filter((content) => `${content}`.includes(`${PHOTO}`));
const ringLevel = () => maya.engine.getState().contacts[0]?.ringLevel;

async function pushFor(id) {
  const find = async () => (await server.ask('pushes')).find((data) => JSON.stringify(data).includes(id));
  await until(find);
  return find();
}

/** Draws the widget as its own process would, and gives the links in it. */
function widgetLinks() {
  let tree;
  if (android) {
    tree = require('react-native-android-widget/src/api/build-widget-tree').buildWidgetTree(phone.widget);
  } else {
    const element = (kind, props) => ({ kind: kind.name, props });
    const scope = {
      ...require('@expo/ui/swift-ui'),
      ...require('@expo/ui/swift-ui/modifiers'),
      _jsx: element,
      _jsxs: element,
    };
    const layout = new Function(...Object.keys(scope), `return ${phone.widget.layout}`)(...Object.values(scope));
    tree = layout(phone.widget.props, { widgetFamily: 'systemMedium' });
  }
  return [...new Set(JSON.stringify(tree).match(/urgentnudge:\/\/[\w/-]+/g))];
}

beforeAll(async () => {
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });
  server = await startServer();
  phone.pushToken = await server.ask('newToken', Platform.OS);
  maya = await signUpElsewhere(server, 'Maya');
  engine = await getEngine();
  await openApp();
});

afterEach(() => {
  expect(errors.splice(0)).toEqual([]);
});

afterAll(async () => {
  await cleanup();
  await Promise.all([engine?.close(), maya?.close()]);
  await server?.close();
});

test('a new person chooses a server, signs in and arrives at the pager check', async () => {
  await screen.findByRole('button', { name: 'Choose your server' });
  await act(() => engine.account.setServer(server.url));
  await type('Email address', 'sam@example.org');
  await press('Continue');
  await screen.findByLabelText('Code');
  await type('Code', await server.ask('codeFor', 'sam@example.org'));
  await type('Your name', 'Sam');
  await press('Continue');
  await screen.findByTestId('pager-check');
  await screen.findByText('You could miss a page');
  expect(requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  expect(ringing.setAccount).toHaveBeenLastCalledWith(expect.objectContaining(engine.account.receiptCredential()));
});

test('Home warns while something is missing, and contacts see that it may not ring', async () => {
  await press('Continue');
  await screen.findByTestId('pager-check-banner');
  await maya.engine.circle.sendRequest(me().pagerId);
  await go('/requests');
  await press(/^Accept/);
  await until(() => ringLevel() === 'may_not_ring');
});

test('the pager check has this platform’s rows, fixes them, and reads again on return', async () => {
  await go('/pager-check');
  const rows = (await screen.findAllByTestId(/^check-/)).map(({ props }) => props.testID.slice('check-'.length));
  expect(rows.join(' ')).toBe(
    android
      ? 'notifications full_screen dnd_access alarms_in_dnd alarm_volume battery hibernation server_credentials push_token'
      : 'notifications sounds lock_screen time_sensitive critical_alerts server_credentials push_token',
  );
  await press(/Fix .Notifications/);
  await within(screen.getByTestId('check-notifications')).findByText('On');
  if (android) {
    await press(/Fix .Full-screen/);
    expect(phone.intents.startActivity).toHaveBeenLastCalledWith('android.settings.MANAGE_APP_USE_FULL_SCREEN_INTENT', {
      data: 'package:org.example.nudge',
    });
  }
  await moveApp('background');
  phone.status = { ...phone.status, fullScreen: true, dndAccess: true, bypassesDnd: true };
  await moveApp('active');
  await screen.findByText('Set up to ring');
  await until(() => ringLevel() === 'rings');
  await press('Continue');
  await screen.findByTestId('home');
  expect(screen.queryByTestId('pager-check-banner')).toBeNull();
});

test('an urgent nudge rings in the open app until Acknowledge', async () => {
  const id = await page('The boiler is leaking', true);
  const alert = within(await screen.findByTestId('incoming-urgent'));
  await alert.findByText('The boiler is leaking');
  if (android) expect(handedOver(id)[0]).toMatchObject({ sound: 'urgent', body: 'The boiler is leaking' });
  else await until(isLooping);
  await press('Acknowledge', alert);
  await reaches(id, 'acknowledged');
  expect(ringing.silence).toHaveBeenCalledWith(id, 0);
  expect(isLooping()).toBe(false);
  await press('Done');
});

test('Acknowledge on the lock screen reaches the engine, also before it knows the nudge', async () => {
  await moveApp('background');
  const known = await page('Are you up?', true);
  await until(() => engine.getState().rings.length === 1);
  expect(isLooping()).toBe(false);
  phone.acknowledgements = [{ subject: 'nudge', id: known, round: '0' }];
  await act(() => phone.emit('onAcknowledged'));
  await reaches(known, 'acknowledged');

  const early = await page('Still up?', true);
  phone.acknowledgements = [{ subject: 'nudge', id: early, round: '0' }];
  await act(() => phone.emit('onAcknowledged'));
  await reaches(early, 'acknowledged');
  await until(() => phone.acknowledgements.length === 0);
  expect(engine.getState().rings).toEqual([]);
});

test('check 5: a photo is only a word while the phone is locked, and shows after unlock', async () => {
  await go(`/thread/${maya.userId}`);
  const id = await maya.engine.nudges.send(me().userId, { kind: 'photo', bytes: PHOTO, width: 4, height: 3 });
  const data = await pushFor(id);
  if (android) await act(() => phone.tasks.get('pager-push')({ data: { data } }));
  await until(() => engine.nudges.get(id));
  await act(() => engine.idle());
  if (android) {
    const link = `urgentnudge://thread/${maya.userId}`;
    const title = expect.stringContaining('Maya');
    expect(ringing.notify.mock.calls).toEqual([[{ nudgeId: id, title, body: 'Photo', link, mascot: 'owl' }]]);
  }
  expect((await engine.nudges.get(id)).state).toBe(android ? 'delivered' : 'sent');
  expect(decrypted()).toEqual([]);

  await moveApp('active');
  await until(() => decrypted().length === 1);
  await reaches(id, 'seen');
  expect(ringing.dismiss).toHaveBeenCalledWith(id);
  await moveApp('background');
  expect(decrypted()).toEqual([]);
  await moveApp('active');
});

test('a tap on a notification opens its thread', async () => {
  await go('/waiting');
  const data = await pushFor(await page('Milk, please', false));
  await act(() =>
    phone.emit('response', { actionIdentifier: 'default', notification: { request: { content: { data } } } }),
  );
  await within(await screen.findByTestId('thread')).findByText('Milk, please');
});

test('the widget has SOS and the favourites, and its SOS link only opens the hold', async () => {
  await act(() => engine.circle.update(maya.userId, { isFavourite: true }));
  await waitFor(() => expect(widgetLinks()).toEqual(['urgentnudge://sos', `urgentnudge://thread/${maya.userId}`]));
  await go('/sos');
  const hold = within(await screen.findByTestId('sos-idle')).getByTestId('sos-hold');
  await userEvent.press(hold);
  expect(engine.getState().ownSos).toBeNull();
  await userEvent.longPress(hold, { duration: 3300 });
  await until(() => maya.engine.getState().incomingSos.length === 1);
  await until(() => phone.scheduled.length > 0);
  expect(phone.scheduled[0].trigger.seconds).toBeCloseTo(30 * 60, -2);
});

test('the theme reaches the widget at once, and the icon only after the SOS', async () => {
  ringing.setIcon.mockClear();
  await act(() => engine.account.updateProfile({ theme: 'night' }));
  await until(() => phone.widget.props.colours.canvas === '#14152A');
  await moveApp('background');
  await moveApp('active');
  expect(ringing.setIcon).not.toHaveBeenCalled();
  await press(/I.m safe/);
  await until(() => engine.getState().ownSos === null && phone.scheduled.length === 0);
  if (android) await moveApp('background');
  await waitFor(() => expect(ringing.setIcon).toHaveBeenCalledWith('night', ['sunrise', 'ocean', 'night', 'mono']));
  await moveApp('active');
});

test('someone’s SOS rings, and shows their message', async () => {
  const id = await maya.engine.sos.start('I fell on the stairs');
  await screen.findAllByText('I fell on the stairs');
  if (android) expect(handedOver(id)[0]).toMatchObject({ sound: 'sos', link: `urgentnudge://sos/${id}` });
  else await until(isLooping);
  await maya.engine.sos.resolve();
  await until(() => engine.getState().rings.length === 0);
  expect(isLooping()).toBe(false);
});

test.each(
  ['add', 'waiting', 'check-in', 'server'].concat(
    ['blocked', 'delete', 'devices', 'emergency', 'mascot', 'privacy', 'profile', 'sos', 'theme'].map(
      (page) => `settings/${page}`,
    ),
  ),
)('/%s draws', async (path) => {
  await act(() => router.dismissTo('/'));
  await go(`/${path}`);
  await act(() => engine.idle());
  expect(screen.queryByTestId('home')).toBeNull();
  expect(screen.getAllByRole('heading').length).toBeGreaterThan(0);
});

test('a crash is reported without its message, and not after the opt-out', async () => {
  await go('/settings');
  const toggle = async () => fireEvent.press(await screen.findByRole('switch', { name: /Send crash reports/ }));
  await toggle();
  reportError(new RangeError('while opted out'));
  await toggle();
  reportError(new TypeError('Cannot show "The boiler is leaking" at 51.50135'));
  await until(async () => (await server.ask('crashes')).length > 0);
  const crashes = await server.ask('crashes');
  expect(crashes).toEqual([expect.stringContaining('TypeError')]);
  expect(crashes[0]).not.toMatch(/boiler|50135/);
  expect(errors.splice(0)).toHaveLength(2);
});

test('signing out empties the ledger and the widget', async () => {
  await act(() => engine.account.signOut());
  await screen.findByLabelText('Email address');
  expect(ringing.setAccount).toHaveBeenLastCalledWith({});
  await waitFor(() => expect(widgetLinks()).toEqual(['urgentnudge://sos']));
});
