export const expeditions = {} as const;
