export interface Variant {
  width: number;
  height: number;
  language: 'en' | 'de';
  colorScheme: 'light' | 'dark';
  fontScale?: number;
}

export const VARIANTS: Record<string, Variant> = {
  light: { width: 390, height: 844, language: 'en', colorScheme: 'light' },
  dark: { width: 390, height: 844, language: 'de', colorScheme: 'dark' },
  narrow: { width: 320, height: 640, language: 'de', colorScheme: 'light' },
  large: { width: 390, height: 844, language: 'de', colorScheme: 'light', fontScale: 1.65 },
  tablet: { width: 820, height: 1180, language: 'en', colorScheme: 'dark' },
};
