import { Platform } from 'react-native';
import { phone } from '../../testing/phone';
import { holdAudioMode } from './phone/audio-mode';
import { playKnock } from './sound';

const setAudioMode = jest.spyOn(require('expo-audio'), 'setAudioModeAsync');

async function knock() {
  phone.players.length = 0;
  setAudioMode.mockClear();
  playKnock('owl');
  await new Promise(setImmediate);
  return { played: phone.players.some(({ playing }) => playing), modes: setAudioMode.mock.calls.flat() };
}

if (Platform.OS === 'android') {
  test('a knock stays quiet on a silenced phone, and never touches the audio mode', async () => {
    expect(await knock()).toEqual({ played: true, modes: [] });
    phone.isSilenced = true;
    expect(await knock()).toEqual({ played: false, modes: [] });
  });
} else {
  test('a knock obeys the mute switch, but never mutes a ring or ends a recording', async () => {
    const release = holdAudioMode();
    expect(await knock()).toEqual({ played: true, modes: [] });
    release();
    expect(await knock()).toEqual({ played: true, modes: [{ playsInSilentMode: false }] });
  });
}
