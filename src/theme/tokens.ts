import type { TextStyle } from 'react-native';

export const spacing = { xxs: 2, xs: 4, sm: 6, md: 8, lg: 12, xl: 16, xxl: 24, xxxl: 32 } as const;
export const radius = { checkbox: 9, control: 12, button: 16, card: 18, sheet: 24, pill: 999 } as const;
export const duration = { fast: 150, normal: 250, slow: 400 } as const;
export const PRESS_SPRING = { damping: 20, stiffness: 340, mass: 0.7 } as const;

export const layout = {
  touchTarget: 44,
  cardInset: 10,
  cardGap: 12,
  /** The side margin of rows that lie directly on the screen. */
  screenMargin: 16,
  maxContentWidth: 640,
} as const;

/** Centres content in a column on tablets. */
export const CONTENT_COLUMN = { width: '100%', maxWidth: layout.maxContentWidth, alignSelf: 'center' } as const;

export const MAX_FONT_SCALE = 1.65;
/** Titles and toasts start large or have little room, so they grow less. */
export const LIMITED_FONT_SCALE = 1.3;
export const DISPLAY_FONT = 'BricolageGrotesque_800ExtraBold';

export const typography = {
  largeTitle: { fontFamily: DISPLAY_FONT, fontSize: 34, lineHeight: 40, letterSpacing: -0.6 },
  title: { fontFamily: DISPLAY_FONT, fontSize: 30, lineHeight: 36, letterSpacing: -0.5 },
  heading: { fontFamily: DISPLAY_FONT, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  subheading: { fontFamily: DISPLAY_FONT, fontSize: 17, lineHeight: 22, letterSpacing: -0.1 },
  lead: { fontSize: 19, lineHeight: 29 },
  body: { fontSize: 17, lineHeight: 23 },
  row: { fontSize: 17, lineHeight: 22, fontWeight: '500' },
  button: { fontSize: 17, lineHeight: 22, fontWeight: '700' },
  label: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  caption: { fontSize: 14, lineHeight: 19 },
  small: { fontSize: 12, lineHeight: 16, fontWeight: '500' },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

const MAX_SHORT_TITLE_LENGTH = 48;

/** A long title is set smaller, so that it does not fill the screen. */
export function getTitleVariant(title: string): 'title' | 'heading' {
  return title.length > MAX_SHORT_TITLE_LENGTH ? 'heading' : 'title';
}
