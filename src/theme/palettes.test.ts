import { APP_ICONS, getDarkIconColors } from './appIcons';
import type { Colors } from './colors';
import { getColors } from './palettes';
import { APP_ICON_NAMES } from '../domain/appearance';
import { COLOR_THEMES } from '../domain/settings';

type ColorPair = [name: string, foreground: string, background: string];

const SURFACES = ['page', 'card', 'canvas', 'inset'];
const STRIPS = ['overdue', 'today', 'next7Days', 'later'];

/** About twice the just noticeable difference in OKLab. */
const MIN_STRIP_DISTANCE = 0.035;

const PALETTES = COLOR_THEMES.flatMap((colorTheme): [string, Colors][] => [
  [`${colorTheme} light`, getColors({ colorTheme, trueBlack: false }, 'light')],
  [`${colorTheme} dark`, getColors({ colorTheme, trueBlack: false }, 'dark')],
  [`${colorTheme} true black`, getColors({ colorTheme, trueBlack: true }, 'dark')],
]);

function parseLinearRgb(hex: string) {
  return [1, 3, 5]
    .map((index) => parseInt(hex.slice(index, index + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
}

function computeLuminance(hex: string) {
  const [red, green, blue] = parseLinearRgb(hex);
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** The WCAG 2 contrast ratio. */
function computeContrast(first: string, second: string) {
  const luminances = [computeLuminance(first), computeLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function convertToOklab(hex: string) {
  const [red, green, blue] = parseLinearRgb(hex);
  const long = Math.cbrt(0.4122 * red + 0.5363 * green + 0.0514 * blue);
  const medium = Math.cbrt(0.2119 * red + 0.6807 * green + 0.1074 * blue);
  const short = Math.cbrt(0.0883 * red + 0.2817 * green + 0.63 * blue);
  return [
    0.2105 * long + 0.7936 * medium - 0.0041 * short,
    1.978 * long - 2.4286 * medium + 0.4506 * short,
    0.0259 * long + 0.7828 * medium - 0.8087 * short,
  ];
}

function computeDistance(first: string, second: string) {
  const secondCoordinates = convertToOklab(second);
  return Math.hypot(...convertToOklab(first).map((value, index) => value - secondCoordinates[index]));
}

function pairRoles(colors: Colors, foregrounds: string[], backgrounds: string[]): ColorPair[] {
  return foregrounds.flatMap((foreground) =>
    backgrounds.map((background): ColorPair => [
      `${foreground} on ${background}`,
      colors[foreground],
      colors[background],
    ]),
  );
}

function listTextPairs(colors: Colors): ColorPair[] {
  return [
    ...pairRoles(colors, ['text', 'textSecondary', 'title', 'danger'], SURFACES),
    ...pairRoles(colors, ['onBrand'], ['brand']),
    ...pairRoles(colors, ['onButton'], ['button']),
    ...pairRoles(colors, ['onInverse'], ['inverse']),
    ...Object.entries(colors.tones).flatMap(([name, tone]): ColorPair[] => [
      [`${name} text on its background`, tone.text, tone.background],
      [`text on ${name}`, colors.text, tone.background],
      [`textSecondary on ${name}`, colors.textSecondary, tone.background],
      ...SURFACES.map((surface): ColorPair => [`${name} text on ${surface}`, tone.text, colors[surface]]),
    ]),
  ];
}

function listGraphicPairs(colors: Colors): ColorPair[] {
  return [
    ...pairRoles(colors, ['outline', 'ring', 'button'], SURFACES),
    ...pairRoles(colors, ['ring', 'danger'], ['separator']),
    ...pairRoles(colors, ['buttonIcon'], ['button']),
    ...pairRoles(colors, ['inverseAccent'], ['inverse']),
    ...pairRoles(colors, ['switchThumb'], ['outline']),
    ...Object.entries(colors.labels).flatMap(([name, label]) =>
      SURFACES.map((surface): ColorPair => [`${name} label on ${surface}`, label, colors[surface]]),
    ),
  ];
}

function listFailures(pairs: ColorPair[], measure: typeof computeContrast, minimum: number) {
  return pairs
    .filter(([, first, second]) => !(measure(first, second) >= minimum))
    .map(([name, first, second]) => `${name}: ${measure(first, second).toFixed(3)}`);
}

it('measures black on white as 21:1', () => {
  expect(computeContrast('#000000', '#FFFFFF')).toBeCloseTo(21);
});

describe.each(PALETTES)('%s', (_name, colors) => {
  it('gives text a contrast of 4.5:1', () => {
    expect(listFailures(listTextPairs(colors), computeContrast, 4.5)).toEqual([]);
  });

  it('gives outlines, rings and marks a contrast of 3:1', () => {
    expect(listFailures(listGraphicPairs(colors), computeContrast, 3)).toEqual([]);
  });

  it('keeps the four Home strips distinct', () => {
    const pairs = STRIPS.flatMap((first, index) =>
      STRIPS.slice(index + 1).map((second): ColorPair => [
        `${first} and ${second}`,
        colors.tones[first].background,
        colors.tones[second].background,
      ]),
    );

    expect(listFailures(pairs, computeDistance, MIN_STRIP_DISTANCE)).toEqual([]);
  });
});

it.each(['light', 'dark'] as const)('tints the %s neutrals differently in every theme', (colorScheme) => {
  const palettes = COLOR_THEMES.map((colorTheme) => getColors({ colorTheme, trueBlack: false }, colorScheme));

  for (const role of [...SURFACES, 'text', 'textSecondary', 'separator', 'outline']) {
    expect(new Set(palettes.map((colors) => colors[role])).size).toBe(COLOR_THEMES.length);
  }
});

it('makes the dark backgrounds black with trueBlack', () => {
  expect(getColors({ colorTheme: 'sky', trueBlack: true }, 'dark')).toMatchObject({
    page: '#000000',
    canvas: '#000000',
  });
});

it('ignores trueBlack in the light scheme', () => {
  expect(getColors({ colorTheme: 'sky', trueBlack: true }, 'light')).toBe(
    getColors({ colorTheme: 'sky', trueBlack: false }, 'light'),
  );
});

it.each(APP_ICON_NAMES)('gives the ring and the check of the %s icon a contrast of 4.5:1', (name) => {
  const pairs = [APP_ICONS[name], getDarkIconColors(name)].flatMap(({ background, ring, check }) =>
    background.flatMap((stop): ColorPair[] => [
      ['ring', ring, stop],
      ['check', check, stop],
    ]),
  );

  expect(listFailures(pairs, computeContrast, 4.5)).toEqual([]);
});
