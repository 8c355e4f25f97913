import { type ReactElement, useState } from 'react';
import { Image, Text as NativeText, Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import { roundedFamily } from '../environment/typography';
import { Icon } from '../icons/Icon';
import { useTheme } from '../ThemeProvider';
import type { ColorRole } from '../themes';
import { radius, size as sizes } from '../tokens';
import { avatarTint, initialOf } from './initial';

interface Props {
  name: string;
  uri?: string | null;
  size?: number;
  missed?: boolean;
  emergency?: boolean;
  favourite?: boolean;
}

/** As text in a page, the initial would count as part of the visible label of the button around it. */
const drawnByCss = Platform.OS === 'web';

/** Hidden from screen readers: the label of the row or tile around it says the name and the badges. */
export function Avatar({ name, uri, size = sizes.touch, missed, emergency, favourite }: Props): ReactElement {
  const theme = useTheme();
  const { colors } = theme;
  const [brokenUri, setBrokenUri] = useState<string>();
  const initial = initialOf(name);
  const badgeSize = Math.max(20, Math.round(size * 0.32));

  function badge(ground: ColorRole, across = badgeSize): ViewStyle[] {
    return [
      styles.badge,
      {
        width: across,
        height: across,
        borderWidth: size > 64 ? 3 : 2,
        borderColor: colors.canvas,
        backgroundColor: colors[ground],
      },
    ];
  }

  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <View style={[styles.face, { backgroundColor: avatarTint(theme, name) }]}>
        {initial ? (
          <NativeText
            allowFontScaling={false}
            {...(drawnByCss && { dataSet: { initial } })}
            style={{ fontFamily: roundedFamily, fontSize: size * 0.44, color: colors.ink }}
          >
            {drawnByCss ? null : initial}
          </NativeText>
        ) : (
          <Icon name="person" size={size / 2} />
        )}
        {uri && uri !== brokenUri ? (
          <Image source={{ uri }} onError={() => setBrokenUri(uri)} style={StyleSheet.absoluteFill} />
        ) : null}
      </View>
      {missed && <View testID="missed-dot" style={[badge('accent', badgeSize * 0.85), styles.topEnd]} />}
      {emergency && (
        <View testID="emergency-badge" style={[badge('sos'), styles.bottomEnd]}>
          <Icon name="shield" filled size={badgeSize * 0.5} color="onSos" />
        </View>
      )}
      {favourite && (
        <View testID="favourite-badge" style={[badge('accentSoft'), styles.bottomStart]}>
          <Icon name="star" filled size={badgeSize * 0.55} color="accent" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  face: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill, overflow: 'hidden' },
  badge: { position: 'absolute', alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  topEnd: { top: 0, end: 0 },
  bottomEnd: { bottom: -2, end: -2 },
  bottomStart: { bottom: -2, start: -2 },
});
