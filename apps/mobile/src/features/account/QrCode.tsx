import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { radius, space, useTheme } from '@/design';

export function QrCode({ value, label }: { value: string; label: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <View accessible role="img" aria-label={label} style={[styles.paper, { backgroundColor: colors.paper }]}>
      <QRCode value={value} size={168} color={colors.onPaper} backgroundColor={colors.paper} />
    </View>
  );
}

const styles = StyleSheet.create({ paper: { alignSelf: 'center', padding: space.gutter, borderRadius: radius.card } });
