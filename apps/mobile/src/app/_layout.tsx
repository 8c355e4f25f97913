import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { ThemeProvider } from '@/design';

export default function RootLayout(): ReactElement {
  return (
    <ThemeProvider theme="sunrise">
      <Stack screenOptions={{ headerShown: false }} />
    </ThemeProvider>
  );
}
