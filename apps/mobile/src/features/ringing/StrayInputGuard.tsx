import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';

const SETTLE_MS = 450;

/**
 * What appears by itself must not be answered by input meant for the screen before it. The focus lands on this frame
 * and not on a button, so Enter and Space do nothing, and a finger that is already on its way meets a shield.
 */
export function StrayInputGuard({ takesFocus, children }: { takesFocus: boolean; children: ReactNode }): ReactElement {
  const frame = useRef<View>(null);
  const [settled, setSettled] = useState(false);
  useEffect(() => {
    if (Platform.OS !== 'web') Keyboard.dismiss();
    else if (takesFocus) frame.current?.focus();
    const timer = setTimeout(() => setSettled(true), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [takesFocus]);
  return (
    <View ref={frame} tabIndex={-1} style={styles.fill}>
      {children}
      {!settled && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
