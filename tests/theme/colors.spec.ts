import { type ColorRole, darkColors, lightColors, TONES } from '~/theme/colors';

const MIN_TEXT_CONTRAST = 4.5;

const TEXT_PAIRS: { foreground: ColorRole; background: ColorRole }[] = [
  ...Object.values(TONES),
  { foreground: 'onSurfaceVariant', background: 'background' },
  { foreground: 'onSurfaceVariant', background: 'accentContainer' },
  { foreground: 'onSurfaceVariant', background: 'warningContainer' },
  { foreground: 'accent', background: 'background' },
  { foreground: 'onError', background: 'error' },
  { foreground: 'onInverseSurface', background: 'inverseSurface' },
  { foreground: 'inverseAccent', background: 'inverseSurface' },
];

// The relative luminance formula of WCAG 2.
function getLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(firstColor: string, secondColor: string) {
  const luminances = [firstColor, secondColor].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s colors', (_, colors) => {
  it.each(TEXT_PAIRS)(
    '$foreground on $background has a contrast of at least 4.5',
    ({ foreground, background }) => {
      expect(
        getContrast(colors[foreground], colors[background]),
      ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    },
  );
});
