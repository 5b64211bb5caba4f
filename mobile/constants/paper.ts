// The paper that exports are laid out for, in points.
export const A4 = { short: 595, long: 842 } as const
