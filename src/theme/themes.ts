import type { ColorScheme, Tone } from './colors';
import type { LabelColor } from '../domain/list';
import type { ColorTheme } from '../domain/settings';

/** The values that a theme chooses in one colour scheme. `getColors` assigns them to the roles. */
interface SchemeValues {
  page: string;
  card: string;
  inset: string;
  text: string;
  textSecondary: string;
  separator: string;
  outline: string;
  ring: string;
  button: string;
  /** Its background is also the Today strip. */
  brandTone: Tone;
  laterStrip: string;
  /** Replaces the red tone where that lies too close to the Today strip. */
  overdueTone?: Tone;
  /** Replaces the usual red where that lies too close to `ring`. */
  danger?: string;
}

interface ThemeDefinition extends Record<ColorScheme, SchemeValues> {
  brand: string;
  /** The tone of the Next 7 days strip, far in hue from `brand`. */
  next7Days: LabelColor;
}

export const THEMES: Record<ColorTheme, ThemeDefinition> = {
  mint: {
    brand: '#3DDBA5',
    next7Days: 'blue',
    light: {
      page: '#ECF1EF',
      card: '#FFFFFF',
      inset: '#F1F5F3',
      text: '#10201B',
      textSecondary: '#4A5A54',
      separator: '#DCE4E0',
      outline: '#76867F',
      ring: '#0B8560',
      button: '#10201B',
      brandTone: { background: '#C9F4E3', text: '#07503A' },
      laterStrip: '#DDE5E1',
    },
    dark: {
      page: '#0D1412',
      card: '#18221F',
      inset: '#222E2A',
      text: '#F1F6F3',
      textSecondary: '#A9B8B2',
      separator: '#2B3833',
      outline: '#7C8D86',
      ring: '#3DDBA5',
      button: '#3DDBA5',
      brandTone: { background: '#0C3A2C', text: '#8FF0CE' },
      laterStrip: '#27342F',
    },
  },
  honey: {
    brand: '#FFC043',
    next7Days: 'teal',
    light: {
      page: '#F8F0DE',
      card: '#FFFEFA',
      inset: '#FAF3E4',
      text: '#2A1E0A',
      textSecondary: '#63543A',
      separator: '#ECE1C9',
      outline: '#8F7F62',
      ring: '#A86C00',
      button: '#3A2808',
      brandTone: { background: '#FFE29A', text: '#5C3B00' },
      laterStrip: '#EBE1CB',
      overdueTone: { background: '#FFD4CE', text: '#8A2011' },
    },
    dark: {
      page: '#16110A',
      card: '#251D11',
      inset: '#322818',
      text: '#FAF4E8',
      textSecondary: '#C4B69C',
      separator: '#3D3220',
      outline: '#968769',
      ring: '#FFC043',
      button: '#FFC043',
      brandTone: { background: '#4D3805', text: '#FFD983' },
      laterStrip: '#37301F',
    },
  },
  sky: {
    brand: '#6CB8FF',
    next7Days: 'green',
    light: {
      page: '#E8F1FA',
      card: '#FDFEFF',
      inset: '#EEF4FB',
      text: '#0E1E33',
      textSecondary: '#465970',
      separator: '#D7E3F0',
      outline: '#71849B',
      ring: '#1670CC',
      button: '#10325C',
      brandTone: { background: '#BFDFFF', text: '#0B4178' },
      laterStrip: '#DAE2EC',
    },
    dark: {
      page: '#0A121D',
      card: '#142132',
      inset: '#1D2D42',
      text: '#EFF5FC',
      textSecondary: '#A6B8CD',
      separator: '#26374D',
      outline: '#788CA5',
      ring: '#6CB8FF',
      button: '#6CB8FF',
      brandTone: { background: '#0E3E6B', text: '#A9D5FF' },
      laterStrip: '#273342',
    },
  },
  lilac: {
    brand: '#BBA2FF',
    next7Days: 'teal',
    light: {
      page: '#F0ECFA',
      card: '#FEFDFF',
      inset: '#F4F1FB',
      text: '#1E1636',
      textSecondary: '#595173',
      separator: '#E3DDF2',
      outline: '#857DA0',
      ring: '#7550DC',
      button: '#35206E',
      brandTone: { background: '#DDCFFF', text: '#43259A' },
      laterStrip: '#E2DFEB',
    },
    dark: {
      page: '#110E1C',
      card: '#1E1931',
      inset: '#2A2441',
      text: '#F4F1FC',
      textSecondary: '#B7AFD0',
      separator: '#342D4D',
      outline: '#8C83A9',
      ring: '#BBA2FF',
      button: '#BBA2FF',
      brandTone: { background: '#3B2878', text: '#D6C6FF' },
      laterStrip: '#312D42',
    },
  },
  rose: {
    brand: '#FF9CC2',
    next7Days: 'teal',
    light: {
      page: '#FAECF1',
      card: '#FFFDFE',
      inset: '#FBF1F5',
      text: '#2F131F',
      textSecondary: '#6D4D5A',
      separator: '#F0DCE4',
      outline: '#9C7987',
      ring: '#C72E70',
      button: '#5A1434',
      brandTone: { background: '#FFCBE3', text: '#7E1143' },
      laterStrip: '#EADEE3',
      overdueTone: { background: '#FFDBBF', text: '#852A06' },
    },
    dark: {
      page: '#190D12',
      card: '#2A1820',
      inset: '#38222C',
      text: '#FCF1F5',
      textSecondary: '#CDADBA',
      separator: '#452B37',
      outline: '#A37F8E',
      ring: '#FF9CC2',
      button: '#FF9CC2',
      brandTone: { background: '#5C1A42', text: '#FFC1DB' },
      laterStrip: '#3A2C33',
      overdueTone: { background: '#52260F', text: '#FFC9AB' },
    },
  },
  clay: {
    brand: '#FF9E73',
    next7Days: 'green',
    light: {
      page: '#F7ECE4',
      card: '#FFFDFB',
      inset: '#F9F1EA',
      text: '#2C1810',
      textSecondary: '#6A5144',
      separator: '#EDDDD2',
      outline: '#987C6D',
      ring: '#B8551D',
      button: '#52220F',
      brandTone: { background: '#FFD6B3', text: '#752E08' },
      laterStrip: '#E8DED6',
      overdueTone: { background: '#FFD0D8', text: '#8F132B' },
      danger: '#B5103C',
    },
    dark: {
      page: '#170F0B',
      card: '#281B15',
      inset: '#36261E',
      text: '#FBF2EC',
      textSecondary: '#CAB1A3',
      separator: '#422F26',
      outline: '#9F8374',
      ring: '#FF9E73',
      button: '#FF9E73',
      brandTone: { background: '#562D0E', text: '#FFC6A3' },
      laterStrip: '#382F29',
      overdueTone: { background: '#551624', text: '#FFBAC4' },
      danger: '#FF7D9B',
    },
  },
};
