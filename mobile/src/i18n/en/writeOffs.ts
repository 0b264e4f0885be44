export const writeOffs = {} as const;
