import type { ColorScheme, Tone } from './colors';
import type { LabelColor } from '../domain/list';

/** List and category colours are the same in every theme, so that a list keeps its identity. */
export const LABEL_TONES: Record<ColorScheme, Record<LabelColor, Tone>> = {
  light: {
    green: { background: '#C9F4E3', text: '#07503A' },
    blue: { background: '#DCE6FF', text: '#1C3A8F' },
    violet: { background: '#E9E0FF', text: '#4A2A9C' },
    pink: { background: '#FFDDEA', text: '#861448' },
    red: { background: '#FFE0D6', text: '#8A2A0E' },
    orange: { background: '#FFE3C7', text: '#7A3A00' },
    amber: { background: '#FFEBC0', text: '#664200' },
    teal: { background: '#CDF0F4', text: '#064E57' },
    gray: { background: '#E2E6E5', text: '#333D39' },
  },
  dark: {
    green: { background: '#0C3A2C', text: '#8FF0CE' },
    blue: { background: '#1A2A58', text: '#BACCFF' },
    violet: { background: '#2F2159', text: '#D3C2FF' },
    pink: { background: '#4A1730', text: '#FFBBD6' },
    red: { background: '#472014', text: '#FFC4B0' },
    orange: { background: '#45270A', text: '#FFC891' },
    amber: { background: '#3D2C08', text: '#FFD27A' },
    teal: { background: '#0A383F', text: '#96E4EE' },
    gray: { background: '#2D3533', text: '#D5DDDA' },
  },
};

export const LABEL_COLORS: Record<ColorScheme, Record<LabelColor, string>> = {
  light: {
    green: '#0E9A6E',
    blue: '#4A78EE',
    violet: '#8760E8',
    pink: '#D9478A',
    red: '#DB4429',
    orange: '#CC6A0A',
    amber: '#A87E00',
    teal: '#0E92A3',
    gray: '#76867F',
  },
  dark: {
    green: '#3DCB9A',
    blue: '#7FA2FF',
    violet: '#B094FF',
    pink: '#FF8DBA',
    red: '#FF8A72',
    orange: '#FFA552',
    amber: '#F2C14B',
    teal: '#4FCBDB',
    gray: '#9AA9A3',
  },
};
