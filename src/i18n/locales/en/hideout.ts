export const hideout = {} as const;
