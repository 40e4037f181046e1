const lightColors = {
  background: '#F7F3EE',
  surface: '#FFFFFF',
  surfaceMuted: '#EFE9E1',
  border: '#E3DCD1',
  control: '#7D8986',
  text: '#22302E',
  textSecondary: '#566461',
  primary: '#1F5F5B',
  onPrimary: '#FFFFFF',
  primaryTint: '#DCE8E0',
  hero: '#1F5F5B',
  onHero: '#FFFFFF',
  flare: '#A64A2B',
  flareTint: '#F8E4DA',
  care: '#5F5097',
  careTint: '#E9E4F3',
  premium: '#74541A',
  premiumTint: '#F3E6CC',
  danger: '#A3322A',
  scrim: '#11191880',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

const darkColors: Colors = {
  background: '#111918',
  surface: '#1B2624',
  surfaceMuted: '#263432',
  border: '#2E3D3A',
  control: '#7C8C88',
  text: '#EEF1EC',
  textSecondary: '#A9B7B3',
  primary: '#86CFC3',
  onPrimary: '#0E2422',
  primaryTint: '#203B38',
  hero: '#1D4B48',
  onHero: '#FFFFFF',
  flare: '#F0A384',
  flareTint: '#3D2820',
  care: '#BDB0EE',
  careTint: '#2C2842',
  premium: '#E8C987',
  premiumTint: '#3A3120',
  danger: '#F2998F',
  scrim: '#000000A6',
};

export const COLORS = { light: lightColors, dark: darkColors };

/** Each tone is a color with a matching `<tone>Tint`: check-ins, flares, care, Plus and notices. */
export type Tone = 'primary' | 'flare' | 'care' | 'premium';

/** The colors of the sun-and-waves artwork, which are the same in both themes. */
export const ARTWORK_COLORS = {
  sky: '#F7F3EE',
  sun: '#E39A78',
  farWave: '#8DB9AE',
  middleWave: '#4C8A82',
  nearWave: '#1F5F5B',
};

export const FONTS = {
  serif: 'Fraunces_500Medium',
  regular: 'Figtree_400Regular',
  semiBold: 'Figtree_600SemiBold',
};

export const TEXT_STYLES = {
  title: { fontFamily: FONTS.serif, fontSize: 32, lineHeight: 38 },
  heading: { fontFamily: FONTS.serif, fontSize: 22, lineHeight: 28 },
  figure: { fontFamily: FONTS.serif, fontSize: 24, lineHeight: 28 },
  figureLarge: { fontFamily: FONTS.serif, fontSize: 40, lineHeight: 44 },
  headline: { fontFamily: FONTS.semiBold, fontSize: 17, lineHeight: 22 },
  bodyStrong: { fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22 },
  secondaryStrong: { fontFamily: FONTS.semiBold, fontSize: 14, lineHeight: 19 },
  secondary: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 19 },
  captionStrong: { fontFamily: FONTS.semiBold, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 16 },
};

export type TextVariant = keyof typeof TEXT_STYLES;

/** `md` separates cards, `lg` is the padding inside a card, and `xl` is the screen margin. */
export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 32 };

export const RADII = { field: 14, card: 22, full: 999 };

export const SIZES = { touchTarget: 44, button: 52, icon: 22, iconSmall: 18 };

export const ICON_STROKE_WIDTH = 1.8;

export const MAX_FONT_SCALE = 2;

/** The largest font scale for text in a fixed grid, such as the calendar and the tab bar. */
export const GRID_MAX_FONT_SCALE = 1.3;
