export const fortune = {} as const;
