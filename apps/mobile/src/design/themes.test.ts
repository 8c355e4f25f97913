import { describe, expect, test } from 'vitest';
import { buttonLooks } from './components/buttonLooks';
import { themes } from './themes';

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => Number.parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(one, other) {
  const [darker, lighter] = [luminance(one), luminance(other)].sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

test('contrast is measured as WCAG does', () => {
  expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(contrast('#777777', '#FFFFFF')).toBeCloseTo(4.48, 2);
});

describe.each(Object.values(themes))('$name', ({ colors, avatarTints }) => {
  const below = (ratio, pairs) =>
    pairs.filter(([pen, ground]) => !(contrast(colors[pen], colors[ground] ?? ground) >= ratio));
  const each = (pens, grounds) => pens.flatMap((pen) => grounds.map((ground) => [pen, ground]));

  test('text has 4.5:1 on every ground', () => {
    const pairs = [
      ...each(
        ['ink', 'inkMuted', 'accent', 'positive'],
        ['canvas', 'surface', 'accentSoft', 'positiveSoft', 'urgentSoft', 'sosSoft'],
      ),
      ...each(['ink'], avatarTints),
      ...Object.values(buttonLooks).map(({ pen, ground = 'canvas' }) => [pen, ground]),
      ['onPaper', 'paper'],
      ['onBackdrop', 'backdrop'],
    ];
    expect(below(4.5, pairs)).toEqual([]);
  });

  test('outlines and the SOS button have 3:1', () => {
    expect(below(3, each(['outline', 'sos'], ['canvas', 'surface']))).toEqual([]);
  });
});
