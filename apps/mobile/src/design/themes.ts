import type { Theme as ThemeName } from '@nudge/protocol';

export type { ThemeName };

export type ColorRole =
  | 'canvas'
  | 'surface'
  | 'ink'
  | 'inkMuted'
  | 'outline'
  | 'divider'
  | 'accent'
  | 'onAccent'
  | 'accentSoft'
  | 'positive'
  | 'onPositive'
  | 'positiveSoft'
  | 'urgent'
  | 'onUrgent'
  | 'urgentSoft'
  | 'sos'
  | 'onSos'
  | 'sosSoft'
  | 'scrim'
  | 'paper'
  | 'onPaper'
  | 'backdrop'
  | 'onBackdrop';

export interface Theme {
  name: ThemeName;
  scheme: 'light' | 'dark';
  colors: Record<ColorRole, string>;
  /** The one soft shadow, as a `boxShadow`. */
  shadow: string;
  /** Grounds for an avatar's initial, which is written in `ink`. */
  avatarTints: readonly string[];
  /** The door that mascots knock on. */
  door: { leaf: string; panel: string };
  /** Behind the owl on the app's icon. */
  iconGround: string;
}

const everyTheme = {
  urgent: '#FFB81F',
  onUrgent: '#2B1B00',
  sos: '#D4202F',
  onSos: '#FFFFFF',
  // A QR code needs dark on light, and a photo or camera a dark surround, whatever the theme.
  paper: '#FFFFFF',
  onPaper: '#171716',
  backdrop: '#0C0C10',
  onBackdrop: '#FFFFFF',
};

const lightThemes = {
  ...everyTheme,
  surface: '#FFFFFF',
  onAccent: '#FFFFFF',
  positive: '#1E6F48',
  onPositive: '#FFFFFF',
  positiveSoft: '#DDF2E4',
  urgentSoft: '#FFEDBF',
  sosSoft: '#FDE4E3',
};

export const themes: Record<ThemeName, Theme> = {
  sunrise: {
    name: 'sunrise',
    scheme: 'light',
    colors: {
      ...lightThemes,
      canvas: '#FFF7EC',
      ink: '#33221A',
      inkMuted: '#705A4C',
      outline: '#9A8272',
      divider: '#F0E4D5',
      accent: '#8A3F7A',
      accentSoft: '#FFE2C2',
      scrim: '#33221A80',
    },
    shadow: '0 4px 18px #7A4A201A',
    avatarTints: ['#FFCFA3', '#F3C4E0', '#CFE5B5', '#BFDFF0', '#FBE193', '#DBCDF7', '#FFC2B8'],
    door: { leaf: '#B0568F', panel: '#963F78' },
    iconGround: '#FFC58F',
  },
  ocean: {
    name: 'ocean',
    scheme: 'light',
    colors: {
      ...lightThemes,
      canvas: '#EFF8F9',
      ink: '#0F2A33',
      inkMuted: '#46636D',
      outline: '#6F8D96',
      divider: '#DCEAED',
      accent: '#0A6C85',
      accentSoft: '#CDEBF0',
      scrim: '#0F2A3380',
    },
    shadow: '0 4px 18px #0A4A5C1A',
    avatarTints: ['#A9DFE8', '#B9D2F7', '#B4E8D0', '#F5E2B5', '#FBCDBF', '#D3CEF5', '#D5E9AE'],
    door: { leaf: '#1F8FA8', panel: '#12768E' },
    iconGround: '#3DB3C7',
  },
  night: {
    name: 'night',
    scheme: 'dark',
    colors: {
      ...everyTheme,
      canvas: '#14152A',
      surface: '#1E2038',
      ink: '#F3F1FF',
      inkMuted: '#B1B0D0',
      outline: '#7C7DA6',
      divider: '#2E3052',
      accent: '#B7ABFF',
      onAccent: '#191440',
      accentSoft: '#35336A',
      positive: '#72DBA6',
      onPositive: '#0B2A1B',
      positiveSoft: '#1B3B38',
      urgentSoft: '#43351C',
      sosSoft: '#48192B',
      scrim: '#05050FB3',
    },
    // A shadow alone does not show on so dark a ground.
    shadow: '0 0 0 1px #B7ABFF1F, 0 4px 18px #00000047',
    avatarTints: ['#54499E', '#7A3F74', '#23616B', '#33579A', '#7A4E35', '#35634A', '#83405A'],
    door: { leaf: '#5A54B4', panel: '#47429A' },
    iconGround: '#23224D',
  },
  mono: {
    name: 'mono',
    scheme: 'light',
    colors: {
      ...lightThemes,
      canvas: '#F6F5F2',
      ink: '#171716',
      inkMuted: '#5C5B57',
      outline: '#898782',
      divider: '#E5E3DE',
      accent: '#171716',
      accentSoft: '#E5E3DE',
      positive: '#171716',
      positiveSoft: '#E5E3DE',
      scrim: '#17171680',
    },
    shadow: '0 4px 18px #17171614',
    avatarTints: ['#E0DED8', '#D2D0C9', '#C4C2BB'],
    door: { leaf: '#77756F', panel: '#605E59' },
    iconGround: '#F6F5F2',
  },
};

/** The first theme stands in for a name that is missing or unknown. */
export function themeNamed(name: string | null | undefined): ThemeName {
  return name && name in themes ? (name as ThemeName) : 'sunrise';
}
