export const saju = {} as const;
