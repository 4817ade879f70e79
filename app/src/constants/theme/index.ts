export { FONT_ASSETS } from './fontAssets';
export { radius, sizes, spacing } from './metrics';
export { GOLD, LUCKY_SWATCHES, MOONLIGHT, NIGHT_GRADIENT } from './palette';
export type { Accent, ColorName, Scheme, Swatch } from './palette';
export { makeStyles, ThemeProvider, useTheme, type Theme } from './ThemeProvider';
export { fonts, type TextVariant } from './typography';
