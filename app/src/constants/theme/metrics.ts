export const spacing = { xs: 4, sm: 8, gap: 12, page: 16, lg: 20, xl: 24, xxl: 32 } as const;

export const radius = { sm: 10, field: 14, button: 16, card: 20, sheet: 28, pill: 999 } as const;

export const sizes = {
  /** The least that a thumb can hit. */
  touch: 44,
  field: 48,
  button: 52,
  /** The app's width in a wide browser or on a tablet. */
  column: 480,
} as const;
