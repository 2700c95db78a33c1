export const colors = {
  background: '#000000',
  surface: '#1E1E1E',
  surfaceSunken: '#121212',
  surfaceSelected: '#3C3029',
  surfaceError: '#2E1A1A',
  border: '#2A2A2A',
  inputBorder: '#403F3F',
  accent: '#FC6C14',
  accentLight: '#FE954A',
  accentPale: '#FFD5A9',
  accentDark: '#A84D0C',
  text: '#FFFFFF',
  heading: '#FDF5E6',
  textSecondary: '#A5A5A5',
  textOnAccent: '#000000',
  placeholder: '#8F8F8F',
  error: '#FF8A8A',
  success: '#7FD8A4',
  highlight: 'rgba(255, 255, 255, 0.8)',
  scrim: 'rgba(0, 0, 0, 0.5)',
  transparent: 'rgba(0, 0, 0, 0)',
};

export const gradients = {
  accent: ['#FF6F02', '#FF7E85'],
  button: ['#FFA56B', '#FC7E33', '#FE954A'],
  backdrop: ['#000000', '#101010', '#FF7E85', '#FD753F', '#101010', '#000000'],
  fadeToBackground: [colors.transparent, colors.background],
};

export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
  gutter: 16,
};

export const radii = {sm: 8, md: 12, lg: 20, pill: 999};

export const sizes = {
  touchTarget: 44,
  button: 56,
  icon: 20,
  iconSmall: 16,
  iconLarge: 24,
};

export const opacities = {pressed: 0.7, disabled: 0.4};

// Each value is the font's PostScript name on iOS and its asset file name on Android.
export const fonts = {
  display: 'BricolageGrotesque-Bold',
  regular: 'Inter-Regular',
  semibold: 'Inter-SemiBold',
};

export const typography = {
  numeral: {fontFamily: fonts.display, fontSize: 64, lineHeight: 72},
  hero: {fontFamily: fonts.display, fontSize: 40, lineHeight: 44},
  title: {fontFamily: fonts.display, fontSize: 32, lineHeight: 38},
  heading: {fontFamily: fonts.display, fontSize: 28, lineHeight: 34},
  subheading: {fontFamily: fonts.display, fontSize: 24, lineHeight: 30},
  cardTitle: {fontFamily: fonts.display, fontSize: 20, lineHeight: 26},
  sectionTitle: {fontFamily: fonts.semibold, fontSize: 18, lineHeight: 24},
  bodyStrong: {fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22},
  body: {fontFamily: fonts.regular, fontSize: 16, lineHeight: 22},
  label: {fontFamily: fonts.semibold, fontSize: 14, lineHeight: 20},
  bodySmall: {fontFamily: fonts.regular, fontSize: 14, lineHeight: 20},
  caption: {fontFamily: fonts.regular, fontSize: 13, lineHeight: 18},
  footnote: {fontFamily: fonts.regular, fontSize: 12, lineHeight: 16},
};

// Caps on the system text scale, by variant; `body` is the default. Larger type grows less, but stays
// above the body text. `bar` is for text that has a fixed width or cannot be scrolled away.
export const maxFontScales = {
  numeral: 1.3,
  hero: 1.3,
  title: 1.4,
  heading: 1.4,
  subheading: 1.55,
  cardTitle: 1.7,
  sectionTitle: 1.8,
  body: 2,
  bar: 1.3,
};
