import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { signInAsync } from 'expo-apple-authentication';
import { Platform } from 'react-native';
import { EngineProvider } from '@/engine';
import { WelcomeScreen } from './WelcomeScreen';

jest.mock('expo-apple-authentication', () => ({
  ...jest.requireActual('expo-apple-authentication/build/AppleAuthentication.types'),
  AppleAuthenticationButton: ({ onPress }) => require('react').createElement('Text', { onPress }, 'Apple'),
  signInAsync: jest.fn(),
}));

async function openWelcome(appleSignIn) {
  const state = { session: 'signed_out', serverUrl: 'https://pager.example.org', server: { appleSignIn }, me: null };
  const account = {
    refreshServerInfo: async () => state.server,
    appleNonce: async () => 'nonce',
    verifyApple: jest.fn(async () => ({ step: 'name' })),
  };
  await render(
    <EngineProvider value={{ getState: () => state, subscribe: () => () => {}, now: Date.now, account }}>
      <WelcomeScreen />
    </EngineProvider>,
  );
  return account;
}

test.each([true, false])('Apple’s button shows only on iOS, where the server offers it: %s', async (offered) => {
  await openWelcome(offered);
  expect(screen.queryByText('Apple') !== null).toBe(offered && Platform.OS === 'ios');
});

if (Platform.OS === 'ios') {
  test('backing out of Apple’s sheet is no error, and its proof is given again with the name', async () => {
    const { verifyApple } = await openWelcome(true);
    signInAsync.mockRejectedValueOnce({ code: 'ERR_REQUEST_CANCELED' });
    await fireEvent.press(screen.getByText('Apple'));
    await waitFor(() => expect(screen.getByRole('button', { name: 'Continue' })).not.toBeBusy());
    expect(screen.queryByRole('alert')).toBeNull();

    const proof = { identityToken: 'token', authorizationCode: 'code' };
    signInAsync.mockResolvedValueOnce({ ...proof, fullName: { givenName: 'Sam' } });
    await fireEvent.press(screen.getByText('Apple'));
    expect(await screen.findByLabelText('Your name')).toHaveDisplayValue('Sam');
    await fireEvent.press(screen.getByRole('button', { name: 'Continue' }));
    expect(signInAsync).toHaveBeenLastCalledWith(expect.objectContaining({ nonce: 'nonce' }));
    expect(verifyApple.mock.calls).toEqual([[proof], [{ ...proof, displayName: 'Sam' }]]);
  });
}
