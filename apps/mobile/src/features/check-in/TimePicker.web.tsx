import { type ReactElement, useState } from 'react';
import { fontStyle, radius, space, useTheme } from '@/design';
import { timeOfDay } from './deadline';
import type { TimePickerProps } from './time-picker-contract';

export function TimePicker({ label, at, onChange }: TimePickerProps): ReactElement {
  const { colors, scheme } = useTheme();
  // A half-typed time reads as empty, and must not be overwritten meanwhile.
  const [halfTyped, setHalfTyped] = useState(false);
  const { fontFamily, fontSize } = fontStyle('display');
  return (
    <input
      type="time"
      required
      aria-label={label}
      value={halfTyped ? '' : timeOfDay(at)}
      onChange={({ target }) => {
        setHalfTyped(target.value === '');
        if (target.value) onChange(target.value);
      }}
      onBlur={() => setHalfTyped(false)}
      style={{
        fontFamily,
        fontSize: `min(${fontSize}, 10vw)`,
        maxWidth: '100%',
        boxSizing: 'border-box',
        padding: `${space.sm}px ${space.lg}px`,
        border: 0,
        borderRadius: radius.card,
        color: colors.accent,
        backgroundColor: colors.accentSoft,
        colorScheme: scheme,
      }}
    />
  );
}
