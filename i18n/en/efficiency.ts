export const efficiency = {} as const;
