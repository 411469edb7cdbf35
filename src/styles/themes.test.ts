import { COLOR_KEYS } from '../models/ActionButton';
import { darkTheme, lightTheme } from './themes';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_CONTROL_CONTRAST = 3;

/** The relative luminance that WCAG 2 defines. */
function getLuminance(hexColor: string): number {
  const [red, green, blue] = [1, 3, 5].map((index) => {
    const channel = parseInt(hexColor.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(firstColor: string, secondColor: string): number {
  const luminances = [firstColor, secondColor].map((color) => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

describe.each([
  { name: 'light', theme: lightTheme },
  { name: 'dark', theme: darkTheme },
])('the $name theme', ({ theme: { colors, tints } }) => {
  const surfaces = [colors.background, colors.card, colors.inputFill];

  function getMinContrast(color: string, backgrounds: string[]): number {
    return Math.min(...backgrounds.map((background) => getContrast(color, background)));
  }

  it.each(['text', 'secondaryText'] as const)(
    'has AA contrast for %s on every surface and tint',
    (name) => {
      const backgrounds = [...surfaces, ...Object.values(tints)];

      expect(getMinContrast(colors[name], backgrounds)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    },
  );

  it.each(COLOR_KEYS)(
    'has AA contrast for %s on every surface, its tint and under onAccent',
    (key) => {
      const backgrounds = [...surfaces, tints[key], colors.onAccent];

      expect(getMinContrast(colors[key], backgrounds)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    },
  );

  it('has AA contrast for the input outline', () => {
    expect(getMinContrast(colors.inputOutline, surfaces)).toBeGreaterThanOrEqual(
      MIN_CONTROL_CONTRAST,
    );
  });
});
