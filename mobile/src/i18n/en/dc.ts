export const dc = {} as const;
