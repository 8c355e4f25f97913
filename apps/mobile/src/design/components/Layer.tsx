import { type ReactElement, type ReactNode, useLayoutEffect } from 'react';
import { Keyboard, Modal, Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { useEscape } from '../environment/useEscape';

interface Props {
  label: string;
  /** Escape, Android's back button or VoiceOver's escape gesture. */
  onRequestClose?: () => void;
  children: ReactNode;
}

/** Covers the window and holds the focus for as long as it is mounted. The newest layer is on top. */
export function Layer({ label, onRequestClose, children }: Props): ReactElement {
  const requestClose = (): void => onRequestClose?.();
  useEscape(requestClose);
  useLayoutEffect(() => {
    // An open keyboard would hide the layer's main button.
    if (Platform.OS !== 'web') Keyboard.dismiss();
  }, []);
  // iOS presents one Modal at a time, so an open sheet would keep an urgent nudge off the screen.
  if (Platform.OS === 'ios') {
    return (
      <FullWindowOverlay>
        <View aria-modal onAccessibilityEscape={onRequestClose} style={StyleSheet.absoluteFill}>
          {children}
        </View>
      </FullWindowOverlay>
    );
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={Platform.OS === 'web' ? undefined : requestClose}
    >
      {/* Takes the first focus, so that someone who was typing does not press a button with their next space. */}
      {Platform.OS === 'web' && <View tabIndex={-1} />}
      {children}
    </Modal>
  );
}
