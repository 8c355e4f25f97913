import type { Contact } from '@nudge/client';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Mascot, radius, space, useLargeText, useTheme } from '@/design';
import { useEngine } from '@/engine';

/** The contact's mascot knocks once for each nudge that arrives without ringing. */
export function Knock({ contact: { userId, mascot } }: { contact: Contact }): ReactElement | null {
  const { colors, shadow } = useTheme();
  // Large text makes Acknowledge as wide as the thread, and the mascot would stand on it.
  const large = useLargeText();
  const engine = useEngine();
  const [nudgeId, setNudgeId] = useState<string>();
  useEffect(
    () =>
      engine.onHappening((happening) => {
        if (happening.type !== 'nudge.received') return;
        const { id, contactId, rings } = happening.nudge;
        if (contactId === userId && !rings) setNudgeId(id);
      }),
    [engine, userId],
  );
  if (!nudgeId || large) return null;
  return (
    <View style={[styles.knock, { backgroundColor: colors.accentSoft, boxShadow: shadow }]}>
      <Mascot key={nudgeId} kind={mascot} size={72} pose="knock" onDone={() => setNudgeId(undefined)} />
    </View>
  );
}

const styles = StyleSheet.create({
  knock: {
    position: 'absolute',
    end: space.md,
    bottom: 0,
    padding: space.sm,
    borderRadius: radius.pill,
    pointerEvents: 'none',
  },
});
