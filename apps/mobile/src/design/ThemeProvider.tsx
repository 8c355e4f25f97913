import { createContext, type ReactElement, type ReactNode, useContext } from 'react';
import { Shell } from './environment/Shell';
import { type Theme, type ThemeName, themes } from './themes';

const ThemeContext = createContext<Theme>(themes.sunrise);

interface Props {
  theme: ThemeName;
  children: ReactNode;
}

/** Goes once at the root. Also sets up the font, the status bar, the layout direction and toasts. */
export function ThemeProvider({ theme, children }: Props): ReactElement {
  return (
    <ThemeScope theme={theme}>
      <Shell theme={themes[theme]}>{children}</Shell>
    </ThemeScope>
  );
}

/** Shows part of a screen in another theme, as a preview does. */
export function ThemeScope({ theme, children }: Props): ReactElement {
  return <ThemeContext value={themes[theme]}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
