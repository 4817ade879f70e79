export const compatibility = {} as const;
