import { DateTimePicker } from '@expo/ui/community/datetime-picker';
import { type ReactElement, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { radius, space, Text, Touchable, useTheme } from '@/design';
import { formatClock } from '@/locale';
import { timeOfDay } from './deadline';
import type { TimePickerProps } from './time-picker-contract';

/** Android opens its clock dialog; iOS unfolds its wheels in place. */
export function TimePicker({ label, at, onChange }: TimePickerProps): ReactElement {
  const { colors, scheme } = useTheme();
  const [open, setOpen] = useState(false);
  const inPlace = Platform.OS === 'ios';
  return (
    <>
      <Touchable
        label={`${label} ${formatClock(at)}`}
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        style={[styles.time, { backgroundColor: colors.accentSoft }]}
      >
        <Text variant="display" color="accent" tabular>
          {formatClock(at)}
        </Text>
      </Touchable>
      {open && (
        <DateTimePicker
          mode="time"
          display={inPlace ? 'spinner' : 'clock'}
          value={new Date(at)}
          accentColor={colors.accent}
          themeVariant={scheme}
          style={styles.picker}
          onDismiss={() => setOpen(false)}
          onValueChange={(_event, date) => {
            setOpen(inPlace);
            onChange(timeOfDay(date.getTime()));
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  time: { paddingHorizontal: space.xl, paddingVertical: space.md, borderRadius: radius.card },
  picker: { alignSelf: 'stretch' },
});
