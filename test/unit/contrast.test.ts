import { THEME_COLORS } from '@/constants/colors';

function calculateLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map((color) => calculateLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

const BACKGROUNDS_BY_TEXT_COLOR = {
  foreground: ['background', 'card', 'muted', 'highlight', 'primaryTint'],
  mutedForeground: ['background', 'card', 'muted', 'highlight', 'primaryTint'],
  background: ['foreground'],
  primary: ['background', 'card', 'primaryTint', 'selectedSegment'],
  primaryForeground: ['primary'],
  destructive: ['background', 'card', 'destructiveTint'],
  destructiveForeground: ['destructive'],
  amber: ['background', 'card', 'amberTint', 'highlight'],
  sky: ['card', 'skyTint'],
  violet: ['card', 'violetTint'],
  summaryForeground: ['summaryBackground', 'summaryHighlight'],
  summaryMutedForeground: ['summaryBackground'],
};

const TEXT_PAIRS = Object.entries(BACKGROUNDS_BY_TEXT_COLOR).flatMap(([text, backgrounds]) =>
  backgrounds.map((background) => [text, background]),
);

describe.each(Object.entries(THEME_COLORS))('%s theme', (_, colors) => {
  test.each(TEXT_PAIRS)('%s text on %s reaches 4.5:1', (text, background) => {
    expect(calculateContrast(colors[text], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(['background', 'card'])('inputBorder on %s reaches 3:1', (background) => {
    expect(calculateContrast(colors.inputBorder, colors[background])).toBeGreaterThanOrEqual(3);
  });
});
