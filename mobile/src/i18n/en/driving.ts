export const driving = {} as const;
