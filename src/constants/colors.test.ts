import { PALETTES, TONES } from './colors';

const BASE_LAYERS = ['background', 'surface'] as const;

/** Returns the red, green, blue and optional alpha channels of a hex colour, from 0 to 1. */
function parseChannels(color: string) {
  return color.match(/[0-9a-f]{2}/g)!.map((channel) => parseInt(channel, 16) / 255);
}

/** Returns the WCAG 2 relative luminance of `color` drawn over `baseColor`. */
function getLuminance(color: string, baseColor = color) {
  const channels = parseChannels(color);
  const alpha = channels[3] ?? 1;
  const [red, green, blue] = parseChannels(baseColor)
    .map((baseChannel, index) => channels[index] * alpha + baseChannel * (1 - alpha))
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(foreground: string, background: string, baseColor = background) {
  const luminances = [getLuminance(foreground), getLuminance(background, baseColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test('the contrast formula gives the published 4.54 for #767676 on white', () => {
  expect(getContrastRatio('#767676', '#ffffff')).toBeCloseTo(4.54);
});

describe.each(Object.entries(PALETTES))('the %s palette', (_colorScheme, colors) => {
  describe.each(BASE_LAYERS)('on %s', (layer) => {
    test.each(['text', ...TONES] as const)('%s reaches 4.5:1', (color) => {
      expect(getContrastRatio(colors[color], colors[layer])).toBeGreaterThanOrEqual(4.5);
    });

    test.each(TONES)('%s reaches 4.5:1 on its own tint', (tone) => {
      expect(
        getContrastRatio(colors[tone], colors.tints[tone], colors[layer]),
      ).toBeGreaterThanOrEqual(4.5);
    });

    test.each(TONES)('muted text reaches 4.5:1 on the %s tint', (tone) => {
      expect(
        getContrastRatio(colors.muted, colors.tints[tone], colors[layer]),
      ).toBeGreaterThanOrEqual(4.5);
    });

    test('a control outline reaches 3:1', () => {
      expect(getContrastRatio(colors.outline, colors[layer])).toBeGreaterThanOrEqual(3);
    });
  });

  test('the label of a filled button reaches 4.5:1', () => {
    expect(getContrastRatio(colors.onPrimary, colors.primary)).toBeGreaterThanOrEqual(4.5);
  });

  test('text on a segmented track reaches 4.5:1', () => {
    expect(getContrastRatio(colors.text, colors.border)).toBeGreaterThanOrEqual(4.5);
  });
});
