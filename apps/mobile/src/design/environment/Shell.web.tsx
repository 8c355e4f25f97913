import './page.css';
import { Toaster } from 'burnt/web';
import { type ReactElement, type ReactNode, useLayoutEffect } from 'react';
import { createPortal } from 'react-dom';
import { View } from 'react-native';
import { direction, t } from '@/locale';
import type { Theme } from '../themes';
import { radius, space } from '../tokens';
import { useRoundedFace } from './font';
import { paintPage } from './paint-page';

const BELOW_HEADER = { top: 68 };

export function Shell({ theme, children }: { theme: Theme; children: ReactNode }): ReactElement {
  // A browser swaps the font in when it arrives, so nothing waits for it.
  useRoundedFace();
  const { colors, shadow } = theme;
  useLayoutEffect(() => paintPage(theme), [theme]);
  const toastStyle = {
    background: colors.ink,
    color: colors.canvas,
    border: 'none',
    borderRadius: radius.card,
    boxShadow: shadow,
    fontSize: '0.9375rem',
    gap: space.md,
    // A toast must never take a tap that was meant for the screen under it.
    pointerEvents: 'none',
  } as const;
  return (
    // react-native-web resolves start and end from the nearest `dir`, not from the document.
    <View {...{ dir: direction }} style={{ flex: 1, backgroundColor: colors.canvas }}>
      {children}
      {/* In the body, so that toasts show above dialogs. */}
      {createPortal(
        <Toaster
          position="top-center"
          offset={BELOW_HEADER}
          mobileOffset={BELOW_HEADER}
          dir={direction}
          customAriaLabel={t('Notices')}
          toastOptions={{ style: toastStyle }}
        />,
        document.body,
      )}
    </View>
  );
}
