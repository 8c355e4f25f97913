import { box, circle } from '../../src/design/art/geometry';
import { CANVAS, line, paint, patch, place, type Shape, turn } from '../../src/design/art/shapes';
import { FEET, figure } from '../../src/design/mascots/character';
import { characters } from '../../src/design/mascots/characters';
import { type Theme, themes } from '../../src/design/themes';
import { markup } from './svg';

export interface Picture {
  path: string;
  pixels: number;
  content: string;
  /** Without an alpha channel, as the App Store demands of an icon. */
  opaque?: boolean;
}

const { owl } = characters;
const MIDDLE = CANVAS / 2;

function scaled(scale: number, shapes: Shape[]): Shape {
  return place([MIDDLE * (1 - scale), MIDDLE * (1 - scale)], shapes, 0, scale);
}

function ground(theme: Theme, corner = 0): Shape[] {
  return [patch(box(0, 0, CANVAS, CANVAS, corner), theme.iconGround)];
}

/** The owl leans in from a corner, with a knock's ripple by its ear. */
function peekingOwl(theme: Theme): Shape[] {
  const pen = theme.scheme === 'dark' ? paint.gold : paint.ink;
  return [
    patch(circle(84, 128, 104), paint.white, theme.scheme === 'dark' ? 0.07 : 0.25),
    place([-24, 22], [turn(9, FEET, figure(owl, { mood: 'awake' }))], 0, 1.02),
    place([154, 52], [line('M6-12a14 14 0 0 1 0 24M14-23a28 28 0 0 1 0 46', 6, pen)], -35),
  ];
}

function inTheme(theme: Theme, shapes: Shape[]): string {
  return theme.name === 'mono' ? `<g style="filter:grayscale(1)">${markup(shapes)}</g>` : markup(shapes);
}

/** White on clear, for Android to tint: the owl's body with its face cut out. */
function silhouette(scale: number): string {
  const repaint = (shapes: readonly Shape[], colour: (fill: string) => string): Shape[] =>
    shapes.map((shape) =>
      'shapes' in shape
        ? { ...shape, shapes: repaint(shape.shapes, colour) }
        : patch(shape.d, shape.fill === 'none' ? 'none' : colour(shape.fill)),
    );
  const face = owl.face({ mood: 'awake' });
  const stencil = [
    ...repaint(owl.body, () => 'white'),
    ...repaint(face, (fill) =>
      fill === paint.ink || fill === paint.orange ? 'white' : fill === paint.blush ? 'none' : 'black',
    ),
  ];
  return `<mask id="owl">${markup([scaled(scale, stencil)])}</mask><rect width="${CANVAS}" height="${CANVAS}" fill="white" mask="url(#owl)"/>`;
}

const wavingOwl = figure(owl, { mood: 'awake' }, [owl.restingArm, -48]);
const { sunrise } = themes;
const rounded = `<clipPath id="tile"><path d="${box(0, 0, CANVAS, CANVAS, 44)}"/></clipPath><g clip-path="url(#tile)">${markup([...ground(sunrise), ...peekingOwl(sunrise)])}</g>`;

export const pictures: Picture[] = [
  ...Object.values(themes).flatMap((theme) => [
    {
      path: `icons/${theme.name}.png`,
      pixels: 1024,
      opaque: true,
      content: inTheme(theme, [...ground(theme), ...peekingOwl(theme)]),
    },
    // A launcher may crop to the middle 61%.
    {
      path: `icons/adaptive_foreground_${theme.name}.png`,
      pixels: 432,
      content: inTheme(theme, [scaled(0.58, wavingOwl)]),
    },
  ]),
  { path: 'icons/adaptive_monochrome.png', pixels: 432, content: silhouette(0.58) },
  { path: 'icons/notification.png', pixels: 96, content: silhouette(1.08) },
  { path: 'icons/splash.png', pixels: 512, content: markup([scaled(0.7, wavingOwl)]) },
  { path: 'icons/favicon.png', pixels: 64, content: rounded },
  { path: 'icons/pwa_192.png', pixels: 192, content: rounded },
  { path: 'icons/pwa_512.png', pixels: 512, content: rounded },
  {
    path: 'icons/pwa_maskable.png',
    pixels: 512,
    opaque: true,
    content: markup([...ground(sunrise), scaled(0.76, wavingOwl)]),
  },
  ...Object.entries(characters).map(([kind, character]) => ({
    path: `mascots/${kind}.png`,
    pixels: 512,
    content: markup([scaled(0.95, figure(character, { mood: 'awake' }, [character.restingArm, -42]))]),
  })),
];
