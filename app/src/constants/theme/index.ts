export { loadFonts } from './fontAssets';
export { radius, sizes, spacing } from './metrics';
export { GOLD, LUCKY_SWATCHES, MOONLIGHT, NIGHT_GRADIENT } from './palette';
export type { Accent, ColorName } from './palette';
export { makeStyles, ThemeProvider, useTheme } from './ThemeProvider';
export type { TextVariant } from './typography';
