import { themes } from '@nudge/protocol';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChoiceGroup, Mascot, radius, Screen, space, ThemeScope, themeLabel, useTheme } from '@/design';
import { useEngine, useMe } from '@/engine';
import { toastFailure } from '@/features/account';
import { t } from '@/locale';

export function ThemeScreen(): ReactElement {
  const { account } = useEngine();
  const me = useMe();
  return (
    <Screen title={t('Theme')} back>
      <ChoiceGroup
        label={t('Theme')}
        hideLabel
        layout="tiles"
        value={me.theme}
        onChange={(theme) => account.updateProfile({ theme }).catch(toastFailure)}
        options={themes.map((theme) => ({
          value: theme,
          label: themeLabel(theme),
          leading: (
            <ThemeScope theme={theme}>
              <Preview />
            </ThemeScope>
          ),
        }))}
      />
    </Screen>
  );
}

/** The app in miniature: faces, your mascot at the door, and two nudges. */
function Preview(): ReactElement {
  const { colors, avatarTints } = useTheme();
  const { mascot } = useMe();
  return (
    <View aria-hidden style={[styles.preview, { backgroundColor: colors.canvas, borderColor: colors.divider }]}>
      <View style={styles.faces}>
        {avatarTints.slice(0, 3).map((tint) => (
          <View key={tint} style={[styles.face, { backgroundColor: tint }]} />
        ))}
      </View>
      <Mascot kind={mascot} size={88} door />
      <View style={[styles.bubble, { alignSelf: 'flex-start', backgroundColor: colors.accentSoft }]} />
      <View style={[styles.bubble, { alignSelf: 'flex-end', backgroundColor: colors.accent }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  preview: {
    alignSelf: 'stretch',
    alignItems: 'center',
    gap: space.sm,
    padding: space.md,
    marginBottom: space.xs,
    borderWidth: 1,
    borderRadius: radius.field,
  },
  faces: { flexDirection: 'row', gap: space.sm },
  face: { width: 22, height: 22, borderRadius: radius.pill },
  bubble: { width: '64%', height: 16, borderRadius: radius.pill },
});
