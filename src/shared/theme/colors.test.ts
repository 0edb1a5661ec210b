import { getThemeColors } from './colors';
import { THEME_IDS, THEME_PALETTES } from './themes';

const WCAG_AA_CONTRAST = 4.5;

function computeLuminance(color) {
  const [red, green, blue] = [1, 3, 5]
    .map(offset => parseInt(color.slice(offset, offset + 2), 16) / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(THEME_IDS)('%s theme', themeId => {
  const colors = getThemeColors(THEME_PALETTES[themeId]);

  it.each([
    ['text', 'strongFill'],
    ['secondaryText', 'background'],
    ['secondaryText', 'strongFill'],
    ['danger', 'background'],
    ['danger', 'fill'],
  ])('meets WCAG AA for %s on %s', (textColor, surfaceColor) => {
    expect(computeContrast(colors[textColor], colors[surfaceColor])).toBeGreaterThanOrEqual(
      WCAG_AA_CONTRAST,
    );
  });
});
