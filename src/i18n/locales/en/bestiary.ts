export const bestiary = {} as const;
