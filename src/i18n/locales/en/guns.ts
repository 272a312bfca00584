export const guns = {} as const;
