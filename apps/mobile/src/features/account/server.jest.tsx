import { act, cleanup, fireEvent, screen, waitFor } from '@testing-library/react-native/pure';
import { router } from 'expo-router';
import { Dimensions, Platform } from 'react-native';
import { getEngine } from '@/engine';
import { openApp, startServer } from '../../../testing/app';
import { phone } from '../../../testing/phone';

jest.mock('expo-camera', () => ({ CameraView: 'Camera', useCameraPermissions: () => [{ granted: true }] }));

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);
const showCamera = (data) =>
  act(() => screen.container.queryAll(({ type }) => type === 'Camera')[0].props.onBarcodeScanned({ data }));

let server;
let engine;

beforeAll(async () => {
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });
  server = await startServer();
  phone.pushToken = await server.ask('newToken', Platform.OS);
  engine = await getEngine();
  await openApp();
  // The engine changes state on its own, outside any act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterAll(async () => {
  await cleanup();
  await engine.close();
  await server.close();
});

test('a phone scans its server from a pager link, and moves only after a confirmed sign-out', async () => {
  await press('Choose your server');
  await type('Server address', 'not an address');
  await press('Use this server');
  await screen.findByText(/Enter an address such as/);
  await press('Scan a QR code');
  await showCamera('ABCD2345');
  await screen.findByText('That code holds no server address.');
  await showCamera(`${server.url}/add?id=ABCD2345`);
  await screen.findByDisplayValue(server.url);
  await press('Use this server');

  await type('Email address', 'sam@example.org');
  await press('Continue');
  await screen.findByLabelText('Code');
  await type('Code', await server.ask('codeFor', 'sam@example.org'));
  await type('Your name', 'Sam');
  await press('Continue');
  await screen.findByTestId('pager-check');

  const otherName = server.url.replace('127.0.0.1', 'localhost');
  await act(() => router.navigate('/server'));
  await type('Server address', otherName);
  await press('Use this server');
  await press('Cancel');
  expect(engine.getState()).toMatchObject({ session: 'signed_in', serverUrl: server.url });
  await press('Use this server');
  await press('Sign out and move');
  await screen.findByLabelText('Email address');
  await waitFor(() => expect(engine.getState()).toMatchObject({ session: 'signed_out', serverUrl: otherName }));
});
