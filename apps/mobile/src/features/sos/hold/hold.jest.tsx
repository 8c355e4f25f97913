import { act, fireEvent, render, screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { HoldSurface } from './HoldSurface';
import { useHold } from './useHold';

jest.mock('expo-haptics', () => ({
  ImpactFeedbackStyle: {},
  NotificationFeedbackType: {},
  impactAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
}));
jest.useFakeTimers();

function Hold({ onComplete }) {
  const { setMode } = useHold(onComplete);
  return (
    <HoldSurface
      label="SOS"
      hint="Starts a countdown"
      onHoldStart={() => setMode('holding')}
      onHoldEnd={() => setMode('idle')}
      onActivate={() => setMode('countdown')}
    >
      {null}
    </HoldSurface>
  );
}

async function renderHold() {
  const onComplete = jest.fn();
  jest.mocked(Haptics.impactAsync).mockClear();
  await render(<Hold onComplete={onComplete} />);
  return { onComplete, button: screen.getByRole('button', { name: 'SOS' }) };
}

const wait = (ms) => act(async () => jest.advanceTimersByTime(ms));

test('a hold that ends early starts nothing, and the next one counts from zero, with a tick each second', async () => {
  const { onComplete, button } = await renderHold();
  await fireEvent(button, 'pressIn');
  await wait(2900);
  await fireEvent(button, 'pressOut');
  await fireEvent.press(button);
  await wait(5000);
  expect(Haptics.impactAsync).toHaveBeenCalledTimes(3);

  await fireEvent(button, 'pressIn');
  await wait(2999);
  expect(onComplete).not.toHaveBeenCalled();
  await wait(1);
  await wait(5000);
  expect(onComplete).toHaveBeenCalledTimes(1);
});

test.each([
  [
    'a screen reader',
    (button) => fireEvent(button, 'accessibilityAction', { nativeEvent: { actionName: 'activate' } }),
  ],
  ['a hardware keyboard', (button) => fireEvent.press(button)],
])('%s gets the countdown', async (_who, activate) => {
  const { onComplete, button } = await renderHold();
  await activate(button);
  await wait(2999);
  expect(onComplete).not.toHaveBeenCalled();
  await wait(1);
  expect(onComplete).toHaveBeenCalledTimes(1);
});
