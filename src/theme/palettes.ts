import type { Colors, ColorScheme } from './colors';
import { LABEL_COLORS, LABEL_TONES } from './labelColors';
import { THEMES } from './themes';
import type { Settings } from '../domain/settings';

export type { ColorScheme };
export type ThemeChoice = Pick<Settings, 'colorTheme' | 'trueBlack'>;

const WHITE = '#FFFFFF';
const BLACK = '#000000';

function buildColors({ colorTheme, trueBlack }: ThemeChoice, colorScheme: ColorScheme): Colors {
  const theme = THEMES[colorTheme];
  const { brand, light, dark } = theme;
  const { brandTone, laterStrip, overdueTone, ...roles } = theme[colorScheme];
  const labelTones = LABEL_TONES[colorScheme];
  const common = {
    ...roles,
    brand,
    onBrand: light.text,
    switchThumb: WHITE,
    labels: LABEL_COLORS[colorScheme],
    tones: {
      ...labelTones,
      brand: brandTone,
      overdue: overdueTone ?? labelTones.red,
      today: { background: brandTone.background, text: roles.text },
      next7Days: labelTones[theme.next7Days],
      later: { background: laterStrip, text: roles.text },
      warning: labelTones.amber,
    },
  };

  if (colorScheme === 'light') {
    return {
      ...common,
      canvas: light.card,
      title: light.button,
      onButton: WHITE,
      buttonIcon: brand,
      danger: light.danger ?? '#B81E0C',
      inverse: light.text,
      onInverse: dark.text,
      inverseAccent: brand,
      scrim: `${dark.page}66`,
      shadow: `${dark.page}33`,
    };
  }
  const page = trueBlack ? BLACK : dark.page;
  return {
    ...common,
    page,
    canvas: page,
    title: brand,
    onButton: light.text,
    buttonIcon: light.text,
    danger: dark.danger ?? '#FF8A7A',
    inverse: dark.text,
    onInverse: light.text,
    inverseAccent: light.ring,
    scrim: `${BLACK}A6`,
    shadow: `${BLACK}66`,
  };
}

const colorsByKey = new Map<string, Colors>();

/** Returns the same object for the same arguments. `trueBlack` affects only the dark scheme. */
export function getColors(choice: ThemeChoice, colorScheme: ColorScheme): Colors {
  const key = `${choice.colorTheme} ${colorScheme} ${colorScheme === 'dark' && choice.trueBlack}`;
  const colors = colorsByKey.get(key) ?? buildColors(choice, colorScheme);
  colorsByKey.set(key, colors);
  return colors;
}
