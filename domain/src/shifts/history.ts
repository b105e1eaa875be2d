export const SHIFT_ACTIONS = [
  'started',
  'ended',
  'added',
  'corrected',
  'reviewed',
  'voided',
  'moved',
  'restored',
  'rechecked',
] as const;
export const ACTOR_KINDS = ['member', 'display', 'server'] as const;

export type ShiftAction = (typeof SHIFT_ACTIONS)[number];
export type ActorKind = (typeof ACTOR_KINDS)[number];
