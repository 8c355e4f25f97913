import { type ReactElement, useRef } from 'react';
import { Pressable } from 'react-native';
import type { HoldSurfaceProps } from './hold-surface-contract';

/** A shaking finger may drift this far off the button and still hold it. */
const DRIFT = 96;

export function HoldSurface({ label, hint, children, onActivate, ...hold }: HoldSurfaceProps): ReactElement {
  const touched = useRef(false);
  return (
    <Pressable
      testID="sos-hold"
      role="button"
      aria-label={label}
      accessibilityHint={hint}
      accessibilityActions={[{ name: 'activate' }]}
      onAccessibilityAction={onActivate}
      onAccessibilityTap={onActivate}
      cancelable={false}
      pressRetentionOffset={DRIFT}
      onPressIn={() => {
        touched.current = true;
        hold.onHoldStart();
      }}
      onPressOut={hold.onHoldEnd}
      onPress={() => {
        // A hardware keyboard presses without touching first.
        if (!touched.current) onActivate();
        touched.current = false;
      }}
    >
      {children}
    </Pressable>
  );
}
