import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from './palette';

/** Relative luminance as WCAG 2 defines it. */
function calculateLuminance(hexColor: string) {
  const [red = 0, green = 0, blue = 0] = [1, 3, 5]
    .map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(firstColor: string, secondColor: string) {
  const luminances = [calculateLuminance(firstColor), calculateLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listTextPairs({ text, secondaryText, primary, onPrimary, background, card, raisedCard, tones }: Palette) {
  const { gold, ...inlineTones } = tones;
  const textColors = [text, secondaryText, primary, ...Object.values(inlineTones).map((tone) => tone.text)];
  return [
    ...textColors.flatMap((color) => [background, card, raisedCard].map((surface) => ({ color, surface }))),
    ...Object.values(tones).map((tone) => ({ color: tone.text, surface: tone.background })),
    { color: onPrimary, surface: primary },
  ];
}

describe.each([
  ['light', LIGHT_PALETTE],
  ['dark', DARK_PALETTE],
])('the %s palette', (_name, palette) => {
  it.each(listTextPairs(palette))('has a contrast of at least 4.5 for $color on $surface', ({ color, surface }) => {
    expect(calculateContrast(color, surface)).toBeGreaterThanOrEqual(4.5);
  });

  it.each([palette.background, palette.raisedCard])(
    'has a contrast of at least 3 for an input border on %s',
    (surface) => {
      expect(calculateContrast(palette.inputBorder, surface)).toBeGreaterThanOrEqual(3);
    },
  );
});
