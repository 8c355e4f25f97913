function circle(x: number, y: number, r: number): string {
  return `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0z`;
}

function box(x: number, y: number, width: number, height: number, r: number): string {
  const arc = `a${r} ${r} 0 0 1`;
  const [across, down] = [width - 2 * r, height - 2 * r];
  return `M${x + r} ${y}h${across}${arc} ${r} ${r}v${down}${arc} ${-r} ${r}h${-across}${arc} ${-r} ${-r}v${-down}${arc} ${r} ${-r}z`;
}

const dot = (x: number, y: number): string => circle(x, y, 0.25);
const ring = circle(12, 12, 9);
const bell = 'M6 10.5a6 6 0 0 1 12 0c0 4 1.5 5 1.5 6.5h-15c0-1.5 1.5-2.5 1.5-6.5zM10.2 20.3a2.4 2.4 0 0 0 3.6 0';
const eye = `M2.5 12c2-4.3 5.3-6.5 9.5-6.5s7.5 2.2 9.5 6.5c-2 4.3-5.3 6.5-9.5 6.5S4.5 16.3 2.5 12z${circle(12, 12, 2.75)}`;
const pin = `M12 21.5c-4.5-4-7-7.5-7-11.5a7 7 0 0 1 14 0c0 4-2.5 7.5-7 11.5z${circle(12, 10, 2.25)}`;
const shield = 'M12 3l7.5 2.7v5.8c0 4.5-2.8 7.8-7.5 9.7-4.7-1.9-7.5-5.2-7.5-9.7V5.7z';
const someone = `${circle(9.5, 8, 3.75)}M3 20c.5-3.3 3-5 6.5-5s6 1.7 6.5 5`;
const cloud = 'M7 18.5a4.3 4.3 0 0 1-.6-8.5 5.8 5.8 0 0 1 11.2 0 4.3 4.3 0 0 1-.6 8.5z';
const slash = 'M4 3.5l16 17';

/** Outlines on a 24 by 24 grid, drawn with a round pen 2 wide. */
export const iconPaths = {
  back: 'M19.5 12h-15M11 5.5L4.5 12l6.5 6.5',
  forward: 'M9.5 5.5L16 12l-6.5 6.5',
  down: 'M5.5 9.5L12 16l6.5-6.5',
  close: 'M6 6l12 12M18 6L6 18',
  plus: 'M12 5v14M5 12h14',
  minus: 'M5 12h14',
  check: 'M5 12.5l4.7 4.7L19 7.5',
  more: circle(5, 12, 0.9) + circle(12, 12, 0.9) + circle(19, 12, 0.9),
  settings: `M4 7.5h8.5M18 7.5h2M4 16.5h2M11.5 16.5H20${circle(15.25, 7.5, 2.75)}${circle(8.75, 16.5, 2.75)}`,
  send: 'M4 4.5L21 12 4 19.5 6.8 12zM6.8 12h5.7',
  bell,
  'bell-ring': `${bell}M2.5 8a9 9 0 0 1 2.7-4.5M21.5 8a9 9 0 0 0-2.7-4.5`,
  'bell-off': bell + slash,
  nudge: 'M8 4h8a5 5 0 0 1 5 5v3a5 5 0 0 1-5 5h-5l-4.5 3.5v-3.7A5 5 0 0 1 3 12V9a5 5 0 0 1 5-5z',
  waiting: 'M6 3.5h12M6 20.5h12M7.5 3.5V7l4.5 5 4.5-5V3.5M7.5 20.5V17l4.5-5 4.5 5v3.5',
  clock: `${ring}M12 7.5V12l3 2`,
  timer: `${circle(12, 13.5, 7.5)}M9.5 2.5h5M12 9.5v4M18 7.5l1.3-1.3`,
  repeat: 'M4 11v-1a3.5 3.5 0 0 1 3.5-3.5H20M17 3.5l3 3-3 3M20 13v1a3.5 3.5 0 0 1-3.5 3.5H4M7 20.5l-3-3 3-3',
  retry: 'M19.5 14.5a8 8 0 1 1-1.7-8L20 9M20 4v5h-5',
  person: `${circle(12, 8, 4)}M4.5 20.5c.6-3.6 3.5-5.3 7.5-5.3s6.9 1.7 7.5 5.3`,
  people: `${someone}M16.5 4.6a3.7 3.7 0 0 1 0 6.8M18.8 15.5c1.5.8 2.4 2.3 2.7 4.5`,
  'person-add': `${someone}M19 8v6M16 11h6`,
  'person-remove': `${someone}M16.5 11h5`,
  star: 'M12 3.3l2.7 5.6 6.1.8-4.5 4.3 1.1 6.1-5.4-3-5.4 3L7.7 14 3.2 9.7l6.1-.8z',
  heart: 'M12 20C6 16.3 3 13 3 9.3a4.8 4.8 0 0 1 9-2.3 4.8 4.8 0 0 1 9 2.3c0 3.7-3 7-9 10.7z',
  shield,
  'shield-check': `${shield}M8.8 12l2.3 2.3 4.2-4.5`,
  emergency: `${shield}M12 8.7v6M9 11.7h6`,
  sos: `${ring}${circle(12, 12, 4)}M5.7 5.7l3.4 3.4M18.3 5.7l-3.4 3.4M5.7 18.3l3.4-3.4M18.3 18.3l-3.4-3.4`,
  call: 'M5.5 3.5h3l1.7 4.6L8 9.9a12 12 0 0 0 6.1 6.1l1.8-2.2 4.6 1.7v3a2 2 0 0 1-2.2 2A16 16 0 0 1 3.5 5.7a2 2 0 0 1 2-2.2z',
  location: pin,
  'location-off': pin + slash,
  map: 'M3 6.5l6-2.5 6 2.5L21 4v13.5L15 20l-6-2.5L3 20zM9 4v13.5M15 6.5V20',
  camera: `M6 7h1.5L9 4.5h6L16.5 7H18a3 3 0 0 1 3 3v6.5a3 3 0 0 1-3 3H6a3 3 0 0 1-3-3V10a3 3 0 0 1 3-3z${circle(12, 13, 3.25)}`,
  photo: `${box(3.5, 3.5, 17, 17, 4)}${circle(9, 9, 1)}M5.5 19.5l8.2-7.7a1.5 1.5 0 0 1 2 0l4.8 4.2`,
  sticker: `M13.5 20.5h-5a5 5 0 0 1-5-5v-7a5 5 0 0 1 5-5h7a5 5 0 0 1 5 5v5zM13.5 20.5V17a3.5 3.5 0 0 1 3.5-3.5h3.5${dot(9, 9)}${dot(15, 9)}M8.3 13.2c.7.8 1.5 1.2 2.4 1.3`,
  mic: `${box(9, 3, 6, 11.5, 3)}M5.5 11.5a6.5 6.5 0 0 0 13 0M12 18v3`,
  play: 'M7.5 4.8L19 12 7.5 19.2z',
  pause: box(6.5, 5, 3, 14, 1) + box(14.5, 5, 3, 14, 1),
  stop: box(6, 6, 12, 12, 2.5),
  sound: 'M3.5 9.5H7L11.5 5v14L7 14.5H3.5zM15.3 9a4.3 4.3 0 0 1 0 6M18.3 6a8.5 8.5 0 0 1 0 12',
  qr: `${box(4, 4, 6, 6, 1.5)}${box(14, 4, 6, 6, 1.5)}${box(4, 14, 6, 6, 1.5)}M14 14h2.5v2.5M20 17.5V20h-2.5${dot(20, 14)}${dot(14, 20)}`,
  scan: 'M4 8V7a3 3 0 0 1 3-3h1M16 4h1a3 3 0 0 1 3 3v1M20 16v1a3 3 0 0 1-3 3h-1M8 20H7a3 3 0 0 1-3-3v-1M7 12h10',
  share: 'M12 14.5v-11M8 7l4-4 4 4M5 12v5.5a3 3 0 0 0 3 3h8a3 3 0 0 0 3-3V12',
  copy: `${box(8.5, 8.5, 12, 12, 3)}M15 5a3 3 0 0 0-2.5-1.5h-6a3 3 0 0 0-3 3v6A3 3 0 0 0 5 15`,
  external: 'M10 5H7a3 3 0 0 0-3 3v9a3 3 0 0 0 3 3h9a3 3 0 0 0 3-3v-3M14.5 3.5h6v6M20 4l-8.5 8.5',
  edit: 'M4 20l1-4.5L16 4.5a2.5 2.5 0 0 1 3.5 3.5l-11 11zM14 6.5l3.5 3.5',
  trash: 'M4 7h16M9 7V4h6v3M6 7l.8 11.2a2.5 2.5 0 0 0 2.5 2.3h5.4a2.5 2.5 0 0 0 2.5-2.3L18 7M10 11v5.5M14 11v5.5',
  block: `${ring}M5.7 5.7l12.6 12.6`,
  flag: 'M5.5 21V4h13.5l-3 4.5 3 4.5H5.5',
  lock: `${box(4.5, 10.5, 15, 10, 3)}M8 10.5v-3a4 4 0 0 1 8 0v3M12 14.5v2`,
  key: `${circle(8, 15.5, 4.5)}M11.3 12.2L20 3.5M16.5 7l3 3`,
  mail: `${box(3, 5, 18, 14, 3)}M4 7.5l8 6 8-6`,
  phone: `${box(6.5, 2.5, 11, 19, 3)}M11 18h2`,
  computer: `${box(3, 4, 18, 12.5, 2.5)}M8.5 20.5h7M12 16.5v4`,
  terminal: `${box(3, 4, 18, 16, 3)}M7.5 9.5l3 2.5-3 2.5M13 15h3.5`,
  server: box(3.5, 4, 17, 6.5, 2) + box(3.5, 13.5, 17, 6.5, 2) + dot(7.5, 7.25) + dot(7.5, 16.75),
  fullscreen: 'M4 9V4h5M15 4h5v5M20 15v5h-5M9 20H4v-5',
  moon: 'M20.3 14.5A8.7 8.7 0 1 1 9.5 3.7a8 8 0 0 0 10.8 10.8z',
  battery: `${box(2.5, 7, 16.5, 10, 2.5)}M22 10.5v3M6.5 10.5v3M10 10.5v3`,
  palette: `M12 21a9 9 0 1 1 9-9c0 2.5-2 3.5-4 3.5h-1.5c-2.8 0-1.5 2.5-1.5 3.7 0 1.1-.9 1.8-2 1.8z${dot(7.5, 12)}${dot(10, 7.8)}${dot(15.2, 8.5)}`,
  paw: `M12 12.5c3 0 5.5 3.3 5.5 5.5 0 3-3.5 1.8-5.5 1.8S6.5 21 6.5 18c0-2.2 2.5-5.5 5.5-5.5z${circle(4.5, 11, 1.2)}${circle(9, 6, 1.5)}${circle(15, 6, 1.5)}${circle(19.5, 11, 1.2)}`,
  'sign-out': 'M10 4H7a3 3 0 0 0-3 3v10a3 3 0 0 0 3 3h3M10 12h10.5M16.5 8l4 4-4 4',
  info: `${ring}M12 11.5v5${dot(12, 7.8)}`,
  help: `${ring}M9.5 9.5a2.5 2.5 0 1 1 3.7 2.2c-.8.4-1.2.9-1.2 1.5${dot(12, 16.7)}`,
  warning: `M10.3 4.5a2 2 0 0 1 3.4 0l7.5 12.8a2 2 0 0 1-1.7 3h-15a2 2 0 0 1-1.7-3zM12 9.3v4${dot(12, 16.7)}`,
  offline: cloud + slash,
  hidden: eye + slash,
  queued:
    'M10 3.2a9 9 0 0 1 4 0M16.8 4.4a9 9 0 0 1 2.8 2.8M20.8 10a9 9 0 0 1 0 4M19.6 16.8a9 9 0 0 1-2.8 2.8M14 20.8a9 9 0 0 1-4 0M7.2 19.6a9 9 0 0 1-2.8-2.8M3.2 14a9 9 0 0 1 0-4M4.4 7.2a9 9 0 0 1 2.8-2.8',
  sent: 'M5.5 12.5l4 4 9-9',
  delivered: 'M2 12.5l4 4 9-9M12 16l.5.5 9-9',
  seen: eye,
  acknowledged: `${ring}M8 12.3l2.8 2.8 5.3-5.7`,
  failed: `M8.3 3h7.4L21 8.3v7.4L15.7 21H8.3L3 15.7V8.3zM12 7.5v5${dot(12, 16.3)}`,
  cancelled: `${ring}M9 9l6 6M15 9l-6 6`,
} as const;

export type IconName = keyof typeof iconPaths;

export const directionalIcons: ReadonlySet<IconName> = new Set([
  'back',
  'forward',
  'send',
  'external',
  'sign-out',
  'nudge',
]);
