export const traders = {} as const;
