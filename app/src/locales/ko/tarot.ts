export const tarot = {} as const;
