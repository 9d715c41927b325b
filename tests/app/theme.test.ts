import { darkColors, lightColors } from '@hanewa/mobile/constants/colors';

const TONES = [
  'primary',
  'neutral',
  'success',
  'warning',
  'danger',
  'violet',
  'blue',
  'rose',
  'orange',
];
const SURFACES = ['page', 'card', 'inset'];
const WASHES = TONES.map((tone) => `${tone}Wash`);

function combine(foregrounds, backgrounds) {
  return foregrounds.flatMap((foreground) =>
    backgrounds.map((background) => [foreground, background]),
  );
}

const TEXT_PAIRS = [
  ...combine(['text', 'textSecondary'], [...SURFACES, ...WASHES, 'primaryTint']),
  ...TONES.flatMap((tone) => combine([tone], ['page', 'card', `${tone}Tint`, `${tone}Wash`])),
  ...combine(['primary', 'neutral', 'danger'], ['inset']),
  ...combine(['onFill'], [...TONES, 'teamA', 'teamB']),
  ...combine(['teamA', 'teamB', 'sunday', 'saturday'], ['page', 'card']),
  ...combine(['onHero'], ['hero', 'heroInset']),
  ['onHeroSecondary', 'hero'],
  ['neutral', 'track'],
];

/** Relative luminance, as WCAG 2 defines it. */
function calculateLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s text tokens reach a contrast of 4.5:1 on their surfaces', (_theme, colors) => {
  const failingPairs = TEXT_PAIRS.filter(
    ([foreground, background]) => calculateContrast(colors[foreground], colors[background]) < 4.5,
  );

  expect(failingPairs).toEqual([]);
});
