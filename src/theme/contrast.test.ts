import {colors} from './tokens';

/** WCAG 2 relative luminance. */
function getLuminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map(index => parseInt(hex.slice(index, index + 2), 16) / 255)
    .map(channel => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(foreground, background) {
  const luminances = [colors[foreground], colors[background]].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const listColorPairs = (foregrounds, backgrounds) =>
  foregrounds.flatMap(foreground => backgrounds.map(background => [foreground, background]));
const SURFACES = ['background', 'surface', 'surfaceRaised', 'accentSurface', 'warningSurface'];

test.each([
  ...listColorPairs(['text'], [...SURFACES, 'redSide', 'blueSide']),
  ...listColorPairs(['textInverse'], ['text', 'gold', 'silver', 'bronze']),
])('scores and names in %s on %s have a contrast of 7', (foreground, background) => {
  expect(getContrast(foreground, background)).toBeGreaterThanOrEqual(7);
});

test.each([
  ...listColorPairs(
    ['textSecondary', 'accentText', 'warning', 'success', 'gold', 'silver', 'bronze'],
    SURFACES,
  ),
  ['text', 'accent'],
])('text in %s on %s has a contrast of 4.5', (foreground, background) => {
  expect(getContrast(foreground, background)).toBeGreaterThanOrEqual(4.5);
});

test.each(['background', 'surface'])("a field's border on %s has a contrast of 3", background => {
  expect(getContrast('inputBorder', background)).toBeGreaterThanOrEqual(3);
});
