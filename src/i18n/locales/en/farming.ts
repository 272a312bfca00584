export const farming = {} as const;
