/** A claim asks for an open shift. A swap gives a shift to a colleague, for one of theirs or for none. */
export const COVER_KINDS = ['claim', 'swap'] as const;
export type CoverKind = (typeof COVER_KINDS)[number];
