import type { AppIconName } from '../domain/appearance';

export interface IconColors {
  /** A vertical gradient, top to bottom. */
  background: readonly [string, string];
  ring: string;
  check: string;
  dot: string;
}

interface IconDesign extends IconColors {
  /** The ring and the dot of the iOS dark variant. */
  darkAccent: string;
}

function createThemeIcon(background: IconColors['background'], brand: string, ink: string): IconDesign {
  return { background, ring: ink, check: ink, dot: '#FFFFFF', darkAccent: brand };
}

export const APP_ICONS: Record<AppIconName, IconDesign> = {
  mint: createThemeIcon(['#62EDBD', '#22C791'], '#3DDBA5', '#10201B'),
  honey: createThemeIcon(['#FFD666', '#FFA91F'], '#FFC043', '#33230A'),
  sky: createThemeIcon(['#92D2FF', '#4A9FFF'], '#6CB8FF', '#0C2340'),
  lilac: createThemeIcon(['#D2BEFF', '#A285FF'], '#BBA2FF', '#251650'),
  rose: createThemeIcon(['#FFBAD5', '#FF7DB0'], '#FF9CC2', '#43122A'),
  clay: createThemeIcon(['#FFB992', '#FA8255'], '#FF9E73', '#3D1A0C'),
  night: {
    background: ['#1F332D', '#070D0B'],
    ring: '#3DDBA5',
    check: '#F1F6F3',
    dot: '#FFC043',
    darkAccent: '#3DDBA5',
  },
  paper: {
    background: ['#FFFFFF', '#ECE7DC'],
    ring: '#22201C',
    check: '#22201C',
    dot: '#E5532D',
    darkAccent: '#ECE7DC',
  },
};

/** The iOS dark variant: the icon's accent on near-black. */
export function getDarkIconColors(name: AppIconName): IconColors {
  const { darkAccent, dot } = APP_ICONS[name];
  return {
    background: ['#2A2A2C', '#0E0E0F'],
    ring: darkAccent,
    check: '#FFFFFF',
    dot: dot === '#FFFFFF' ? darkAccent : dot,
  };
}

/** The iOS tinted variant, whose luminance the system maps to the user's tint. Android uses only its alpha. */
export const MONOCHROME_ICON: IconColors = {
  background: ['#000000', '#000000'],
  ring: '#FFFFFF',
  check: '#FFFFFF',
  dot: '#FFFFFF',
};

/** The splash screen is drawn before the settings are read, so it is neutral and suits every theme. */
export const SPLASH = {
  light: { background: '#F4F4F3', mark: '#1C1C1C' },
  dark: { background: '#0B0B0C', mark: '#F4F4F3' },
} as const;
