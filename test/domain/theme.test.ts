import { themes, typography } from '@/constants/theme';

/** Relative luminance, as WCAG 2 defines it. */
function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((digits) => {
    const channel = parseInt(digits, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...colors) {
  const [darker, lighter] = colors.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const groundsTooCloseTo = (ink, grounds, least = 4.5) =>
  grounds.filter((ground) => !(contrast(ink, ground) >= least));

test('contrast matches known WCAG ratios', () => {
  expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(contrast('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

test('no text is smaller than 12 points', () => {
  expect(Object.values(typography).filter(({ fontSize }) => fontSize < 12)).toEqual([]);
});

describe.each(Object.values(themes))('the $scheme theme', (theme) => {
  const grounds = [theme.background, theme.surface, theme.card];
  const tints = Object.values(theme.tones).map(({ tint }) => tint);

  test.each(['text', 'quiet'])('%s reads on every ground and tint', (role) => {
    expect(groundsTooCloseTo(theme[role], [...grounds, ...tints])).toEqual([]);
  });

  test.each(Object.entries(theme.tones))('%s reads on every ground and its tint', (_, tone) => {
    expect(groundsTooCloseTo(tone.text, [...grounds, tone.tint])).toEqual([]);
  });

  test('text reads on every fill', () => {
    const fills = [theme.primary, theme.destructive, theme.stage];
    expect(groundsTooCloseTo(theme.onPrimary, fills)).toEqual([]);
  });

  test('the edge of a field shows on every ground', () => {
    expect(groundsTooCloseTo(theme.outline, grounds, 3)).toEqual([]);
  });
});
