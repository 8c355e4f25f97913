import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { Appearance, View } from 'react-native';
import type { Theme } from '../themes';
import { useRoundedFace } from './font';

export function Shell({ theme, children }: { theme: Theme; children: ReactNode }): ReactElement {
  const fontSettled = useRoundedFace();
  useEffect(() => {
    Appearance.setColorScheme(theme.scheme);
    void setBackgroundColorAsync(theme.colors.canvas);
  }, [theme]);
  return (
    <View style={{ flex: 1, backgroundColor: theme.colors.canvas }}>
      <StatusBar style={theme.scheme === 'dark' ? 'light' : 'dark'} />
      {fontSettled && children}
    </View>
  );
}
