export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48, gutter: 20 } as const;

export const radius = { field: 12, card: 20, sheet: 28, pill: 999 } as const;

export const size = {
  touch: 48,
  button: 56,
  hero: 72,
  homeAvatar: 88,
  sos: 96,
  /** The widest a column of content grows. */
  column: 560,
  /** The widest two columns of content grow. */
  columns: 1080,
  /** The circle's pane beside a thread. */
  sidebar: 400,
  /** The window width from which two panes fit. */
  wide: 900,
} as const;

/** Enlarged text stops at `largest`: twice the size, but less for headings, whose words would otherwise break. */
export const typeScale = {
  display: { size: 40, line: 44, largest: 48, face: 'rounded' },
  title: { size: 28, line: 34, largest: 38, face: 'rounded' },
  heading: { size: 20, line: 26, largest: 34, face: 'rounded' },
  action: { size: 17, line: 22, largest: 34, face: 'rounded' },
  body: { size: 17, line: 24, largest: 34, face: 'system' },
  label: { size: 15, line: 20, largest: 30, face: 'system' },
  caption: { size: 13, line: 18, largest: 26, face: 'system' },
} as const;

export type TextVariant = keyof typeof typeScale;

export function largestScale(variant: TextVariant): number {
  return typeScale[variant].largest / typeScale[variant].size;
}

/** Settles in about 200 ms. */
export const spring = { stiffness: 420, damping: 34, mass: 1 } as const;
