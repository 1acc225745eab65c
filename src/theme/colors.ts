import type { LabelColor } from '../domain/list';

export type ColorScheme = 'light' | 'dark';

/** A tinted surface with the text colour that is legible on it. */
export interface Tone {
  background: string;
  text: string;
}

export type ToneName = LabelColor | 'brand' | 'overdue' | 'today' | 'next7Days' | 'later' | 'warning';

export interface Colors {
  /** Behind section cards. */
  page: string;
  card: string;
  /** Behind rows that lie directly on the screen: details, editors and settings. */
  canvas: string;
  /** A control or panel on `card` or `canvas`. */
  inset: string;
  text: string;
  textSecondary: string;
  /** The title of a tab screen. */
  title: string;
  separator: string;
  outline: string;
  brand: string;
  onBrand: string;
  ring: string;
  button: string;
  onButton: string;
  /** An icon on `button`. */
  buttonIcon: string;
  danger: string;
  /** The undo bar. */
  inverse: string;
  onInverse: string;
  inverseAccent: string;
  switchThumb: string;
  scrim: string;
  shadow: string;
  tones: Record<ToneName, Tone>;
  /** Solid marks for lists and categories. */
  labels: Record<LabelColor, string>;
}
